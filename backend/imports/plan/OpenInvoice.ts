import type { Day } from '@pbm/shared/helpers/dates/day';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { ImportPlan } from './ImportPlan';
import { Replaceable } from './Replaceable';

/** True for a row that only sums up what a list of invoices says, until its own entries come. */
export const isStandIn = (plan: ImportPlan, row: Payment): boolean =>
  !row.fromHeld && (row.undated || plan.isProvisional(row));

/** An invoice that is taking a file's money. It keeps count, so that no row needs the others read again. */
export class OpenInvoice {
  readonly invoice: BillingDocument;
  paid: Milli;
  outstanding: Milli;
  readonly payments: Replaceable;
  readonly credits: Replaceable;
  readonly refunds: Replaceable;

  constructor(plan: ImportPlan, invoice: BillingDocument, rows: Payment[]) {
    this.invoice = invoice;
    ({ paid: this.paid, outstanding: this.outstanding } = invoiceBalance(
      invoice,
      rows,
    ));
    const standIns = (kind: Payment['kind']): Replaceable =>
      new Replaceable(
        plan,
        rows.filter((row) => row.kind === kind && isStandIn(plan, row)),
      );
    this.payments = standIns('payment');
    this.credits = standIns('credit');
    this.refunds = standIns('refund');
  }

  /** These three make room for up to `amount` of real entries, and say for how much. */
  replacePayments(amount: Milli, day?: Day): Milli {
    const taken = this.payments.take(amount, day);
    this.paid -= taken;
    this.outstanding += taken;
    return taken;
  }

  replaceCredits(amount: Milli): Milli {
    const taken = this.credits.take(amount);
    this.outstanding += taken;
    return taken;
  }

  /** Only a refund that is no longer owed has a stand-in of this kind. */
  replaceRefunds(amount: Milli): Milli {
    const taken = this.refunds.take(amount);
    this.paid += taken;
    return taken;
  }

  count({ kind, amount, credited }: Payment): void {
    if (kind === 'payment') this.paid += amount;
    if (kind === 'refund') this.paid -= amount;
    if (kind !== 'refund') this.outstanding -= amount;
    else if (!credited) this.outstanding += amount;
  }
}
