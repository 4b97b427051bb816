import { fieldsOf } from '@pbm/shared/model/models';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { Resource } from '@pbm/shared/model/records/resources';
import type { Records } from '../cache/Records';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';

type Source = Pick<Records, 'get' | 'wasRemoved'>;

/** A deleted record's id cannot be used again. Every device works out the same new one, so the record comes back once. */
export function idAgain(
  source: Source,
  resource: Resource,
  id: string,
): string {
  const next = derivedId('again', id);
  return source.wasRemoved(resource, next)
    ? idAgain(source, resource, next)
    : next;
}

/** `edit`, with its links to the record `was` leading to `is`. */
export function relinked(edit: AnyEdit, was: string, is: string): AnyEdit {
  const fields = fieldsOf(edit.resource);
  const body = Object.entries(edit.body ?? {}).map(
    ([name, value]: [string, unknown]) =>
      [name, fields[name]?.link && value === was ? is : value] as const,
  );
  return { ...edit, body: Object.fromEntries(body) };
}

/** The edits of one new record, after those that make its customer, or a document's order, again by name where it has gone. */
export function withParentsAgain(
  source: Source,
  { about, writes }: Pick<QueuedSave, 'about' | 'writes'>,
  edits: AnyEdit[],
): AnyEdit[] {
  const [first] = edits;
  if (first?.op !== 'create') return edits;
  const isDocument = first.resource === 'documents';
  const { customerId } = { ...first.body } as { customerId?: string };
  const customer = about.find(({ resource, id }) =>
    isDocument ? resource === 'customers' : id === customerId,
  );
  const order = about.find(({ resource }) => resource === 'orders');
  const parent = isDocument ? order : customer;
  if (!customer || !parent || source.get(parent.resource, parent.id))
    return edits;
  if (writes.some(({ op, id }) => op === 'create' && id === parent.id))
    return edits;

  const { resource, name } = parent;
  const id = idAgain(source, resource, parent.id);
  const body = isDocument ? { customerId: customer.id, title: name } : { name };
  const again: AnyEdit = { op: 'create', resource, id, body };
  return [
    ...withParentsAgain(source, { about, writes }, [again]),
    ...edits.map((edit) => relinked(edit, parent.id, id)),
  ];
}
