import type { Instant } from '../../helpers/dates/day';
import type { LinkOf, RecordOf, Resource } from '../records/resources';
import type { User } from '../records/types';
import type { Seen } from './Seen';

/** One POST, PATCH or DELETE. It is also what waits in a phone's queue. */
export interface Write {
  /** `me` is the account's settings, and takes only updates. */
  resource: Resource | 'me';
  id: string;
  op: 'create' | 'update' | 'delete';
  /** As sent over REST, and not yet validated. */
  body: Record<string, unknown>;
  updatedAt: Instant;
  /** A script's write has none, and is merged by its time alone. */
  seen?: Seen;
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
  /** Reads no further than the first record that passes. */
  some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean>;
}

/** By path, such as `notes` or `lines/<id>/qty`, the `updatedAt` of its last edit. */
export type EditTimes = Record<string, Instant>;

export interface WriteContext {
  source: RecordSource;
  now: Instant;
  newId: () => string;
  /** When each path of the written record was last edited. Only the backend knows. Left out, the write is the later. */
  editTimes?: EditTimes;
  /** Set by the importer alone. It is no part of a `Write`, so no phone or script can send it. */
  imported?: ImportPermit;
}

/**
 * The fields that only an import may give a record. With a permit, an invoice may also lack an
 * order, be due before its issue, be deleted once sent, and take refunded money while it is void.
 */
export type ImportPermit = { importId?: string | null } & Partial<
  | Pick<RecordOf['customers'], 'deletedAt'>
  | Pick<RecordOf['orders'], 'status'>
  | Pick<RecordOf['payments'], 'undated'>
  | Pick<
      RecordOf['documents'],
      | 'customerId'
      | 'number'
      | 'orderTitle'
      | 'status'
      | 'sentAt'
      | 'broughtForward'
    >
>;

/** A record's new state. Null removes it. */
export type Change = {
  [R in Resource]: { resource: R; id: string; record: RecordOf[R] | null };
}[Resource];

export interface WriteOutcome {
  /** The written record and all that follows from it. A write that lost leaves only its clash. */
  changes: Change[];
  /** The account's new settings, after a write to `me`. */
  user?: User;
  /** The paths of the written record that an update or a hiding delete has set. */
  editedPaths: string[];
}
