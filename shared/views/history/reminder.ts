import { later, type Day, type Instant } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { invoiceBalance } from '../../rules/documents/invoiceBalance';
import { openDues } from '../../rules/documents/invoiceDues';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import type { PaperContext } from '../papers/Paper';
import type {
  BillingDocument,
  Customer,
  Payment,
} from '../../model/records/types';
import { foldText } from '../../helpers/foldText';
import type { ChangeLine } from '../../writes/activity/ChangeLine';

export interface PaymentReminder {
  /** The payer's e-mail address, or else the customer's, where one is known. */
  to: string | null;
  subject: string;
  message: string;
  /** What has fallen due up to today, and is not covered. */
  dueNow: Milli;
}

/** A contact who is the payer is written to. No other contact is told what the customer owes. */
function recipientOf(
  { billTo }: BillingDocument,
  customer: Customer,
): Pick<Customer, 'name' | 'email'> {
  const payer = customer.contacts.find(
    ({ name, email }) => email && foldText(name) === foldText(billTo.name),
  );
  // With no address at all, the user hands the message to the payer.
  return payer ?? (customer.email ? customer : { ...billTo, email: null });
}

/** The message that chases an invoice, or null when nothing on it is due. `rows` are the invoice's own. */
export function paymentReminder(
  { user, locale, today }: PaperContext,
  invoice: BillingDocument,
  rows: readonly Payment[],
  customer: Customer,
): PaymentReminder | null {
  const dues = openDues(invoice, rows).filter(
    ({ dueDate }) => dueDate <= today,
  );
  const since: Day | undefined = dues[0]?.dueDate;
  if (!since) return null;

  const money = moneyFormatter(user.currency, locale);
  const dueNow = sumBy(dues, ({ left }) => left);
  const { paid, outstanding } = invoiceBalance(invoice, rows);
  const name = invoice.number ? `invoice ${invoice.number}` : 'your invoice';
  const title = invoice.orderTitle && ` (${invoice.orderTitle})`;
  const when = dues.length > 1 ? 'The earliest part was' : 'It was';
  const facts = [
    `This is a reminder that ${money(dueNow)} is now due on ${name}${title}.`,
    `${when} due on ${formatDay(since)}.`,
    paid > 0 && `Thank you for the ${money(paid)} paid so far.`,
    outstanding > dueNow &&
      `A further ${money(outstanding - dueNow)} falls due later.`,
  ];
  const recipient = recipientOf(invoice, customer);
  const paragraphs = [
    `Hello ${recipient.name},`,
    facts.filter(Boolean).join(' '),
    user.paymentInstructions && `How to pay:\n${user.paymentInstructions}`,
    'If you have already paid, please ignore this message.',
    ['Thank you', user.businessName].filter(Boolean).join(',\n'),
  ];
  return {
    to: recipient.email,
    subject: `Reminder: ${money(dueNow)} due on ${name}`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    dueNow,
  };
}

/** When the latest reminder among `lines` was sent, for one invoice or for any. */
export function lastReminded(
  lines: readonly ChangeLine[],
  invoiceId?: string,
): Instant | null {
  const times = lines
    .filter(
      ({ kind, recordId }) =>
        kind === 'reminded' && recordId === (invoiceId ?? recordId),
    )
    .map(({ createdAt }) => createdAt);
  return times.length > 0 ? times.reduce(later) : null;
}
