import { daysOf, type DayRange } from '../../helpers/dates/period';
import {
  addDays,
  DAY_MS,
  toInstant,
  type Day,
  type Instant,
} from '../../helpers/dates/day';
import { byStart } from '../../rules/orders/firstShoot';
import { isClosed } from '../../rules/orders/orderBilling';
import type { Order, OrderEvent } from '../../model/records/types';
import {
  dayIn,
  lastShootDay,
  shootDay,
  type ShootSpan,
} from '../../rules/orders/shootTimes';

export interface Shoot {
  order: Order;
  event: OrderEvent;
}

/** The events that pass a test, soonest first. */
function shootsWhere(
  orders: readonly Order[],
  test: (event: OrderEvent, order: Order) => boolean,
): Shoot[] {
  const shoots: Shoot[] = [];
  for (const order of orders) {
    for (const event of order.events) {
      if (test(event, order)) shoots.push({ order, event });
    }
  }
  return shoots.sort((a, b) => byStart(a.event, b.event));
}

/** Each day's events, by the days of their own zones. One that runs past midnight is under every day that it touches. */
export function eventsByDay(
  orders: readonly Order[],
  range: DayRange,
): Map<Day, Shoot[]> {
  // No zone is a day away from UTC, so only these few need their clocks read.
  const [from, to] = [addDays(range.from, -1), addDays(range.to, 2)];
  const near = shootsWhere(
    orders,
    ({ startsAt, endsAt }) => startsAt < to && (endsAt ?? startsAt) > from,
  ).map((shoot) => ({
    shoot,
    first: shootDay(shoot.event),
    last: lastShootDay(shoot.event),
  }));
  return new Map(
    daysOf(range).map((day) => [
      day,
      near
        .filter(({ first, last }) => first <= day && day <= last)
        .map(({ shoot }) => shoot),
    ]),
  );
}

/** The events that are not over, on orders that are still open. One with no end lasts the rest of its day. */
export function shootsAhead(orders: readonly Order[], now: Instant): Shoot[] {
  const longAgo = toInstant(Date.parse(now) - 2 * DAY_MS);
  const isAhead = ({ startsAt, endsAt, timeZone }: OrderEvent): boolean =>
    (endsAt ?? startsAt) > now ||
    (!endsAt &&
      startsAt > longAgo &&
      dayIn(startsAt, timeZone) === dayIn(now, timeZone));
  return shootsWhere(
    orders,
    (event, order) => isAhead(event) && !isClosed(order),
  );
}

/** Those that begin on `day` or before it. */
export function shootsUntil(shoots: readonly Shoot[], day: Day): Shoot[] {
  const tooLate = addDays(day, 2);
  return shoots.filter(
    ({ event }) => event.startsAt < tooLate && shootDay(event) <= day,
  );
}

const ASSUMED_LENGTH_MS = 60 * 60_000;

const busyUntil = ({ startsAt, endsAt }: ShootSpan): Instant =>
  endsAt ?? toInstant(Date.parse(startsAt) + ASSUMED_LENGTH_MS);

/** The events that take place during `span`, unless cancelled. One with no end counts as an hour. */
export function shootsDuring(
  orders: readonly Order[],
  span: ShootSpan,
): Shoot[] {
  const end = busyUntil(span);
  // Working out the assumed end of every event would be slow.
  const earliest = toInstant(Date.parse(span.startsAt) - ASSUMED_LENGTH_MS);
  return shootsWhere(
    orders,
    (event, { status }) =>
      status !== 'cancelled' &&
      event.startsAt < end &&
      (event.endsAt ? event.endsAt > span.startsAt : event.startsAt > earliest),
  );
}
