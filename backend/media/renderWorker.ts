// The entry point of a `Renderer`'s process.
import { constants, getPriority, setPriority } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@pbm/shared/helpers/limits';
import sharp from 'sharp';
import { PDF_FILE } from './albumFiles';
import { loadPdfium } from './loadPdfium';
import { openPdf, type Pdf } from './openPdf';
import type { PageReply, PageRequest } from './Renderer';
import { UnusablePdf } from './UnusablePdf';
import { writePage } from './writePage';

// Requests come first, and an orphan stops.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.on('disconnect', () => process.exit());
sharp.cache(false);
// The other cores have workers of their own.
sharp.concurrency(1);

const pdfium = loadPdfium();
let pdf: Pdf | undefined;

async function answer({ folder, page }: PageRequest): Promise<PageReply> {
  pdf ??= openPdf(await pdfium, join(folder, PDF_FILE));
  if (pdf.pageCount < 1) throw new UnusablePdf();
  if (pdf.pageCount > LIMITS.pdfPages) {
    throw new UnusablePdf(
      `This PDF has ${pdf.pageCount} pages. The limit is ${LIMITS.pdfPages}.`,
    );
  }
  if (page > pdf.pageCount) return { type: 'past the end' };
  const size = await writePage(pdf, folder, page);
  // PDFium's memory never shrinks, so a look after each page finds the peak.
  // The system's own figure would include the parent's size at the fork.
  return { type: 'page', size, memoryBytes: process.memoryUsage.rss() };
}

process.on('message', (request: PageRequest) => {
  void answer(request)
    .catch((error: unknown): PageReply => {
      if (!(error instanceof UnusablePdf)) throw error;
      return { type: 'unusable', message: error.message };
    })
    .then((reply) => process.send?.(reply));
});
