import { toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import type { AnyRecord } from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';

type Target = Pick<Write, 'resource' | 'id'>;

export const recordOf = (
  records: Pick<Records, 'get'>,
  { resource, id }: Target,
): AnyRecord | undefined =>
  resource === 'me' ? undefined : records.get(resource, id);

export const targetOf = (
  records: Pick<Records, 'user' | 'get'>,
  { resource, id }: Target,
): AnyRecord | User | undefined =>
  resource === 'me' ? records.user : records.get(resource, id);

/** The clock, or just after the record's last edit. No other record counts, so a fast clock's time does not spread. */
export function editTime(
  { clock, queue }: LocalStudio,
  records: Records,
  write: Target & Pick<Write, 'op'>,
): Instant {
  const now = Math.floor(clock.now());
  // A day's history runs in the order of creation, so no two creates may tie.
  if (write.op === 'create') return toInstant(queue.nextPlace(now));
  const last = targetOf(records, write)?.updatedAt;
  return toInstant(Math.max(now, last ? Date.parse(last) + 1 : 0));
}
