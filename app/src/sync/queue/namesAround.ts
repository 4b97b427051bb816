import { fieldsOf } from '@pbm/shared/model/models';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Records } from '../cache/Records';
import type { Named } from './QueuedSave';

export function nameOf(record: AnyRecord): string {
  if ('issueDate' in record) return numberLabel(record);
  if ('number' in record) return record.number ?? '';
  return 'name' in record ? record.name : 'title' in record ? record.title : '';
}

/** The records of `writes` and all that those belong to, parents first, as far as they have names. */
export function namesAround(
  writes: readonly (Pick<Write, 'resource' | 'id'> & Partial<Write>)[],
  ...sources: Pick<Records, 'get'>[]
): Named[] {
  const found = new Map<string, Named>();
  const visited = new Set<string>();

  function visit(resource: Resource, id: string, body: object = {}): void {
    if (visited.has(id)) return;
    visited.add(id);
    const record = sources
      .map((source) => source.get(resource, id))
      .find(Boolean);
    const values: Record<string, unknown> = { ...body, ...record };
    for (const [field, { link }] of Object.entries(fieldsOf(resource))) {
      const parent = values[field];
      if (link && typeof parent === 'string')
        visit(link.to as Resource, parent);
    }
    const name = record && nameOf(record);
    if (name) found.set(id, { resource, id, name });
  }

  for (const { resource, id, body } of writes) {
    if (resource !== 'me') visit(resource, id, body);
  }
  return Array.from(found.values());
}
