import type { Instant } from '@pbm/shared/dates/day';
import { ORDER_STEPS } from '@pbm/shared/records/kinds';
import type { RecordOf, Resource } from '@pbm/shared/records/resources';
import type { Customer, Order } from '@pbm/shared/records/types';
import type { Write } from '@pbm/shared/writes/write';
import type { Records } from '../cache/Records';
import { Redo } from './Redo';
import { redoDeletions, redoLastStates } from './redoDeletions';
import { redoDocuments } from './redoDocuments';

// Parents first. Albums and their links are left out: the phone has no PDF to put back.
const PLAIN_RESOURCES = [
  'catalog',
  'packages',
  'customers',
  'orders',
  'notes',
  'expenses',
] as const;

function redoOrderStatus(redo: Redo, { id, status, updatedAt }: Order): void {
  const current = redo.after.get('orders', id)?.status ?? 'enquiry';
  if (current === 'cancelled') return;
  const steps =
    status === 'cancelled'
      ? [status]
      : ORDER_STEPS.slice(
          ORDER_STEPS.indexOf(current) + 1,
          ORDER_STEPS.indexOf(status) + 1,
        );
  for (const step of steps) {
    redo.add('update', 'orders', id, updatedAt, { status: step });
  }
}

function redoHiding(redo: Redo, { id, deletedAt, updatedAt }: Customer): void {
  const isHidden = Boolean(redo.after.get('customers', id)?.deletedAt);
  if (isHidden && !deletedAt) {
    redo.add('update', 'customers', id, updatedAt, { deletedAt });
  }
  // Without an invoice, a delete would remove the customer.
  const hasInvoice = redo.before
    .list('documents', 'customerId', id)
    .some(({ kind }) => kind === 'invoice');
  if (deletedAt && !isHidden && hasInvoice) {
    redo.add('delete', 'customers', id, updatedAt);
  }
}

/** The writes that bring a restored backend (`after`) back to what this phone knew (`before`). */
export async function lostWrites(
  before: Records,
  after: Records,
  knownUntil: Instant,
  newId: () => string,
): Promise<Write[]> {
  const redo = new Redo(before, after, knownUntil);
  const lost = <R extends Resource>(resource: R): RecordOf[R][] =>
    before.all(resource).filter((record) => redo.isLost(resource, record));

  if (after.user.updatedAt < before.user.updatedAt) {
    redo.patch('me', before.user, after.user);
  }
  for (const resource of PLAIN_RESOURCES) {
    for (const record of lost(resource)) redo.put(resource, record);
  }
  for (const order of lost('orders')) redoOrderStatus(redo, order);
  redoLastStates(redo);
  redoDocuments(redo, newId);
  for (const customer of lost('customers')) redoHiding(redo, customer);
  await redoDeletions(redo);
  return redo.writes;
}
