import { amountInDoubt } from '../rules/orders/orderBilling';
import type { Order } from '../model/records/types';
import type { WritePlan } from './WritePlan';

/** Whether an order, as it stood before this write, left no question about its price. */
export async function isPriceBeyondDoubt(
  { source }: WritePlan,
  order: Order,
): Promise<boolean> {
  const documents = await source.list('documents', 'orderId', order.id);
  return amountInDoubt(order, documents, source.user) === 0;
}

/** A gap that opens only now is no old discount, so the owner need not be asked about it. */
export async function confirmSettledPrice(
  plan: WritePlan,
  orderId: string | null,
): Promise<void> {
  const order = orderId ? await plan.source.get('orders', orderId) : undefined;
  if (!order || order.priceConfirmed) return;
  if (await isPriceBeyondDoubt(plan, order)) {
    plan.put('orders', { ...order, priceConfirmed: true });
  }
}
