import { shootDay } from '../../rules/orders/shootTimes';
import { compareText, type Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import type { DraftRecords } from '../../rules/documents/documentDraft';
import { lineTotal } from '../../rules/documents/documentTotal';
import {
  documentStatusLabel,
  invoiceBalance,
  isLiveInvoice,
} from '../../rules/documents/invoiceBalance';
import { invoiceDues, overdueOf } from '../../rules/documents/invoiceDues';
import {
  paperDetailsOf,
  type PaperDetails,
} from '../../rules/documents/paperDetails';
import { pricingSums } from '../../rules/documents/pricingSums';
import {
  moneyFormatter,
  type MoneyFormatter,
} from '../../helpers/money/formatMoney';
import type { PaymentKind } from '../../model/records/kinds';
import { KIND_LABELS, numberLabel } from '../../model/records/labels';
import type { BillingDocument, Payment, User } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import { instalmentsPanel, wholeOrderPanel } from './documentPanels';
import type { Paper, PaperContext } from './Paper';
import type { Labelled } from './PaperContent';
import { howToPay } from './paperWords';
import { renderPaper } from './renderPaper';

type OrderAround = Pick<DraftRecords, 'order' | 'documents'>;

/** A paper that was sent reads as it did then. One that was not follows the settings and its order. */
function detailsOf(
  document: BillingDocument,
  user: User,
  around?: OrderAround,
): PaperDetails {
  const order = document.sentAt ? undefined : around?.order;
  return (
    document.issued ??
    paperDetailsOf(document, order, around?.documents ?? [], user)
  );
}

const paymentSums = (
  rows: readonly Payment[],
  money: MoneyFormatter,
): Labelled[] =>
  [...rows]
    .sort(
      (a, b) =>
        compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt),
    )
    .flatMap(({ kind, date, amount, credited, fromHeld }) => {
      const name = fromHeld ? 'money held for you' : kind;
      const sum = (each: PaymentKind | typeof name): Labelled => ({
        label: `${each === 'refund' ? 'Plus' : 'Less'} ${each}, ${formatDay(date)}`,
        value: money(amount),
      });
      // A credited refund shows as both, so that the column adds up.
      return credited ? [sum('refund'), sum('credit')] : [sum(name)];
    });

/** With instalments, the client is asked only for what is late, or else for the next one. */
function headlineOf(
  document: BillingDocument,
  rows: readonly Payment[],
  today: Day,
  money: MoneyFormatter,
): Labelled {
  if (document.kind === 'quotation') {
    return { label: 'Quoted', value: money(document.total) };
  }
  const next = invoiceDues(document, rows).find(({ left }) => left > 0);
  if (document.instalments.length === 0 || !next) {
    const { outstanding } = invoiceBalance(document, rows);
    return { label: 'Amount due', value: money(outstanding) };
  }
  const overdue = overdueOf(document, rows, today);
  return overdue
    ? { label: 'Due now', value: money(overdue.amount) }
    : { label: `Due ${formatDay(next.dueDate)}`, value: money(next.left) };
}

/** An invoice or a quotation. `rows` are its own payments, refunds and credits. */
export function documentPaper(
  { user, locale, today }: PaperContext,
  document: BillingDocument,
  rows: readonly Payment[],
  around?: OrderAround,
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const balance = invoiceBalance(document, rows);
  const { shoots, part, ...studio } = detailsOf(document, user, around);
  const { kind, status, total } = document;
  const isInvoice = kind === 'invoice';
  const isVoid = status === 'void';
  const hasPlan = document.instalments.length > 0 && !isVoid;
  const overdue = overdueOf(document, rows, today) ? 'Overdue' : undefined;

  return renderPaper(
    { ...user, ...studio },
    {
      kind: KIND_LABELS[kind],
      reference: numberLabel(document),
      stamp:
        isVoid || status === 'paid'
          ? documentStatusLabel(document, balance)
          : overdue,
      recipientLabel: isInvoice ? 'Billed to' : 'Prepared for',
      recipient: document.billTo,
      facts: [
        { label: 'For', value: document.orderTitle },
        {
          label: shoots.length > 1 ? 'Shoots' : 'Shoot',
          value: shoots
            .map((shoot) =>
              joinDetails(
                formatDay(shootDay(shoot)),
                shoot.type,
                shoot.location,
              ),
            )
            .join('\n'),
        },
        { label: 'Issued', value: formatDay(document.issueDate) },
        {
          label: !isInvoice ? 'Valid until' : hasPlan ? 'Due in full' : 'Due',
          value: isVoid ? '' : formatDay(document.dueDate),
        },
      ],
      headline: headlineOf(document, rows, today, money),
      table: {
        columns: [
          { heading: 'Description', style: 'text' },
          { heading: 'Qty', style: 'figure' },
          { heading: 'Price', style: 'figure' },
          { heading: 'Amount', style: 'figure' },
        ],
        rows: document.lines.map((line) => ({
          cells: [
            line.description,
            line.qty.toLocaleString(locale),
            money(line.unitPrice),
            money(lineTotal(line)),
          ],
          detail: line.contents,
        })),
      },
      sums: [
        ...pricingSums(document, studio.taxName, locale).map(
          ({ amount, ...sum }) => ({ ...sum, value: money(amount) }),
        ),
        ...(isLiveInvoice(document) && rows.length > 0
          ? [
              ...paymentSums(rows, money),
              {
                label: hasPlan ? 'Outstanding' : 'Amount due',
                value: money(balance.outstanding),
                strong: true,
              },
            ]
          : []),
      ],
      panels: [
        ...(part && !isVoid ? [wholeOrderPanel(part, total, money)] : []),
        ...(hasPlan ? [instalmentsPanel(document, rows, today, money)] : []),
      ],
      remarks: [
        {
          label: 'Void',
          value: isVoid
            ? `This ${kind} has been withdrawn. Nothing is owed on it.`
            : '',
        },
        { label: 'Notes', value: document.notes },
        howToPay(user, balance.outstanding),
      ],
    },
  );
}
