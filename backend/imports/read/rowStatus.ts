import { foldText } from '@pbm/shared/helpers/foldText';
import type { Findings } from '../Findings';
import { fingerprint } from '../ImportMemory';
import type { CellReader } from './CellReader';
import { quoted } from './problems';
import type { Row } from './Sheet';
import { readStatus, type Status } from './words';

const OVERRULING: readonly (Status | undefined)[] = [
  'void',
  'draft',
  'failed',
  'writtenOff',
  'refunded',
];

/** The words that say how a row stands, from whichever of its columns says most. */
export function statusText(cells: CellReader, row: Row): string {
  const text = cells.text(row, 'status');
  const second = cells.text(row, 'secondStatus');
  if (OVERRULING.includes(readStatus(second))) return second;
  if (text) return text;
  if (readStatus(second) === 'paid') return second;
  const paidDate = cells.text(row, 'paidDate');
  if (!paidDate || !cells.day(row, 'paidDate'))
    return readStatus(paidDate) === 'paid' ? paidDate : '';
  // A day under "Balance paid" says that nothing is left. One under "Last payment" does not.
  return /balance|final|full/i.test(cells.heading('paidDate')) ? 'Paid' : '';
}

/** Whether the deposit came, or null where the file does not say. */
export function isDepositPaid(cells: CellReader, row: Row): boolean | null {
  if (!cells.has('depositPaid')) return null;
  return (
    readStatus(cells.text(row, 'depositPaid')) === 'paid' ||
    cells.day(row, 'depositPaid') !== null
  );
}

/** Asks once for each word that is no known status. */
export const askStatus = <Answer extends string>(
  findings: Findings,
  row: Row,
  word: string,
  options: [Answer, string][],
): Answer =>
  findings.ask({
    id: `status:${fingerprint(foldText(word))}`,
    rows: [row.number],
    lines: ['What does this status mean?', `In the file: ${quoted(word)}`],
    options,
  });
