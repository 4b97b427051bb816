import { groupByTransfer, type Transfer } from '../rules/payments/transfers';
import type { StatementScope } from '../views/history/customerStatement';
import {
  paymentReminders,
  type PaymentReminder,
} from '../views/history/reminder';
import { documentPaper } from '../views/papers/documentPaper';
import type { Paper, PaperContext } from '../views/papers/Paper';
import { receiptPaper } from '../views/papers/receiptPaper';
import { statementPaper } from '../views/papers/statementPaper';
import { fileOf } from './fileOf';
import { paperText } from './paperText';
import { TODAY, type TestStudio } from './TestStudio';

type AsText = (paper: Paper, context: PaperContext) => string;

/** What the first customer's papers and reminders say. */
export class PaperReader {
  today = TODAY;
  private readonly studio: TestStudio;
  private readonly asText: AsText;

  constructor(studio: TestStudio, asText: AsText = paperText) {
    this.studio = studio;
    this.asText = asText;
  }

  private get context(): PaperContext {
    return { user: this.studio.user, locale: 'en-US', today: this.today };
  }

  paperOf({ id }: { id: string }): Paper {
    const { studio, context } = this;
    return documentPaper(context, studio.read('documents', id), fileOf(studio));
  }

  document(document: { id: string }): string {
    return this.asText(this.paperOf(document), this.context);
  }

  statement(scope: StatementScope = {}): string {
    const file = fileOf(this.studio);
    return this.asText(
      statementPaper(this.context, file.customer, file, scope),
      this.context,
    );
  }

  /** Left out, `rows` are the latest transfer. */
  receipt(rows?: Transfer): string {
    const file = fileOf(this.studio);
    const transfer = rows ?? groupByTransfer(file.payments).at(-1);
    if (!transfer) throw new Error('Nothing has been paid.');
    return this.asText(
      receiptPaper(this.context, transfer, file),
      this.context,
    );
  }

  reminders(): PaymentReminder[] {
    return paymentReminders(this.context, fileOf(this.studio));
  }
}
