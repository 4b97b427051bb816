import type { AnyRecord, Resource } from '@pbm/shared/records/resources';
import type { Note, Order } from '@pbm/shared/records/types';
import { lastEditWithin } from '@pbm/shared/writes/removal';
import { sourceOf } from '../queue/layWrite';
import { msAfter, type Redo } from './Redo';

/** A deleted order may have been renamed or moved first, which only what it left behind can tell. */
function lastState({ before, after }: Redo, order: Order): Order {
  const [document] = after
    .list('documents', 'orderId', order.id)
    .flatMap(({ id }) => before.get('documents', id) ?? []);
  const [note] = after
    .list('notes', 'orderId', order.id)
    .flatMap(({ id }) => before.get('notes', id) ?? []);
  return {
    ...order,
    title: document?.orderTitle ?? order.title,
    customerId: (document ?? note ?? order).customerId,
    updatedAt: msAfter(order.updatedAt, 1),
  };
}

export function redoLastStates(redo: Redo): void {
  for (const order of redo.after.all('orders')) {
    if (!redo.isRevived('orders', order)) continue;
    redo.patch('orders', lastState(redo, order), order);
  }
}

/** A note follows its order, which may have moved to another customer. */
function lastCustomerOf(redo: Redo, { orderId, customerId }: Note): string {
  const order = orderId && redo.after.get('orders', orderId);
  if (!order) return customerId;
  return (redo.before.get('orders', order.id) ?? lastState(redo, order))
    .customerId;
}

/** The stamp is that of what is listed now, so work that arrives before the Retry beats it. */
async function redoDeletion(
  redo: Redo,
  resource: Resource,
  record: AnyRecord,
): Promise<void> {
  if (!redo.isRevived(resource, record)) return;
  const updatedAt = await lastEditWithin(
    sourceOf(redo.after),
    resource,
    record,
  );
  if (!redo.isRevived(resource, { ...record, updatedAt })) return;
  // An order's last state is put back first, 1 ms on.
  const stamp = resource === 'orders' ? msAfter(updatedAt, 1) : updatedAt;
  redo.add('delete', resource, record.id, stamp);
}

/** Children first. What went with a customer gets no delete of its own: if they stay, so does it. */
export async function redoDeletions(redo: Redo): Promise<void> {
  const { before, after } = redo;
  const stays = (customerId: string): boolean =>
    !before.wasRemoved('customers', customerId);
  const candidates: [Resource, AnyRecord[]][] = [
    ['expenses', after.all('expenses')],
    [
      'notes',
      after.all('notes').filter((note) => stays(lastCustomerOf(redo, note))),
    ],
    [
      'orders',
      after
        .all('orders')
        .filter((order) => stays(lastState(redo, order).customerId)),
    ],
    ['customers', after.all('customers')],
    ['packages', after.all('packages')],
    ['catalog', after.all('catalog')],
  ];
  for (const [resource, records] of candidates) {
    for (const record of records) await redoDeletion(redo, resource, record);
  }
}
