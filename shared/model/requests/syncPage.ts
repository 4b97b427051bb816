import { RECORD_DECIMALS, type Decimals } from '../records/decimals';
import { RESOURCES, type RecordOf, type Resource } from '../records/resources';
import type { User } from '../records/types';

export interface ResourceChanges<R extends Resource> {
  items: RecordOf[R][];
  removed: string[];
}

/** One reply of `GET /sync`, before `toWire`. */
export interface SyncPage {
  changes: { [R in Resource]: ResourceChanges<R> };
  user: User;
  cursor: string;
  more: boolean;
  /** How many changes follow this page. Given on the first page of a first sync, for its progress. */
  remaining?: number;
  /** The highest number given out or skipped to, of each kind and year. Left out when nothing is new. */
  numbers?: string[];
}

export const SYNC_PAGE_DECIMALS: Decimals = {
  changes: Object.fromEntries(
    RESOURCES.map((each) => [each, { items: RECORD_DECIMALS[each] }]),
  ),
  user: RECORD_DECIMALS.me,
};

/**
 * A phone sends its cursor with each write. A restored backend then answers
 * `cursor_unknown` before it can give out a number for the second time.
 */
export const CURSOR_HEADER = 'X-Sync-Cursor';
