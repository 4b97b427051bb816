import type { RecordSource, Write } from '../../model/requests/write';

/** A booking that came along with a payment gives way if its order was cancelled or deleted elsewhere, so that the money is still saved. */
export async function isOvertakenBooking(
  source: RecordSource,
  { resource, op, id, seen }: Write,
): Promise<boolean> {
  if (resource !== 'orders' || op !== 'update' || !seen?.isPart) return false;
  const order = await source.get('orders', id);
  return !order || order.status === 'cancelled';
}
