import { dequal } from 'dequal';
import type { RecordOf, Resource } from '../records/resources';
import { recordToWire } from '../records/wire';
import type { CreateBody, PatchBody } from './bodies';
import type { Seen } from './Seen';

/** By id, a digest of each record that a deletion would take. */
export type Counted = Record<string, string>;

/** One record's part in a save. */
export type RecordEdit = {
  [R in Resource]:
    | { op: 'create'; resource: R; id: string; body: CreateBody<R> }
    | {
        op: 'update';
        resource: R;
        id: string;
        body: PatchBody<R>;
        /** The record as the form opened it. Left out, as it is at the moment of saving. */
        opened?: RecordOf[R];
        seen?: Pick<Seen, 'isPart'>;
      }
    | {
        op: 'delete';
        resource: R;
        id: string;
        /** From `countDeletion`, before the question was asked. Left out, it is counted at the moment of saving. */
        counted?: Counted;
      };
}[Resource];

export const updateOf = <R extends Resource>(
  resource: R,
  id: string,
  body: PatchBody<R>,
  opened?: RecordOf[R],
): RecordEdit =>
  ({
    op: 'update',
    resource,
    id,
    body,
    ...(opened && { opened }),
  }) as RecordEdit;

/** The update that gives a record `values`, naming only those that differ. None, if none does. */
export function updatesTo<R extends Resource>(
  resource: R,
  opened: RecordOf[R],
  values: Partial<RecordOf[R]>,
  digits: number,
): RecordEdit[] {
  const changed = Object.entries(values).filter(
    ([field, value]) => !dequal(value, Reflect.get(opened, field)),
  );
  if (changed.length === 0) return [];
  const body = recordToWire(resource, Object.fromEntries(changed), digits);
  return [updateOf(resource, opened.id, body as PatchBody<R>, opened)];
}
