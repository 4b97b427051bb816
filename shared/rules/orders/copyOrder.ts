import { getOrAdd } from '../../helpers/getOrAdd';
import type { Order } from '../../model/records/types';
import { isBooking } from './orderStatus';

export type OrderCopy = Pick<
  Order,
  'title' | 'discount' | 'lines' | 'events'
> & {
  status: 'enquiry' | 'booked';
};

/** What a new order takes from another: the same work at the same price, with none of it done. Notes are about the other job, and stay there. */
export function copyOrder(order: Order, newId: () => string): OrderCopy {
  const ids = new Map<string, string>();
  const renamed = (id: string): string => getOrAdd(ids, id, newId);
  return {
    title: order.title,
    discount: order.discount,
    status: isBooking(order.status) ? 'booked' : 'enquiry',
    lines: order.lines.map(({ id, fromPackage, ...line }) => ({
      ...line,
      id: renamed(id),
      delivered: false,
      fromPackage: fromPackage && {
        ...fromPackage,
        lineId: renamed(fromPackage.lineId),
      },
    })),
    events: order.events.map((event) => ({
      ...event,
      id: newId(),
      assignedLineIds: event.assignedLineIds.map(renamed),
    })),
  };
}
