import type { Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { BillingDocument, Payment } from '../../model/records/types';
import {
  invoiceBalance,
  isAwaitingPayment,
  isLiveInvoice,
} from './invoiceBalance';

/** An instalment, or the rest of the invoice. */
export interface Due {
  /** Null for the rest. */
  instalmentId: string | null;
  dueDate: Day;
  amount: Milli;
  /** What neither payments nor credits cover. */
  left: Milli;
}

export interface Overdue {
  amount: Milli;
  /** The earliest date that was missed. */
  since: Day;
}

/**
 * What falls due when, earliest first. `rows` are the invoice's own. Payments cover
 * the earliest dues and credits come off the last, so `left` adds up to what is outstanding.
 */
export function invoiceDues(
  invoice: BillingDocument,
  rows: readonly Payment[],
): Due[] {
  const { instalments, dueDate, total } = invoice;
  // Along the total, what is outstanding lies between the payments and the credits.
  const creditsFrom =
    total - sumBy(rows, ({ kind, amount }) => (kind === 'credit' ? amount : 0));
  const paidUpTo = creditsFrom - invoiceBalance(invoice, rows).outstanding;
  const rest = total - sumBy(instalments, ({ amount }) => amount);

  let end = 0;
  return [...instalments, { id: null, dueDate, amount: rest }].map((each) => {
    const start = end;
    end += each.amount;
    return {
      instalmentId: each.id,
      dueDate: each.dueDate,
      amount: each.amount,
      left: Math.max(0, Math.min(end, creditsFrom) - Math.max(start, paidUpTo)),
    };
  });
}

/** The dues that a client has been asked for and has not covered. A draft has none. */
export const openDues = (
  invoice: BillingDocument,
  rows: readonly Payment[],
): Due[] =>
  isAwaitingPayment(invoice)
    ? invoiceDues(invoice, rows).filter(({ left }) => left > 0)
    : [];

/** An invoice's own payments, refunds and credits. */
export type RowsOf = (invoiceId: string) => readonly Payment[];

/** The days on which an unpaid invoice still has something due, earliest first. Only instalments need its rows. */
export function openDueDates(invoice: BillingDocument, rowsOf: RowsOf): Day[] {
  if (invoice.instalments.length === 0) return [invoice.dueDate];
  const dues = invoiceDues(invoice, rowsOf(invoice.id));
  return [...new Set(dues.flatMap((due) => (due.left > 0 ? due.dueDate : [])))];
}

export function overdueOf(
  invoice: BillingDocument,
  rows: readonly Payment[],
  today: Day,
): Overdue | null {
  const missed = openDues(invoice, rows).filter((due) => due.dueDate < today);
  return missed[0]
    ? { amount: sumBy(missed, ({ left }) => left), since: missed[0].dueDate }
    : null;
}

/** A quotation gives no date for the rest. */
export const dueLabel = ({ kind }: BillingDocument, due: Due): string =>
  kind === 'quotation' && due.instalmentId === null
    ? 'The rest'
    : formatDay(due.dueDate);

export function dueState(
  document: BillingDocument,
  { left, dueDate }: Due,
  today: Day,
): 'Settled' | 'Overdue' | null {
  if (!isLiveInvoice(document)) return null;
  if (left === 0) return 'Settled';
  return isAwaitingPayment(document) && dueDate < today ? 'Overdue' : null;
}
