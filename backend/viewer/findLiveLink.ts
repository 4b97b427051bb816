import { toInstant } from '@pbm/shared/helpers/dates/day';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { albums, type PageSize } from '../db/models/albums';
import { shareLinks } from '../db/models/shareLinks';
import { users } from '../db/models/users';
import { hasPageImages, type AlbumKey } from '../media/albumFiles';
import type { Services } from '../Services';

export interface LiveLink {
  linkId: string;
  album: AlbumKey;
  title: string;
  businessName: string;
  pages: PageSize[] | null;
}

type LinkKey = { token: string } | { ownerId: string; linkId: string };

const matching = (key: LinkKey): SQL | undefined =>
  'token' in key
    ? eq(shareLinks.token, key.token)
    : and(eq(shareLinks.ownerId, key.ownerId), eq(shareLinks.id, key.linkId));

/** The link, unless it is unknown, revoked, paused or expired, or has no pages to show. */
export async function findLiveLink(
  { db, clock, settings, logger }: Services,
  key: LinkKey,
): Promise<LiveLink | undefined> {
  // PostgreSQL throws on some characters, such as NUL.
  if ('token' in key && !/^[\w-]+$/.test(key.token)) return undefined;
  const [link] = await db
    .select({
      linkId: shareLinks.id,
      album: { ownerId: albums.ownerId, id: albums.id },
      title: albums.title,
      businessName: users.businessName,
      pages: albums.pages,
    })
    .from(shareLinks)
    .innerJoin(
      albums,
      and(
        eq(albums.ownerId, shareLinks.ownerId),
        eq(albums.id, shareLinks.albumId),
      ),
    )
    .innerJoin(users, eq(users.id, shareLinks.ownerId))
    .where(
      and(
        matching(key),
        isNull(shareLinks.revokedAt),
        eq(shareLinks.paused, false),
        gt(shareLinks.expiresAt, toInstant(clock())),
        eq(albums.status, 'ready'),
      ),
    );
  if (!link || hasPageImages(settings.dataDir, link.album)) return link;
  logger.warn(
    `Album ${link.album.id} has no files in DATA_DIR. Restore them, or upload it again.`,
  );
  return undefined;
}
