import type { ChangeLine } from '../../writes/activity/ChangeLine';
import { concernsCustomer, readableLines } from './readableLines';
import { shootDay } from '../../rules/orders/shootTimes';
import {
  addDays,
  compareText,
  localDay,
  type Day,
} from '../../helpers/dates/day';
import { byStart } from '../../rules/orders/firstShoot';
import type { Order, OrderEvent } from '../../model/records/types';
import type { TimelineEntry } from './joinTransfers';

export interface ShootEntry {
  kind: 'shoot';
  date: Day;
  record: OrderEvent;
  order: Order;
}

export interface ChangeEntry {
  kind: 'change';
  date: Day;
  record: ChangeLine;
}

/** Anything that has a place in a customer's timeline. Shoots and changes move no balance. */
export type Happening = TimelineEntry | ShootEntry | ChangeEntry;

/**
 * A history, oldest first, with its orders' shoots and its change lines at their days.
 * They come first within a day, so that money and notes lead it when the newest is on top.
 * Given `from`, it leaves out earlier days, and spends no time on them.
 */
export function timelineOf(
  history: readonly TimelineEntry[],
  lines: readonly ChangeLine[],
  from?: Day,
): Happening[] {
  // No zone is a whole day from UTC.
  const earliest = from ? addDays(from, -1) : '';
  const recentLines = lines.filter(({ createdAt }) => createdAt >= earliest);
  const changes = readableLines(recentLines, concernsCustomer).map(
    (record): Happening => ({
      kind: 'change',
      date: localDay(record.createdAt),
      record,
    }),
  );
  const shoots: ShootEntry[] = [];
  for (const { kind, record: order } of history) {
    if (kind !== 'order') continue;
    for (const record of order.events) {
      if (record.startsAt < earliest) continue;
      shoots.push({ kind: 'shoot', date: shootDay(record), record, order });
    }
  }
  shoots.sort((a, b) => byStart(a.record, b.record));
  return changes
    .concat(shoots, history)
    .filter(({ date }) => date >= (from ?? ''))
    .sort((a, b) => compareText(a.date, b.date));
}
