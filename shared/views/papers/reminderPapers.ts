import { formatDay } from '../../helpers/dates/formatDate';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import { numberLabel } from '../../model/records/labels';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import type { PaymentReminder } from '../history/reminder';
import { documentPaper } from './documentPaper';
import type { Paper, PaperContext, Papers } from './Paper';
import { payReference } from './payReference';

/** A reminder and the invoices that it lists. The reminder is a page of the file, since some apps drop a file that comes with text. */
export function reminderPapers(
  context: PaperContext,
  { payer, late, overdue }: PaymentReminder,
  file: CustomerFile,
): Papers {
  const { user, locale, today } = context;
  const money = moneyFormatter(user.currency, locale);
  const invoices = late.map(({ invoice }) => invoice);
  const cover: Paper = {
    business: user,
    kind: 'Reminder',
    reference: formatDay(today),
    recipientLabel: 'Prepared for',
    recipient: { ...invoices.at(-1)?.billTo, name: payer },
    facts: [],
    headline: { label: 'Overdue', value: money(overdue) },
    table: {
      columns: [
        { heading: 'Due since', style: 'date' },
        { heading: 'Invoice', style: 'text' },
        { heading: 'Overdue', style: 'figure' },
      ],
      rows: late.map(({ invoice, since, amount }) => ({
        cells: [formatDay(since), numberLabel(invoice), money(amount)],
        detail: invoice.orderTitle,
      })),
    },
    sums: [{ label: 'Total', value: money(overdue), strong: true }],
    remarks: [
      {
        label: 'Notes',
        value:
          'A copy of each invoice follows. If you have already paid, please ignore this reminder.',
      },
    ],
    pay: { amount: overdue, number: payReference(invoices) },
  };
  return [cover, ...invoices.map((each) => documentPaper(context, each, file))];
}
