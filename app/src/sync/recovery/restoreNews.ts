import { DAY_MS } from '@pbm/shared/helpers/dates/day';
import { completeRecord } from '@pbm/shared/model/fillFields';
import type { User } from '@pbm/shared/model/records/types';
import type { Manifest } from '../cache/CacheStore';
import type { Pulled } from '../cycle/Download';

const RECENT_MS = 30 * DAY_MS;

/** A restore that this device's user has yet to look at. */
export interface RestoreNews {
  /** How many records this device has put back. */
  putBack: number;
}

/** When the last change in the backup was made. A sequence number counts microseconds. */
const backupTime = ({ backupSequence }: User['restores'][number]): number =>
  backupSequence / 1000;

/** The news as it stands after a pull. A device that lost nothing tells it too, and a new one does if the backup is recent. */
export function restoreNews(
  manifest: Manifest | null,
  { user, putBack }: Pulled,
  now: number,
): RestoreNews | undefined {
  const known = manifest && completeRecord('me', manifest.user).restores;
  const isNews = user.restores.some((restore) =>
    known
      ? !known.some(({ id }) => id === restore.id)
      : now - backupTime(restore) < RECENT_MS,
  );
  const told = manifest?.restored;
  return isNews || putBack !== undefined
    ? { putBack: (told?.putBack ?? 0) + (putBack ?? 0) }
    : told;
}
