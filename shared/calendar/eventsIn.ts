import dayjs from 'dayjs';
import { daysOf, type DayRange } from '../dashboard/period';
import { addDays, type Day, type Instant } from '../dates/day';
import { byStart } from '../orders/nextEvent';
import type { Order, OrderEvent } from '../records/types';

export interface Shoot {
  order: Order;
  event: OrderEvent;
}

/** The moment at which a day begins in this device's time zone. */
const startOf = (day: Day): Instant => dayjs(day).toISOString();

/** Tests whether any of an event falls in a range. One that ends at midnight stays in its own day. */
function fallsIn({ from, to }: DayRange): (event: OrderEvent) => boolean {
  const start = startOf(from);
  const end = startOf(addDays(to, 1));
  return ({ startsAt, endsAt }) =>
    startsAt < end && (startsAt >= start || (endsAt ?? startsAt) > start);
}

/** The events in a range of local days, soonest first. */
export function eventsIn(orders: readonly Order[], range: DayRange): Shoot[] {
  const inRange = fallsIn(range);
  const shoots: Shoot[] = [];
  for (const order of orders) {
    for (const event of order.events) {
      if (inRange(event)) shoots.push({ order, event });
    }
  }
  return shoots.sort((a, b) => byStart(a.event, b.event));
}

/** Each day's events. One that runs past midnight is under every day that it touches. */
export function eventsByDay(
  orders: readonly Order[],
  range: DayRange,
): Map<Day, Shoot[]> {
  const shoots = eventsIn(orders, range);
  return new Map(
    daysOf(range).map((day) => {
      const onDay = fallsIn({ from: day, to: day });
      return [day, shoots.filter(({ event }) => onDay(event))];
    }),
  );
}
