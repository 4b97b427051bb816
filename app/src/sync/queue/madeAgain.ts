import { fieldsOf } from '@pbm/shared/model/models';
import type { Records } from '../cache/Records';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';

// The id of a deleted record cannot be used again, so a correction that needs the record makes a new one.

/** `edit`, with its links to the record `was` leading to `is`. */
export function relinked(edit: AnyEdit, was: string, is: string): AnyEdit {
  const fields = fieldsOf(edit.resource);
  const body = Object.entries(edit.body ?? {}).map(
    ([name, value]: [string, unknown]) =>
      [name, fields[name]?.link && value === was ? is : value] as const,
  );
  return { ...edit, body: Object.fromEntries(body) };
}

/** A document's form cannot choose another order. So an order that has gone is made again by its name, and its customer too. */
export function withOrderAgain(
  source: Pick<Records, 'get'>,
  { about, writes }: QueuedSave,
  edit: AnyEdit,
  newId: () => string,
): AnyEdit[] {
  const [customer, order] = ['customers', 'orders'].map((wanted) =>
    about.find(({ resource }) => resource === wanted),
  );
  const isNewDocument = edit.op === 'create' && edit.resource === 'documents';
  if (!isNewDocument || !customer || !order || source.get('orders', order.id))
    return [edit];
  if (writes.some(({ op, id }) => op === 'create' && id === order.id))
    return [edit];

  const edits: AnyEdit[] = [];
  let customerId = customer.id;
  if (!source.get('customers', customerId)) {
    customerId = newId();
    const body = { name: customer.name };
    edits.push({ op: 'create', resource: 'customers', id: customerId, body });
  }
  const id = newId();
  const body = { customerId, title: order.name };
  edits.push({ op: 'create', resource: 'orders', id, body });
  return [...edits, relinked(edit, order.id, id)];
}
