import { ALBUM_LOST } from '@pbm/shared/errors/registry';
import type { RecordOf } from '@pbm/shared/records/resources';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { shareLinks } from '../db/models/shareLinks';

// A device has an album's record but not its files, so its word on them does not count.

export const WITHOUT_FILES = {
  status: 'failed',
  error: ALBUM_LOST,
  pageCount: null,
  sizeBytes: 0,
} as const;

type Album = RecordOf['albums'];
type Link = RecordOf['share-links'];

export function withOwnFiles(album: Album, stored?: Album): Album {
  const { status, error, pageCount, sizeBytes } = stored ?? WITHOUT_FILES;
  return { ...album, status, error, pageCount, sizeBytes };
}

/** A link comes back paused, and any ending of it stands. Undefined where there is nothing to store. */
export async function recoverLink(
  db: Database,
  link: Link | null,
  stored?: Link,
): Promise<Link | null | undefined> {
  if (!link) return null;
  if (stored) {
    const { revokedAt } = link;
    return revokedAt && !stored.revokedAt
      ? { ...stored, revokedAt }
      : undefined;
  }
  const isUsable =
    /^[\w-]{43}$/.test(link.token) &&
    (await db.$count(shareLinks, eq(shareLinks.token, link.token))) === 0;
  return isUsable ? { ...link, paused: true } : undefined;
}
