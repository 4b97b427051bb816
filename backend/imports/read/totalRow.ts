import { sumBy } from '@pbm/shared/helpers/money/amount';
import { Findings } from '../Findings';
import type { Reading } from './CellReader';
import { quoted } from './problems';
import type { Row } from './Sheet';

const SUMMED = ['total', 'balance', 'openingBalance', 'paid'] as const;

/** Whether the rows add up to the file's own total. Null where it has none. */
export function compareWithTotalRow(
  { cells, findings }: Reading,
  rows: Row[],
  totalRow: Row | undefined,
): boolean | null {
  const meaning =
    totalRow && SUMMED.find((each) => /\d/.test(cells.text(totalRow, each)));
  if (!meaning) return null;
  const amountsIn = (some: Row[]): number[] =>
    new Findings().readEach(some, (row) => [cells.amount(row, meaning) ?? 0]);
  const [stated] = amountsIn([totalRow]);
  if (stated === undefined) return null;
  const sum = sumBy(amountsIn(rows), (amount) => amount);
  if (sum !== stated) {
    findings.notice(
      totalRow.number,
      `the file’s total under ${quoted(cells.heading(meaning))} is ${stated / 1000}, but the rows that were read come to ${sum / 1000}.`,
    );
  }
  return sum === stated;
}
