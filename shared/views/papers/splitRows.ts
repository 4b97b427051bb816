import { sumBy } from '../../helpers/money/amount';
import type { PaperRow, PaperTable } from './PaperContent';

// Cautious estimates, in points, for the smaller of A4 and Letter as WebKit scales them.
const PAGE = { width: 470, height: 610 };
const LINE = 14;
const PADDING = 13;
const CHARACTER = 5.5;
const MIN_COLUMN_CHARACTERS = 9;
const LETTERHEAD = { height: 190, textWidth: 220 };

// From U+1100 on, most characters are twice as wide.
const widthOf = (text: string): number =>
  text.replace(/[\u1100-\uffff]/g, '..').length * CHARACTER;

const heightOf = (texts: readonly string[], width: number): number =>
  sumBy(
    texts.filter(Boolean).flatMap((text) => text.split('\n')),
    (line) => Math.max(1, Math.ceil(widthOf(line) / width)) * LINE,
  );

/**
 * A table's rows by page, given the texts above it. WebKit, which
 * prints on iOS, does not repeat a table's headings, so there the pages are broken for it.
 */
export function splitRows(
  above: readonly string[],
  { columns, rows }: PaperTable,
): PaperRow[][] {
  const textColumn = columns.findIndex(({ style }) => style === 'text');
  const widths = columns.map((_, index) =>
    rows.reduce(
      (widest, { cells }) => Math.max(widest, widthOf(cells[index] ?? '')),
      MIN_COLUMN_CHARACTERS * CHARACTER,
    ),
  );
  widths.splice(textColumn, 1);
  const textWidth = Math.max(
    LINE,
    PAGE.width - sumBy(widths, (width) => width + PADDING),
  );

  let page: PaperRow[] = [];
  const pages = [page];
  let used = LETTERHEAD.height + heightOf(above, LETTERHEAD.textWidth);
  for (const row of rows) {
    const { cells, detail = '' } = row;
    const height =
      PADDING + heightOf([cells[textColumn] ?? '', detail], textWidth);
    if (page.length > 0 && used + height > PAGE.height) {
      page = [];
      pages.push(page);
      used = 0;
    }
    page.push(row);
    used += height;
  }
  return pages;
}
