import type { Instant } from '@pbm/shared/helpers/dates/day';
import { formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { LOCALE } from '@/platform/locale';
import type { LeftByRestore } from '@/sync/recovery/leftByRestore';
import type { SyncStatus } from '@/sync/StudioSync';
import type { Tone } from '@/theme/palettes';
import type { IconName } from '../ui/Icon';

export interface Summary {
  title: string;
  tone: Tone;
  icon: IconName;
}

const ALL_CLEAR: Summary = {
  title: 'No change is waiting',
  tone: 'success',
  icon: 'cloud-done-outline',
};

const NOT_SYNCING: Summary = {
  title: 'Not syncing',
  tone: 'warning',
  icon: 'cloud-offline-outline',
};

const OLD_AFTER_MS = 3_600_000;

/** What most needs the user's attention. */
function mostPressing(
  status: SyncStatus,
  { pausedLinks, lostAlbums }: LeftByRestore,
): Summary | null {
  const { signInEnded, notSaved, pendingCount, clashCount, online } = status;
  const pending =
    pendingCount > 0 && `Pending sync: ${countOf(pendingCount, 'change')}`;
  if (signInEnded) {
    return {
      title: joinDetails('Sign in again to sync', pending),
      tone: 'danger',
      icon: 'log-in-outline',
    };
  }
  if (status.needsUpdate) {
    const title = joinDetails('Update the app to sync', pending);
    return { title, tone: 'danger', icon: 'download-outline' };
  }
  if (notSaved.length > 0) {
    const title = joinDetails(
      `Not saved: ${countOf(notSaved.length, 'change')}`,
      pending,
    );
    return { title, tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (clashCount > 0) {
    const title = joinDetails(
      `Two devices: ${countOf(clashCount, 'change')} to review`,
      pending,
    );
    return { title, tone: 'warning', icon: 'git-compare-outline' };
  }
  if (pausedLinks.length + lostAlbums.length > 0) {
    const title = joinDetails(
      pausedLinks.length > 0 &&
        `${countOf(pausedLinks.length, 'preview link')} paused`,
      lostAlbums.length > 0 &&
        `${countOf(lostAlbums.length, 'album')} to upload again`,
      pending,
    );
    return { title, tone: 'warning', icon: 'time-outline' };
  }
  if (pending) {
    return {
      title: joinDetails(pending, !online && 'Offline'),
      tone: 'warning',
      icon: 'cloud-upload-outline',
    };
  }
  return online
    ? null
    : {
        title: 'Offline. You can keep working.',
        tone: 'muted',
        icon: 'cloud-offline-outline',
      };
}

/** How old the figures are, once the server has long been out of reach. */
function ageOfFigures(
  { problem, lastSyncedAt }: SyncStatus,
  now: Instant,
): string | null {
  if (!problem || !lastSyncedAt) return null;
  const isOld = Date.parse(now) - Date.parse(lastSyncedAt) >= OLD_AFTER_MS;
  return isOld ? `Figures as of ${formatInstant(lastSyncedAt, LOCALE)}` : null;
}

/** For the strip above the tabs. Null while all is well. */
export function summarise(
  status: SyncStatus,
  left: LeftByRestore,
  now: Instant,
): Summary | null {
  const summary = mostPressing(status, left);
  const age = ageOfFigures(status, now);
  if (!age) return summary;
  const { title, ...look } = summary ?? NOT_SYNCING;
  return { ...look, title: `${title}\n${age}` };
}

/** For the top of the Sync screen, which is green only when all is well. */
export const headline = (status: SyncStatus, left: LeftByRestore): Summary =>
  mostPressing(status, left) ?? (status.problem ? NOT_SYNCING : ALL_CLEAR);
