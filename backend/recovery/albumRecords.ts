import { ALBUM_LOST } from '@pbm/shared/helpers/errors/registry';
import type { RecordOf } from '@pbm/shared/model/records/resources';
import { eq } from 'drizzle-orm';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { shareLinks } from '../db/models/shareLinks';
import { PDF_FILE } from '../media/albumFiles';

// A device has an album's record but not its files, so its word on them does not count.

type Album = RecordOf['albums'];
type Link = RecordOf['share-links'];

/** An album whose pages cannot be relied on. Where its PDF is still on the disk, it is rendered again. */
export function withoutPages(album: Album, folder: string): Album {
  const pdf = statSync(join(folder, PDF_FILE), { throwIfNoEntry: false });
  return pdf
    ? {
        ...album,
        status: 'processing',
        error: null,
        pageCount: null,
        sizeBytes: pdf.size,
      }
    : {
        ...album,
        status: 'failed',
        error: ALBUM_LOST,
        pageCount: null,
        sizeBytes: 0,
      };
}

export function withFilesOf(
  { status, error, pageCount, sizeBytes }: Album,
  album: Album,
): Album {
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
