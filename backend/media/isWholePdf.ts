import { readSync } from 'node:fs';

const TAIL_BYTES = 64 * 1024;

/**
 * Whether the file ends as a PDF does. PDFium repairs a cut-off file without
 * a word, and the client would then get blank pages.
 */
export function isWholePdf(descriptor: number, size: number): boolean {
  const tail = Buffer.alloc(Math.min(size, TAIL_BYTES));
  readSync(descriptor, tail, 0, tail.length, size - tail.length);
  const end = tail.lastIndexOf('%%EOF');
  // A file made for fast web view has an end marker near its start too.
  return end >= 0 && !/\d\s+obj\b/.test(tail.toString('latin1', end));
}
