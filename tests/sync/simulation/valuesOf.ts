import { fieldsOf, type ModelName } from '@pbm/shared/model/models';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Snapshot } from '../support/readBackend';

/** Values as text, by paths such as `<record>/notes` and `<record>/lines/<item>/qty`. */
export type Values = Map<string, string>;

/** The values at the path of a record or an item itself. */
export const [PRESENT, REMOVED] = ['present', 'removed'];

export const valueAt = (values: Values, path: string): string =>
  values.get(path) ?? REMOVED;

/** "12.50" and 12.5 are the same amount. */
export const asText = (value: unknown): string =>
  JSON.stringify(/^[\d.]+$/.test(String(value)) ? Number(value) : value);

export function valuesOfItem(path: string, item: object): [string, string][] {
  return Object.entries(item).map(([part, value]) =>
    part === 'id' ? [path, PRESENT] : [`${path}/${part}`, asText(value)],
  );
}

/** What a user can edit in a request body, or in a record as the API gives it. */
export function valuesOf(
  resource: ModelName,
  id: string,
  body: object,
): Values {
  const values: Values = new Map();
  for (const [name, value] of Object.entries(body)) {
    const field = fieldsOf(resource)[name];
    if (name === 'deletedAt') values.set(id, value ? REMOVED : PRESENT);
    if (!field || field.setBy || field.steps) continue;
    // A converted invoice takes its quotation's order.
    if (name === 'orderId' && Reflect.get(body, 'sourceQuotationId')) continue;
    const path = `${id}/${name}`;
    const entries = field.parts?.id
      ? (value as { id: string }[]).flatMap((item) =>
          valuesOfItem(`${path}/${item.id}`, item),
        )
      : [[path, asText(value)] as const];
    for (const [at, text] of entries) values.set(at, text);
  }
  return values;
}

export const valuesIn = (snapshot: Snapshot): Values =>
  new Map(
    RESOURCES.flatMap((resource) =>
      snapshot[resource].flatMap((record) => [
        [record.id, PRESENT] as const,
        ...valuesOf(resource, record.id, recordToWire(resource, record, 2)),
      ]),
    ),
  );
