import { foldText } from '@pbm/shared/helpers/foldText';
import type { CellReader } from './CellReader';
import type { Job } from './entries';
import { filledTexts, textOf, type Row } from './Sheet';

// QuickBooks keeps a customer's jobs as sub-customers. Its lists write "Customer:Job", with no space
// at the colon, and it allows no colon within a name. Its reports put the jobs between a customer's
// heading and their total.

const QUICKBOOKS_HEADING =
  /^(?:num|customer:job|customer full name|phone numbers|open balance|91 and over|> ?90)$/i;
const FULL_NAME = /^([^:]*[^:\s]):([^:\s].*)$/;
const TOTAL_OF = /^total (for )?(.+?)(?: with sub-?customers)?$/;

/** The customer within whose group each row of a report stands. */
function parentsIn(
  rows: Row[],
  labelOf: (row: Row) => string,
): Map<Row, string> {
  const parents = new Map<Row, string>();
  const starts = new Map<string, number>();
  const groups: [start: number, end: number][] = [];
  rows.forEach((row, place) => {
    const label = foldText(labelOf(row));
    const [, says, name = ''] = TOTAL_OF.exec(label) ?? [];
    const start = starts.get(name) ?? -1;
    const heading = rows[start];
    // "Total Fitness" may be a name, so without "for" it only closes a heading that stands alone.
    if (heading && (says || filledTexts(heading).length === 1))
      groups.push([start, place]);
    else if (label) starts.set(label, place);
  });
  // A job may have jobs of its own. The outermost group ends last, and is the customer's.
  let limit = rows.length;
  for (const [start, end] of groups.reverse()) {
    if (end > limit) continue;
    const [heading, ...members] = rows.slice((limit = start), end);
    for (const row of members) if (heading) parents.set(row, labelOf(heading));
  }
  return parents;
}

/** Tells whether the name that a row is listed under is a job, and whose. */
export function jobReader(
  cells: CellReader,
  rows: Row[],
): (row: Row, name: string) => Job | null {
  const isSure = cells.headings.some((each) => QUICKBOOKS_HEADING.test(each));
  const parents = parentsIn(isSure ? rows : [], (row) =>
    cells.has('customer')
      ? cells.line(row, 'customer', Infinity)
      : textOf(row.cells[0]),
  );
  return (row, name) => {
    const [, parent = parents.get(row), title = name] =
      FULL_NAME.exec(name) ?? [];
    return parent && parent !== name ? { parent, title, isSure } : null;
  };
}
