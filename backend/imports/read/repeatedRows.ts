import type { Findings } from '../Findings';
import { quoted } from './problems';
import { filledTexts, textOf, type Row } from './Sheet';

/** Each row that is the same in every cell as an earlier one, with that one. */
export function repeatsAmong<R extends Row>(rows: R[]): Map<R, R> {
  const firsts = new Map<string, R>();
  const repeats = new Map<R, R>();
  for (const row of rows) {
    const text = JSON.stringify(row.cells.map(textOf));
    const first = firsts.get(text);
    if (first) repeats.set(row, first);
    else firsts.set(text, row);
  }
  return repeats;
}

/** Asks whether a repeated row is meant. One that is not is left out. */
export function countsAgain(findings: Findings, row: Row, first: Row): boolean {
  const answer = findings.ask({
    id: `repeat:${row.number}`,
    rows: [row.number],
    lines: [
      'Does a repeated row count twice?',
      `Rows ${first.number} and ${row.number} are both ${quoted(filledTexts(row).join(', '))}.`,
    ],
    options: [
      ['once', 'Count it once'],
      ['twice', 'Count both'],
    ],
  });
  if (answer === 'once')
    findings.skip([row.number], `It repeats row ${first.number}.`);
  return answer === 'twice';
}

export function withoutRepeats<R extends Row>(
  findings: Findings,
  rows: R[],
): R[] {
  const repeats = repeatsAmong(rows);
  return findings.readEach(rows, (row) => {
    const first = repeats.get(row);
    return !first || countsAgain(findings, row, first) ? [row] : [];
  });
}
