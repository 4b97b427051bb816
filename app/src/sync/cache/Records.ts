import {
  LINKS,
  type AnyRecord,
  type LinkOf,
  type RecordOf,
  type Resource,
} from '@pbm/shared/records/resources';
import type { User } from '@pbm/shared/records/types';
import type { Change } from '@pbm/shared/writes/write';

/** One account's records, read at once from memory. */
export interface Records {
  readonly user: User;
  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined;
  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): RecordOf[R][];
  all<R extends Resource>(resource: R): RecordOf[R][];
  wasRemoved(resource: Resource, id: string): boolean;
}

export const changeOf = (
  resource: Resource,
  id: string,
  record: AnyRecord | null,
): Change => ({ resource, id, record }) as Change;

/** An id is unique only within its resource. */
export const recordKey = (resource: Resource, id: string): string =>
  resource + id;

export const listKey = (link: string, id: string): string => link + id;

/** Names each list that a record is in. */
export function listKeysOf(resource: Resource, record: AnyRecord): string[] {
  const links: Partial<Record<LinkOf<Resource> | 'id', string | null>> = record;
  const keys: string[] = [];
  for (const link of LINKS[resource]) {
    const id = links[link];
    if (id) keys.push(listKey(link, id));
  }
  return keys;
}
