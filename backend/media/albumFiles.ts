import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

/** An album's id is unique only within its owner. */
export interface AlbumKey {
  ownerId: string;
  id: string;
}

export const PDF_FILE = 'album.pdf';

/** Pages count from 1. */
export const pageFile = (page: number): string => `page-${page}.jpg`;

export const ownerFolder = (dataDir: string, ownerId: string): string =>
  join(dataDir, 'albums', ownerId);

export const albumFolder = (dataDir: string, album: AlbumKey): string =>
  join(ownerFolder(dataDir, album.ownerId), album.id);

/** Uploads under way. It is on the albums' disk, so that a rename moves a finished one. */
export const uploadsFolder = (dataDir: string): string =>
  join(dataDir, 'uploads');

export const removeFolder = (folder: string): Promise<void> =>
  // A worker of another backend may still be adding a page.
  rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** False for a ready album after a restore of the database alone. */
export const hasPageImages = (dataDir: string, album: AlbumKey): boolean =>
  existsSync(join(albumFolder(dataDir, album), pageFile(1)));
