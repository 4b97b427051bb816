import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { AMOUNT_CEILING } from '@pbm/shared/helpers/money/amount';
import type { InvoiceEntry } from './entries';
import { numberOf } from './entryRows';
import { LeftOut } from '../Findings';
import {
  areLinesAlike,
  firstOf,
  readPrice,
  type InvoiceList,
  type InvoiceRows,
} from './readPrice';
import { readSettlement, statesWhatIsPaid } from './readSettlement';
import { readMethod } from './words';

function readDates(
  { cells, findings }: InvoiceList,
  rows: InvoiceRows,
): { issueDate: Day; dueDate: Day | null; paidOn: Day | null } {
  const daysOf = (meaning: Meaning): Day[] =>
    rows.flatMap((row) => cells.day(row, meaning) ?? []).sort(compareText);
  const lastDay = (meaning: Meaning): Day | null =>
    daysOf(meaning).at(-1) ?? null;
  const due = lastDay('dueDate');
  const paidOn = lastDay('paidDate');
  const issueDate =
    firstOf(rows, (row) => cells.strictDay(row, 'date')) ??
    [...daysOf('dueDate'), ...daysOf('paidDate')].sort(compareText)[0];
  if (!issueDate) throw new LeftOut('It has no date.');
  const [row] = rows;
  if (!due && cells.text(row, 'dueDate')) {
    findings.notice(
      row.number,
      'the due date is not a date, so the invoice is due on the day of issue.',
    );
  }
  if (!paidOn && cells.text(row, 'paidDate')) {
    findings.notice(
      row.number,
      'the date paid is not a date, so the money counts as having none.',
    );
  }
  return { issueDate, dueDate: due, paidOn };
}

/** An invoice with what was paid on it. A credit note comes out with a total below 0. */
export function readInvoice(
  file: InvoiceList,
  rows: InvoiceRows,
): InvoiceEntry {
  const list = {
    ...file,
    rowsAddUp: file.rowsAddUp || areLinesAlike(file, rows),
  };
  const { cells } = list;
  const [row] = rows;
  const person = firstOf(rows, (each) => each.person);
  if (!person) throw new LeftOut('It names no customer.');
  const price = readPrice(list, rows);
  if (Math.abs(price.total) >= AMOUNT_CEILING)
    throw new LeftOut('Its total is too large.');
  return {
    row: row.number,
    person,
    number: numberOf(cells, row),
    title: cells.line(row, 'title'),
    notes: cells.text(row, 'printedNotes'),
    broughtForward: cells.flag(row, 'broughtForward') ?? false,
    method: readMethod(cells.text(row, 'method')),
    isPaidStated: statesWhatIsPaid(cells),
    ...price,
    ...readDates(list, rows),
    ...readSettlement(list, rows, price.total),
  };
}
