import { Refusal } from '../../helpers/errors/Refusal';
import { ORDER_STEPS, type OrderStatus } from '../../model/records/kinds';

const stepOf = (status: OrderStatus): number =>
  ORDER_STEPS.findIndex((step) => step === status);

export const nextStatus = (status: OrderStatus): OrderStatus | null =>
  status === 'cancelled' ? null : (ORDER_STEPS[stepOf(status) + 1] ?? null);

/** Booked or later. A cancelled order is no booking. */
export const isBooking = (status: OrderStatus): boolean => stepOf(status) > 0;

/** Shot, and not yet completed. */
export const isInProduction = (status: OrderStatus): boolean =>
  stepOf(status) >= stepOf('shot') && status !== 'completed';

/** The status after asking for `wanted`. A step already taken changes nothing. */
export function moveStatus(
  current: OrderStatus,
  wanted: OrderStatus,
): OrderStatus {
  if (wanted === 'cancelled' || wanted === nextStatus(current)) return wanted;
  if (current === 'cancelled') {
    throw new Refusal('order_cancelled', { field: 'status' });
  }
  if (stepOf(wanted) > stepOf(current)) {
    throw new Refusal('status_skipped', { field: 'status' });
  }
  return current;
}
