import type { Columns } from '@pbm/shared/model/imports/columnMeanings';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { matchHeading } from './headings';
import { filledTexts, textOf, tooManyRows, TOP_ROWS, type Row } from './Sheet';

export interface Table {
  /** Whatever stands above the headings. */
  titles: string[];
  /** One for each column, and no two alike. */
  headings: string[];
  rows: Row[];
  /** The rows of other tables on the same sheet, which these headings do not describe. */
  strayRows: Row[];
}

const MOST_COLUMNS = 500;
const HEADING_LENGTH = 150;

/** The meanings that a row's cells name. Among equals, the wider row is the better one. */
function rateRow(row: Row, chosen: Columns): number {
  const texts = filledTexts(row).slice(0, MOST_COLUMNS);
  const meanings = texts.flatMap((text) =>
    Object.hasOwn(chosen, text) ? text : (matchHeading(text)?.meaning ?? []),
  );
  return new Set(meanings).size + Math.min(texts.length, 2) / 10;
}

const rateTop = (rows: Row[], chosen: Columns): number[] =>
  rows.slice(0, TOP_ROWS).map((row) => rateRow(row, chosen));

/** How much the best of these rows looks like a table's headings. At 1 or more, it names a meaning. */
export const rateRows = (rows: Row[], chosen: Columns = {}): number =>
  Math.max(0, ...rateTop(rows, chosen));

function nameColumns({ cells }: Row, count: number): string[] {
  const taken = new Set<string>();
  return Array.from({ length: count }, (_, index) => {
    const text =
      textOf(cells[index]).replace(/\s+/g, ' ').slice(0, HEADING_LENGTH) ||
      `Column ${index + 1}`;
    let heading = text;
    for (let n = 2; taken.has(heading); n++) heading = `${text} (${n})`;
    taken.add(heading);
    return heading;
  });
}

/** Further headings stand after a gap or a title, and have no amount or date among them. */
function startsTable(row: Row, place: number, rows: Row[]): boolean {
  const before = rows[place - 1];
  if (before?.number === row.number - 1 && filledTexts(before).length > 1)
    return false;
  const texts = filledTexts(row);
  return (
    !texts.some((text) => /^[\d\p{Sc}(-]|@/u.test(text)) &&
    rateRow(row, {}) >= Math.max(3, texts.length / 2)
  );
}

export function findTable(rows: Row[], chosen: Columns = {}): Table {
  const ratings = rateTop(rows, chosen);
  const at = ratings.indexOf(Math.max(...ratings));
  const top = rows[at] ?? { number: 0, cells: [] };
  const topTexts = filledTexts(top).join();
  const [firstHeading] = filledTexts(top);
  // A printed report repeats its headings on every page.
  const isTop = (row: Row): boolean =>
    row.cells.includes(firstHeading) && filledTexts(row).join() === topTexts;
  const [titles, body, strayRows]: [Row[], Row[], Row[]] = [[], [], []];
  let part = titles;
  rows.forEach((row, place) => {
    if (place === at || isTop(row)) part = body;
    else if (startsTable(row, place, rows)) part = strayRows;
    else part.push(row);
  });
  if (body.length > LIMITS.importRows) throw tooManyRows();
  return {
    titles: titles.flatMap(filledTexts),
    headings: nameColumns(top, Math.min(top.cells.length, MOST_COLUMNS)),
    rows: body,
    strayRows: strayRows.filter((row) => filledTexts(row).length > 1),
  };
}
