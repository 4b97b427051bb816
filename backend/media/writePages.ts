import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@pbm/shared/limits';
import sharp from 'sharp';
import type { PageSize } from '../db/models/albums';
import { PDF_FILE, pageFile } from './albumFiles';
import { openPdf, type DrawnPage } from './openPdf';
import type { PageShare } from './runWorker';
import { UnusablePdf } from './UnusablePdf';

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

/** Writes an image of each of these pages beside the PDF, and yields its size. */
export async function* writePages({
  folder,
  firstPage,
  step,
}: PageShare): AsyncGenerator<PageSize> {
  const pdf = await openPdf(join(folder, PDF_FILE));
  if (pdf.pageCount < 1) throw new UnusablePdf();
  if (pdf.pageCount > LIMITS.pdfPages) {
    throw new UnusablePdf(
      `This PDF has ${pdf.pageCount} pages. The limit is ${LIMITS.pdfPages}.`,
    );
  }
  for (let page = firstPage; page <= pdf.pageCount; page += step) {
    const path = join(folder, pageFile(page));
    yield existsSync(path)
      ? savedSize(path)
      : saveImage(path, await pdf.draw(page));
  }
}
