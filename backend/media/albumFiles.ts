import { join } from 'node:path';

export const PDF_FILE = 'album.pdf';

/** Pages count from 1. */
export const pageFile = (page: number): string => `page-${page}.jpg`;

export const ownerFolder = (dataDir: string, ownerId: string): string =>
  join(dataDir, 'albums', ownerId);

export const albumFolder = (
  dataDir: string,
  album: { ownerId: string; id: string },
): string => join(ownerFolder(dataDir, album.ownerId), album.id);

/** Uploads under way. It is on the albums' disk, so that a rename moves a finished one. */
export const uploadsFolder = (dataDir: string): string =>
  join(dataDir, 'uploads');
