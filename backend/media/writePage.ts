import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { PageSize } from '../db/models/albums';
import { pageFile } from './albumFiles';
import type { DrawnPage, Pdf } from './openPdf';

const JPEG_QUALITY = 85;

async function saveImage(path: string, page: DrawnPage): Promise<PageSize> {
  const { width, height, pixels } = page;
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    // Optimised coding would double the time, to save 4% of the bytes.
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer();
  // A page appears whole or not at all, so one that exists need not be drawn again.
  await writeFile(`${path}.part`, jpeg, { flush: true, mode: 0o600 });
  await rename(`${path}.part`, path);
  return { width, height };
}

async function savedSize(path: string): Promise<PageSize> {
  const { width, height } = await sharp(path).metadata();
  return { width, height };
}

/** Writes the page's image into the folder, unless it is there, and returns its size. */
export async function writePage(
  pdf: Pdf,
  folder: string,
  page: number,
): Promise<PageSize> {
  const path = join(folder, pageFile(page));
  return existsSync(path)
    ? savedSize(path)
    : saveImage(path, await pdf.draw(page));
}
