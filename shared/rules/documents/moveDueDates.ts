import { shootDay, type ShootStart } from '../orders/shootTimes';
import { addDays, daysBetween, later } from '../../helpers/dates/day';
import { byStart } from '../orders/firstShoot';
import type {
  BillingDocument,
  OrderEvent,
  Payment,
} from '../../model/records/types';
import { updatesTo, type RecordEdit } from '../../model/requests/RecordEdit';
import { invoiceDues } from './invoiceDues';

/** Moves an invoice's unpaid dates by `days`, though never to before its issue. `rows` are its own. */
export function moveDueDates(
  invoice: BillingDocument,
  rows: readonly Payment[],
  days: number,
  digits: number,
): RecordEdit[] {
  const unpaid = new Set(
    invoiceDues(invoice, rows)
      .filter(({ left }) => left > 0)
      .map(({ instalmentId }) => instalmentId),
  );
  const moved = (id: string | null, day: string): string =>
    unpaid.has(id) ? later(addDays(day, days), invoice.issueDate) : day;
  const instalments = invoice.instalments.map((each) => ({
    ...each,
    dueDate: moved(each.id, each.dueDate),
  }));
  const dueDate = instalments
    .map((each) => each.dueDate)
    .reduce(later, moved(null, invoice.dueDate));
  return updatesTo('documents', invoice, { instalments, dueDate }, digits);
}

/** How far the earliest of the shoots that changed their day has moved. Adding or removing one moves nothing. */
export function daysMoved(
  before: readonly OrderEvent[],
  after: readonly (ShootStart & { id: string })[],
): number {
  const moves = [...before].sort(byStart).map((event) => {
    const moved = after.find(({ id }) => id === event.id) ?? event;
    return daysBetween(shootDay(event), shootDay(moved));
  });
  return moves.find((days) => days !== 0) ?? 0;
}
