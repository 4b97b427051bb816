import { shootDay } from '../../rules/orders/shootTimes';
import { compareText } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import {
  asSent,
  documentStatusLabel,
  invoiceBalance,
  isLiveInvoice,
} from '../../rules/documents/invoiceBalance';
import { overdueOf } from '../../rules/documents/invoiceDues';
import { pricingSums } from '../../rules/documents/pricingSums';
import {
  moneyFormatter,
  type MoneyFormatter,
} from '../../helpers/money/formatMoney';
import { KIND_LABELS, numberLabel } from '../../model/records/labels';
import type {
  BillingDocument,
  OrderEvent,
  Payment,
} from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import { asSums } from './asSums';
import { instalmentsPanel } from './instalmentsPanel';
import { orderPanel } from './orderPanel';
import type { Paper, PaperContext } from './Paper';
import type { Labelled } from './PaperContent';
import { businessOn } from '../../rules/documents/letterhead';
import { byStart } from '../../rules/orders/firstShoot';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import { lineTable } from './lineTable';
import { paymentAskedFor } from './paymentAskedFor';

const paymentSums = (
  rows: readonly Payment[],
  money: MoneyFormatter,
): Labelled[] =>
  [...rows]
    .sort(
      (a, b) =>
        compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt),
    )
    .flatMap(({ kind, date, amount, credited, fromHeld, number }) => {
      const sum = (name: string): Labelled => ({
        label: `${name === 'refund' ? 'Plus' : 'Less'} ${name}, ${formatDay(date)}`,
        value: money(amount),
      });
      const creditNote = sum(number ? `credit note ${number}` : 'credit note');
      if (kind === 'credit') return creditNote;
      const moved = sum(fromHeld ? 'money held for you' : kind);
      // A credited refund shows as both, so that the column adds up.
      return credited ? [moved, creditNote] : moved;
    });

function shootsFact(events: readonly OrderEvent[] = []): Labelled {
  const shoots = [...events]
    .sort(byStart)
    .map((shoot) =>
      joinDetails(formatDay(shootDay(shoot)), shoot.type, shoot.location),
    );
  return {
    label: shoots.length > 1 ? 'Shoots' : 'Shoot',
    value: shoots.join('\n'),
  };
}

/** An invoice or a quotation. What was billed stays as it was issued, and how things stand is today's. */
export function documentPaper(
  context: PaperContext,
  stored: BillingDocument,
  file: CustomerFile,
): Paper {
  const { user, locale, today } = context;
  const money = moneyFormatter(user.currency, locale);
  // Whoever reads the paper has been sent it.
  const document = asSent(stored);
  const { id, kind, status, billTo, issueDate } = document;
  const documents = [
    document,
    ...file.documents.filter((each) => each.id !== id),
  ];
  const order = file.orders.find((each) => each.id === document.orderId);
  const rows = file.payments.filter(({ documentId }) => documentId === id);
  const balance = invoiceBalance(document, rows);
  const business = businessOn(document.issued, user);
  const isInvoice = kind === 'invoice';
  const isVoid = status === 'void';
  const hasPlan = document.instalments.length > 0 && !isVoid;
  const overdue = overdueOf(document, rows, today) ? 'Overdue' : undefined;
  const pay = paymentAskedFor([document], rows, today);
  const due = pay.by > today ? `Due ${formatDay(pay.by)}` : 'Due now';

  return {
    business,
    kind: (isInvoice && business.invoiceHeading) || KIND_LABELS[kind],
    reference: numberLabel(document),
    stamp:
      isVoid || status === 'paid'
        ? documentStatusLabel(document, balance)
        : overdue,
    recipientLabel: isInvoice ? 'Billed to' : 'Prepared for',
    recipient: billTo,
    facts: [
      { label: 'For', value: document.orderTitle },
      { label: 'Your reference', value: document.reference ?? '' },
      shootsFact(order?.events),
      { label: 'Issued', value: formatDay(issueDate) },
      {
        label: !isInvoice ? 'Valid until' : hasPlan ? 'Due in full' : 'Due',
        value: isVoid ? '' : formatDay(document.dueDate),
      },
      { label: 'As of', value: today > issueDate ? formatDay(today) : '' },
    ],
    headline: isInvoice
      ? {
          label: pay.amount > 0 ? due : 'Outstanding',
          value: money(pay.amount),
        }
      : { label: 'Quoted', value: money(document.total) },
    table: lineTable(context, document),
    sums: [
      ...asSums(
        pricingSums(
          document,
          business.taxName,
          locale,
          Boolean(business.taxId || billTo.taxId),
        ),
        money,
      ),
      ...(isLiveInvoice(document) && rows.length > 0
        ? [
            ...paymentSums(rows, money),
            {
              label: 'Outstanding',
              value: money(balance.outstanding),
              strong: true,
            },
          ]
        : []),
    ],
    panels: [
      order && orderPanel(context, document, order, { ...file, documents }),
      hasPlan && instalmentsPanel(document, rows, today, money),
    ].flatMap((panel) => panel || []),
    remarks: [
      {
        label: 'Void',
        value: isVoid
          ? `This ${kind} has been withdrawn. Nothing is owed on it.`
          : '',
      },
      { label: 'Notes', value: document.notes },
    ],
    pay,
    terms: document.terms,
  };
}
