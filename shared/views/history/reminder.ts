import { later, type Instant } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { groupBy } from '../../helpers/groupBy';
import type { Milli } from '../../helpers/money/amount';
import {
  moneyFormatter,
  type MoneyFormatter,
} from '../../helpers/money/formatMoney';
import type {
  BillingDocument,
  BillTo,
  Customer,
} from '../../model/records/types';
import { isAwaitingPayment } from '../../rules/documents/invoiceBalance';
import { overdueOf, type Overdue } from '../../rules/documents/invoiceDues';
import { byIssue } from '../../rules/orders/orderBilling';
import {
  CUSTOMER,
  partyOf,
  payerKey,
  type Parties,
} from '../../rules/people/payers';
import {
  rowsByInvoice,
  type CustomerFile,
} from '../../rules/standing/customerFigures';
import { waysToPay } from '../../rules/waysToPay';
import type { ChangeLine } from '../../writes/activity/ChangeLine';
import type { PaperContext } from '../papers/Paper';
import { payReference } from '../papers/payReference';
import { customerTotals } from './customerTotals';

type Person = Pick<Customer, 'name' | 'email'>;
type LateInvoice = Overdue & { invoice: BillingDocument };

export interface PaymentReminder {
  /** The payer's name, as it is today. */
  payer: string;
  /** The payer's e-mail address, or else the customer's, where one is known. */
  to: string | null;
  subject: string;
  message: string;
  late: LateInvoice[];
  overdue: Milli;
  saysHowToPay: boolean;
}

function personBehind(billTo: BillTo, parties: Parties): Person {
  const { customer } = parties;
  const party = partyOf(billTo, parties);
  if (party === CUSTOMER) return customer;
  return (
    customer.contacts.find(({ id }) => id === party) ?? {
      name: billTo.name,
      email: null,
    }
  );
}

const nameOf = ({ number }: BillingDocument): string =>
  number ? `invoice ${number}` : 'an invoice';

function lateWords(late: LateInvoice[], money: MoneyFormatter): string {
  const titleOf = ({ orderTitle }: BillingDocument): string =>
    orderTitle && ` (${orderTitle})`;
  const lines = late.map(({ invoice, amount, since }) =>
    late.length === 1
      ? `${titleOf(invoice)}, since ${formatDay(since)}.`
      : `\n- ${money(amount)} on ${nameOf(invoice)}${titleOf(invoice)}, since ${formatDay(since)}`,
  );
  return (late.length > 1 ? ':' : '') + lines.join('');
}

/** `invoices` are all that one payer has open. */
function reminderOf(
  { user, locale, today }: PaperContext,
  invoices: readonly BillingDocument[],
  file: CustomerFile,
): PaymentReminder | null {
  const rowsOf = rowsByInvoice(file.payments);
  const late = invoices.flatMap((invoice) => {
    const overdue = overdueOf(invoice, rowsOf.get(invoice.id) ?? [], today);
    return overdue ? { ...overdue, invoice } : [];
  });
  const latest = late.at(-1)?.invoice;
  if (!latest) return null;

  const money = moneyFormatter(user.currency, locale);
  const own = { ...file, orders: [], documents: invoices };
  const { overdue, paid, outstanding } = customerTotals(own, user, today);
  const payer = personBehind(latest.billTo, file);
  // No other contact is told what is owed. With no address at all, the user hands the message to the payer.
  const reader = payer.email || !file.customer.email ? payer : file.customer;
  const about = late.length > 1 ? `${late.length} invoices` : nameOf(latest);
  const reference = payReference(late.map(({ invoice }) => invoice));
  const howToPay = [
    ...waysToPay(user, overdue, reference),
    { label: 'How to pay', text: user.paymentInstructions },
  ].flatMap(({ label, text }) => (text ? `${label}:\n${text}` : []));
  const facts = [
    reader !== payer && `This was billed to ${payer.name}.`,
    paid > 0 && `Thank you for the ${money(paid)} paid so far.`,
    outstanding > overdue &&
      `A further ${money(outstanding - overdue)} is outstanding, and not yet overdue.`,
  ];
  const paragraphs = [
    `Hello ${reader.name},`,
    `This is a reminder that ${money(overdue)} is overdue on ${about}${lateWords(late, money)}`,
    facts.filter(Boolean).join(' '),
    ...howToPay,
    'If you have already paid, please ignore this message.',
    ['Thank you', user.businessName].filter(Boolean).join(',\n'),
  ];
  return {
    payer: payer.name,
    to: reader.email,
    subject: `Reminder: ${money(overdue)} overdue on ${about}`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    late,
    overdue,
    saysHowToPay: howToPay.length > 0,
  };
}

/** One message for each payer who has something overdue with this customer. */
export function paymentReminders(
  context: PaperContext,
  file: CustomerFile,
): PaymentReminder[] {
  const open = file.documents.filter(isAwaitingPayment).sort(byIssue);
  const byPayer = groupBy(open, ({ billTo }) => payerKey(billTo, file));
  return [...byPayer.values()].flatMap(
    (invoices) => reminderOf(context, invoices, file) ?? [],
  );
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
