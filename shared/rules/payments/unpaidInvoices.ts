import { compareText, type Day } from '../../helpers/dates/day';
import { invoiceBalance, isLiveInvoice } from '../documents/invoiceBalance';
import { invoiceDues, type Due } from '../documents/invoiceDues';
import { rowsByInvoice } from '../standing/customerFigures';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { BillingDocument, Payment } from '../../model/records/types';

export interface OpenInvoice {
  invoice: BillingDocument;
  outstanding: Milli;
  /** The instalments that are not covered, earliest first. */
  dues: Due[];
}

const isDraft = ({ status }: BillingDocument): number =>
  Number(status === 'draft');

/** The order in which money is taken: what the client has been sent, earliest due first, then drafts. */
export const inPayingOrder = (
  [a, aDue]: [BillingDocument, Day],
  [b, bDue]: [BillingDocument, Day],
): number =>
  isDraft(a) - isDraft(b) ||
  compareText(aDue, bDue) ||
  compareText(a.issueDate, b.issueDate) ||
  compareText(a.createdAt, b.createdAt);

const nextDue = ({ invoice, dues }: OpenInvoice): [BillingDocument, Day] => [
  invoice,
  dues[0]?.dueDate ?? invoice.dueDate,
];

/** The invoices on which `payments` leave something outstanding, in paying order. */
export function unpaidInvoices(
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): OpenInvoice[] {
  const rows = rowsByInvoice(payments);
  return documents
    .filter(isLiveInvoice)
    .flatMap((invoice): OpenInvoice[] => {
      const own = rows.get(invoice.id) ?? [];
      const { outstanding } = invoiceBalance(invoice, own);
      if (outstanding <= 0) return [];
      const dues = invoiceDues(invoice, own).filter(({ left }) => left > 0);
      return [{ invoice, outstanding, dues }];
    })
    .sort((a, b) => inPayingOrder(nextDue(a), nextDue(b)));
}

/** What a client most likely sent for an invoice: all that has fallen due, or else the next instalment. */
export const likelyAmount = ({ dues }: OpenInvoice, today: Day): Milli =>
  sumBy(dues, (due) =>
    due === dues[0] || due.dueDate <= today ? due.left : 0,
  );
