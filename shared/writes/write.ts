import type { Instant } from '../dates/day';
import type { LinkOf, RecordOf, Resource } from '../records/resources';
import type { User } from '../records/types';

/** One POST, PATCH or DELETE. It is also what waits in a phone's queue. */
export interface Write {
  /** `me` is the account's settings, and takes only updates. */
  resource: Resource | 'me';
  id: string;
  op: 'create' | 'update' | 'delete';
  /** As sent over REST, and not yet validated. */
  body: Record<string, unknown>;
  updatedAt: Instant;
}

/** One account's records: the backend's database, or a phone's memory. */
export interface RecordSource {
  user: User;
  get<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf[R] | undefined>;
  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): Promise<readonly RecordOf[R][]>;
  all<R extends Resource>(resource: R): Promise<readonly RecordOf[R][]>;
}

export interface WriteContext {
  source: RecordSource;
  now: Instant;
  newId: () => string;
  /** Whether this write is later than the field's last edit. Left out, every field wins. */
  fieldWins?: (field: string) => boolean;
}

/** A record's new state. Null removes it. */
export type Change = {
  [R in Resource]: { resource: R; id: string; record: RecordOf[R] | null };
}[Resource];

export interface WriteOutcome {
  /** The written record and all that follows from it. Empty when the write lost or changed nothing. */
  changes: Change[];
  /** The account's new settings, after a write to `me`. */
  user?: User;
  /** The written record's fields that an update or a hiding delete has set, for stamping. */
  editedFields: string[];
}
