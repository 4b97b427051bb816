import { PAGE_MARGIN } from '@pbm/shared/views/papers/pageSetup';
import loadWasm, { render } from 'takumi-pdf/no-init';
import { fontsFor, MissingFont, type FontList } from './fontsFor';
import type { PdfJob, PdfResult } from './PdfJob';
import { noFontFor, NOT_DOWNLOADED } from './pdfMessages';

declare const WASM_URL: string;
declare const FONT_LIST: FontList;

const isLoaded = loadWasm({ module_or_path: WASM_URL }).then(
  () => true,
  () => false,
);

const pixels = (points: number): number => (points * 96) / 72;

async function draw({ title, html, footer, page }: PdfJob): Promise<PdfResult> {
  if (!(await isLoaded)) return { fault: NOT_DOWNLOADED };
  // Pasted text can hold control characters, which no font has.
  const bytes = await render(html.replace(/\p{Cc}/gu, ' '), {
    fonts: await fontsFor(html + footer, FONT_LIST),
    size: { width: pixels(page.width), height: pixels(page.height) },
    margin: pixels(PAGE_MARGIN),
    footer,
    lang: 'en',
    metadata: { title },
  });
  return { bytes: new Uint8Array(bytes) };
}

function explain(error: unknown): PdfResult {
  if (error instanceof MissingFont) return { refusal: error.message };
  // A slice can lack a character of its ranges. The library then names it, as in `é (U+00E9)`.
  const uncovered = String(error).match(/\S(?= \(U\+)/gu);
  return uncovered
    ? { refusal: noFontFor(uncovered) }
    : { fault: String(error) };
}

addEventListener('message', ({ data }: MessageEvent<PdfJob>) => {
  void draw(data)
    .catch(explain)
    .then((result) => postMessage(result));
});
