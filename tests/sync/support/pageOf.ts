import {
  RESOURCES,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import { SYNC_PAGE_DECIMALS } from '@pbm/shared/model/requests/syncPage';
import { toWire } from '@pbm/shared/model/records/wire';
import type { ApiReply } from '../../../app/src/sync/Transport';

/** A last page of `/sync` that holds these records, for filling a cache without a backend. */
export function pageOf(
  user: User,
  records: { [R in Resource]?: RecordOf[R][] },
): ApiReply {
  const changes = Object.fromEntries(
    RESOURCES.map((each) => [
      each,
      { items: records[each] ?? [], removed: [] },
    ]),
  );
  const page = { changes, user, cursor: user.createdAt, more: false };
  return { status: 200, body: toWire(page, SYNC_PAGE_DECIMALS, 2) };
}
