import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Settings } from '../config/readSettings';
import type { Database } from '../db/Database';
import { albums } from '../db/models/albums';
import {
  albumFolder,
  hasPageImages,
  pageFile,
  type AlbumKey,
} from './albumFiles';

/** A file that has just been renamed or removed weighs nothing. */
const fileBytes = (path: string): Promise<number> =>
  stat(path).then(
    ({ size }) => size,
    () => 0,
  );

/** What an album's PDF and its images so far weigh. */
export async function folderBytes(folder: string): Promise<number> {
  const names = await readdir(folder).catch(() => []);
  const sizes = names.map((name) => fileBytes(join(folder, name)));
  return sumBy(await Promise.all(sizes), (bytes) => bytes);
}

/** Weighs a ready album's images, and notes the result so that it is done once. */
async function weighPages(
  db: Database,
  dataDir: string,
  album: AlbumKey,
): Promise<number> {
  if (!hasPageImages(dataDir, album)) return 0;
  const row = and(eq(albums.ownerId, album.ownerId), eq(albums.id, album.id));
  const [stored] = await db
    .select({ pages: albums.pages })
    .from(albums)
    .where(row);
  if (!stored?.pages) return 0;
  const folder = albumFolder(dataDir, album);
  const pages = await Promise.all(
    stored.pages.map(async (page, index) => ({
      ...page,
      bytes: await fileBytes(join(folder, pageFile(index + 1))),
    })),
  );
  await db.update(albums).set({ pages }).where(row);
  return sumBy(pages, ({ bytes }) => bytes);
}

/** The bytes that the account's other albums, with their images, leave for this one. */
export async function roomFor(
  db: Database,
  { albumQuotaBytes, dataDir }: Settings,
  { ownerId, id }: AlbumKey,
): Promise<number> {
  const others = await db
    .select({
      id: albums.id,
      status: albums.status,
      pdfBytes: albums.sizeBytes,
      imageBytes: sql<number | null>`(
        select sum((page ->> 'bytes')::float8)
        from jsonb_array_elements(${albums.pages}) page
      )`,
    })
    .from(albums)
    .where(and(eq(albums.ownerId, ownerId), ne(albums.id, id)));
  let room = albumQuotaBytes;
  for (const { id, status, pdfBytes, imageBytes } of others) {
    room -= pdfBytes;
    if (status !== 'ready') continue;
    room -= imageBytes ?? (await weighPages(db, dataDir, { ownerId, id }));
  }
  return room;
}

export const overQuota = ({ albumQuotaBytes }: Settings): Refusal =>
  new Refusal('album_quota', { detail: `${albumQuotaBytes / 1e9} GB` });
