import { shootsAhead, shootsUntil, type Shoot } from '../calendar/eventsIn';
import { addDays, localDay, type Instant } from '../../helpers/dates/day';
import { newestFirst } from '../../helpers/newestFirst';
import { isBooking } from '../../rules/orders/orderStatus';
import type { Order } from '../../model/records/types';
import { datedIn, type DayRange } from '../../helpers/dates/period';

export interface Bookings {
  /** With an event still to come in the next 30 days. */
  soon: Order[];
  /** With an event still to come, soonest first; then those booked with no date yet. */
  upcoming: Order[];
  /** Taken in the chosen period, newest first. */
  taken: Order[];
}

const SOON_DAYS = 30;

const ordersOf = (shoots: readonly Shoot[]): Order[] => [
  ...new Set(shoots.map(({ order }) => order)),
];

const latestTaken = (orders: readonly Order[]): Order[] =>
  newestFirst(orders, (order) => order);

export function bookings(
  orders: readonly Order[],
  now: Instant,
  period: DayRange,
): Bookings {
  const booked = orders.filter(({ status }) => isBooking(status));
  const ahead = shootsAhead(booked, now);
  const undated = booked.filter(
    ({ status, events }) => status === 'booked' && events.length === 0,
  );
  return {
    soon: ordersOf(shootsUntil(ahead, addDays(localDay(now), SOON_DAYS))),
    upcoming: ordersOf(ahead).concat(latestTaken(undated)),
    taken: latestTaken(datedIn(booked, period)),
  };
}
