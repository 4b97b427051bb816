import { addDays, daysBetween, later, type Day } from '../helpers/dates/day';
import { periodRange } from '../helpers/dates/period';
import { sumBy, toDecimal } from '../helpers/money/amount';
import type { BillingDocument, Payment } from '../model/records/types';
import type { RecordEdit } from '../model/requests/RecordEdit';
import { createRow, type EditContext } from './payments/rowEdits';
import { amountHeld, amountPaid } from './payments/rowFigures';
import type { Transfer } from './payments/transfers';

// A studio files its tax from the books. These are the ways to act today, and leave a month that is over alone.

export const isInEndedMonth = (day: Day, today: Day): boolean =>
  day < periodRange('month', today).from;

// A later due date was chosen for itself, such as shortly before the wedding.
const LONGEST_TERM_DAYS = 31;

type Dates = Pick<BillingDocument, 'issueDate' | 'dueDate' | 'instalments'>;

/** An old draft's dates if it is issued today. It keeps its days to pay, and nothing falls due before today. */
export function datedToday(draft: Dates, today: Day): Dates {
  function moved(day: Day): Day {
    const term = daysBetween(draft.issueDate, day);
    return later(today, term > LONGEST_TERM_DAYS ? day : addDays(today, term));
  }
  const instalments = draft.instalments.map((each) => ({
    ...each,
    dueDate: moved(each.dueDate),
  }));
  const dueDate = instalments
    .map((each) => each.dueDate)
    .reduce(later, moved(draft.dueDate));
  return { issueDate: today, dueDate, instalments };
}

/**
 * Refunds a transfer that bounced, so that it is outstanding again. `rows` are its customer's.
 * Null where it cannot all be refunded: it has a tip, or some has been used or given back since.
 */
export function refundBounced(
  transfer: Transfer,
  rows: readonly Payment[],
  today: Day,
  { digits, idOf }: EditContext,
): RecordEdit[] | null {
  const isStillThere = ({ kind, fromHeld, documentId }: Payment): boolean => {
    const part = (row: Payment): number => {
      if (!documentId) return amountHeld(row);
      return row.documentId === documentId ? amountPaid(row) : 0;
    };
    return (
      kind === 'payment' &&
      !fromHeld &&
      sumBy(transfer, part) <= sumBy(rows, part)
    );
  };
  if (!transfer.every(isStillThere)) return null;
  const transferId = transfer.length > 1 ? idOf('bounced') : null;
  return transfer.map(
    ({ id, customerId, documentId, amount, method, paidBy }) =>
      createRow(idOf(id), {
        kind: 'refund',
        customerId,
        documentId,
        amount: toDecimal(amount, digits),
        date: today,
        method,
        paidBy,
        reference: 'Payment bounced',
        transferId,
      }),
  );
}
