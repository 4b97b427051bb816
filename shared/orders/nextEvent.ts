import { compareText, localDay, type Day, type Instant } from '../dates/day';
import type { Order, OrderEvent } from '../records/types';

export const byStart = (a: OrderEvent, b: OrderEvent): number =>
  compareText(a.startsAt, b.startsAt);

export function firstShootDay({
  events,
}: {
  events: readonly Pick<OrderEvent, 'startsAt'>[];
}): Day | undefined {
  const [first] = events.map(({ startsAt }) => startsAt).sort(compareText);
  return first && localDay(first);
}

/** The soonest event that is not over yet, leaving out cancelled orders. */
export function nextEvent(
  orders: readonly Order[],
  now: Instant,
): { order: Order; event: OrderEvent } | undefined {
  return orders
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((order) => order.events.map((event) => ({ order, event })))
    .filter(({ event }) => (event.endsAt ?? event.startsAt) >= now)
    .sort((a, b) => byStart(a.event, b.event))[0];
}
