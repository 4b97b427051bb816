import type { Instant } from '@pbm/shared/helpers/dates/day';
import { ALBUM_LOST } from '@pbm/shared/helpers/errors/registry';
import type { Album, ShareLink } from '@pbm/shared/model/records/types';
import type { Studio } from '../Studio';

export interface LeftByRestore {
  pausedLinks: ShareLink[];
  /** Their PDF must be uploaded again. */
  lostAlbums: Album[];
}

/** What only the owner can put right after a restore. It follows from the records, so every device shows it. */
export const leftByRestore = (studio: Studio, now: Instant): LeftByRestore => ({
  pausedLinks: studio
    .all('share-links')
    .filter(
      ({ paused, revokedAt, expiresAt }) =>
        paused && !revokedAt && expiresAt > now,
    ),
  lostAlbums: studio.all('albums').filter(({ error }) => error === ALBUM_LOST),
});
