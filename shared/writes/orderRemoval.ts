import { removeAlbum } from './albumRules';
import type { WritePlan } from './WritePlan';

/** Removes an order with its albums and keeps its expenses. Its documents and notes are the caller's. */
export async function removeOrderAlone(
  plan: WritePlan,
  orderId: string,
): Promise<void> {
  for (const { id } of await plan.source.list('albums', 'orderId', orderId)) {
    await removeAlbum(plan, id);
  }
  for (const each of await plan.source.list('expenses', 'orderId', orderId)) {
    plan.put('expenses', { ...each, orderId: null });
  }
  plan.remove('orders', orderId);
}
