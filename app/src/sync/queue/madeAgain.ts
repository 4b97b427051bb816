import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { fieldsOf } from '@pbm/shared/model/models';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { Resource } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { Records } from '../cache/Records';
import { beforeWrite } from './enteredIn';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';

type Source = Pick<Records, 'user' | 'get' | 'wasRemoved'>;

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

/**
 * An edit of a record that another device has deleted can only stand as a new record. A device that makes it
 * second has its create passed over, so an update repeats what was entered. A change of status follows.
 */
export function recordAgain(
  source: Source,
  write: Write,
  record: Values,
  body = write.body,
): AnyEdit[] {
  const resource = write.resource as Resource;
  const fields = fieldsOf(resource);
  const pick = (values: Values, steps: boolean): Values =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([name]) => Boolean(fields[name]?.steps) === steps,
      ),
    );
  const digits = currencyDigits(source.user.currency);
  const whole = { ...recordToWire(resource, record, digits), ...body };
  const id = idAgain(source, resource, write.id);
  const opened = beforeWrite(record, write);
  const edits: AnyEdit[] = [
    { op: 'create', resource, id, body: pick(whole, false) },
    { op: 'update', resource, id, body: pick(body, false), opened },
    { op: 'update', resource, id, body: pick(body, true) },
  ];
  return edits.filter((edit) => Object.keys({ ...edit.body }).length > 0);
}

export const transferIdAgain = ({ transferId }: Values): string =>
  derivedId('again', transferId);

/** The edits that bring back what a lost edit was made to. A split transfer is one entry to its user, and comes back as one. */
export function bringingBack(
  source: Source,
  { write, record, transfer, about }: LostEdit,
): AnyEdit[] {
  const edits = transfer
    ? transfer.flatMap((row) =>
        recordAgain(
          source,
          { ...write, id: String(row.id), body: {} },
          { ...row, transferId: transferIdAgain(row) },
        ),
      )
    : recordAgain(source, write, { ...record });
  return withParentsAgain(source, { about, writes: [] }, edits);
}
