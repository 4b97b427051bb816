import type { Clash } from '../merge/clashRecords';
import type { Field } from '../../model/Field';
import { fieldsOf, type ModelName } from '../../model/models';
import { derivedId } from '../../helpers/derivedId';
import { fieldLabel } from '../../model/records/fieldLabel';
import type { RecordSource } from '../../model/requests/write';
import {
  newLine,
  type ChangeLine,
  type Difference,
  type Subject,
} from './ChangeLine';
import { differenceOf } from './differences';
import {
  customerSubject,
  documentSubject,
  orderSubject,
  rowSubject,
} from './subjects';

async function subjectOf(
  source: RecordSource,
  { resource, recordId }: Clash,
): Promise<Subject | undefined> {
  switch (resource) {
    case 'customers': {
      const customer = await source.get(resource, recordId);
      return customer && customerSubject(customer);
    }
    case 'orders': {
      const order = await source.get(resource, recordId);
      return order && orderSubject(order);
    }
    case 'documents': {
      const document = await source.get(resource, recordId);
      return document && documentSubject(source, document);
    }
    case 'payments': {
      const row = await source.get(resource, recordId);
      return row && rowSubject(source, row);
    }
    case 'notes': {
      const note = await source.get(resource, recordId);
      if (!note) return undefined;
      const { customerId, orderId, date } = note;
      return { subject: 'note', recordId, customerId, orderId, date };
    }
    default:
      return undefined;
  }
}

/** A value as a request body gives it, as one text. Ids would tell a reader nothing. */
function flatText({ kind, parts, list }: Field, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return kind === 'id' ? '' : value;
  if (!value || !parts) return '';
  const itemText = (item: Record<string, unknown>): string =>
    Object.entries(parts)
      .flatMap(
        ([name, part]) =>
          (part.kind !== 'flag' && flatText(part, item[name])) || [],
      )
      .join(', ');
  const items = list && Array.isArray(value) ? value : [value];
  return (items as Record<string, unknown>[]).map(itemText).join('; ');
}

async function linkedName(
  source: RecordSource,
  { link }: Field,
  id: unknown,
): Promise<string> {
  if (typeof id !== 'string') return '';
  if (link?.to === 'customers')
    return (await source.get('customers', id))?.name ?? '';
  if (link?.to === 'orders')
    return (await source.get('orders', id))?.title ?? '';
  return (await source.get('documents', id))?.number ?? '';
}

const formOf = ({ kind }: Field): Difference['form'] =>
  kind === 'amount' || kind === 'day' || kind === 'instant' ? kind : 'words';

/** The line for a value that lost to another device's. It stays after the clash has been dismissed. */
export async function lostValueLine(
  source: RecordSource,
  clash: Clash,
): Promise<ChangeLine | null> {
  const { id, createdAt, values, field: name, part } = clash;
  if (!values || !name) return null;
  const whole = fieldsOf(clash.resource as ModelName)[name];
  const field = part ? whole?.parts?.[part] : whole;
  const subject = await subjectOf(source, clash);
  if (!field || !subject) return null;

  const texts: string[] = [];
  for (const value of [values.lost, values.kept])
    texts.push(
      field.link
        ? await linkedName(source, field, value)
        : flatText(field, value),
    );
  const label = fieldLabel(part ?? name).toLowerCase();
  const order =
    name === 'events' ? await source.get('orders', clash.recordId) : undefined;
  const zone = order?.events.find(
    (event) => event.id === clash.itemId,
  )?.timeZone;
  const differences = differenceOf(label, formOf(field), texts, {
    fromZone: zone,
    toZone: zone,
  });
  if (differences.length === 0) return null;
  const facts = { ...subject, kind: 'lost' as const, differences };
  return newLine(facts, derivedId('lost', id), createdAt, source.user.currency);
}
