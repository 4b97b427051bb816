import { eventsIn } from '../calendar/eventsIn';
import { addDays, type Day } from '../dates/day';
import { isBooking } from '../orders/orderStatus';
import type { Order } from '../records/types';
import { datedIn, type DayRange } from './period';

export interface Bookings {
  /** With an event today or in the next 30 days. */
  soon: Order[];
  /** With an event today or later, soonest first; then those booked with no date yet. */
  upcoming: Order[];
  /** Taken in the chosen period. */
  taken: Order[];
}

const SOON_DAYS = 30;
const LAST_DAY = '2999-12-31';

export function bookings(
  orders: readonly Order[],
  today: Day,
  period: DayRange,
): Bookings {
  const booked = orders.filter(({ status }) => isBooking(status));
  const shotBy = (from: readonly Order[], to: Day): Order[] => [
    ...new Set(eventsIn(from, { from: today, to }).map(({ order }) => order)),
  ];
  const dated = shotBy(booked, LAST_DAY);
  const undated = booked.filter(
    ({ status, events }) => status === 'booked' && events.length === 0,
  );
  return {
    soon: shotBy(dated, addDays(today, SOON_DAYS)),
    upcoming: dated.concat(undated),
    taken: datedIn(booked, period),
  };
}
