import type {
  AnyRecord,
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { User } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';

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
  revenueIn(months: DayRange): Milli;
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

export const linkedId = (
  record: Partial<Record<LinkOf<Resource> | 'id', string | null>>,
  link: LinkOf<Resource>,
): string | null | undefined => record[link];
