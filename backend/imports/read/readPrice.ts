import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { CellReader, Reading } from './CellReader';
import type { InvoiceEntry, LineEntry } from './entries';
import type { EntryRow } from './entryRows';
import { LeftOut } from '../Findings';

/** The rows of one invoice: a single one, or one for each of its lines. */
export type InvoiceRows = [EntryRow, ...EntryRow[]];

export interface InvoiceList extends Reading {
  /** True where the amounts in an invoice's rows add up to it, false where each row repeats them. */
  rowsAddUp: boolean;
}

export const hasPrices = (cells: CellReader): boolean =>
  cells.has('lineTotal', 'lineSubtotal', 'unitPrice');

/** The first value that an invoice's rows have. */
export function firstOf<T>(
  rows: EntryRow[],
  read: (row: EntryRow) => T | null,
): T | null {
  for (const row of rows) {
    const value = read(row);
    if (value !== null && value !== '') return value;
  }
  return null;
}

function sumOf(
  cells: CellReader,
  rows: EntryRow[],
  meaning: Meaning,
): Milli | null {
  const amounts = rows.flatMap((row) => cells.amount(row, meaning) ?? []);
  return amounts.length > 0 ? sumBy(amounts, (each) => each) : null;
}

const discountShare = (cells: CellReader, row: EntryRow): number =>
  (cells.percent(row, 'discountRate') ?? 0) / 100;

function readLine(
  { cells, rowsAddUp }: InvoiceList,
  row: EntryRow,
): LineEntry[] {
  const description = [...new Set(cells.texts(row, 'item'))].join(': ');
  const qty = cells.number(row, 'quantity') ?? 1;
  const price = cells.number(row, 'unitPrice');
  const amount =
    cells.amount(row, 'lineSubtotal') ??
    cells.amount(row, 'lineTotal') ??
    (price === null
      ? null
      : cells.round(price * qty * (1 - discountShare(cells, row)))) ??
    (rowsAddUp
      ? (cells.amount(row, 'subtotal') ?? cells.amount(row, 'total'))
      : null);
  if (amount === null)
    return description ? [{ description, qty: 1, unitPrice: 0 }] : [];

  const unitPrice = cells.round(amount / 1000 / qty);
  const isCountable =
    Number.isInteger(qty) && qty > 0 && qty <= LIMITS.quantity;
  if (isCountable && unitPrice * qty === amount)
    return [{ description, qty, unitPrice }];
  // Our lines count whole units, so 2.5 hours become one line that says so.
  return [
    {
      description: `${description} (× ${qty})`.trim(),
      qty: 1,
      unitPrice: amount,
    },
  ];
}

export function readTaxRate(
  cells: CellReader,
  rows: EntryRow[],
): number | null {
  const rate = firstOf(rows, (row) => cells.percent(row, 'taxRate'));
  return rate === null ? null : Math.round(rate * 1000);
}

/** The sum of the line amounts, where the rows show that these have their tax and discount in them. */
function grossOfLines(
  cells: CellReader,
  rows: EntryRow[],
  tax: Milli,
): Milli | null {
  const sum = sumOf(cells, rows, 'lineTotal');
  if (sum === null || cells.has('lineSubtotal')) return sum;
  const priced = sumBy(rows, (row) =>
    cells.round(
      (cells.number(row, 'unitPrice') ?? 0) *
        (cells.number(row, 'quantity') ?? 1),
    ),
  );
  return tax !== 0 && priced + tax === sum ? sum : null;
}

/** Lines of one price look like a repeated total. Their quantities and prices tell which it is. */
export function areLinesAlike(list: InvoiceList, rows: InvoiceRows): boolean {
  const { cells } = list;
  if (rows.length === 1 || !cells.has('unitPrice') || cells.has('lineTotal'))
    return false;
  const discount = Math.abs(cells.amount(rows[0], 'discount') ?? 0);
  const priced =
    linesTotal(rows.flatMap((row) => readLine(list, row))) - discount;
  const missBy = (amount: Milli | null): Milli =>
    Math.abs((amount ?? 0) - priced);
  return (
    missBy(sumOf(cells, rows, 'total')) < missBy(cells.amount(rows[0], 'total'))
  );
}

/** An invoice's lines, tax and total, from whichever of them its rows have. */
export function readPrice(
  list: InvoiceList,
  rows: InvoiceRows,
): Pick<InvoiceEntry, 'lines' | 'total' | 'tax' | 'taxRate'> {
  const { cells, rowsAddUp } = list;
  const amount = (meaning: Meaning): Milli | null =>
    rowsAddUp
      ? sumOf(cells, rows, meaning)
      : firstOf(rows, (row) => cells.amount(row, meaning));
  const lines = rows.flatMap((row) => readLine(list, row));
  const taxRate = readTaxRate(cells, rows);
  const [stated, subtotal] = [amount('total'), amount('subtotal')];
  const ofLines =
    hasPrices(cells) && lines.length > 0 ? linesTotal(lines) : null;
  // A line's own percentage is in its amount already.
  const discount =
    Math.abs(amount('discount') ?? 0) ||
    (hasPrices(cells)
      ? 0
      : cells.round(((subtotal ?? 0) / 1000) * discountShare(cells, rows[0])));
  // Without a total to repeat, a row's tax is its own line's.
  const isTaxOfLines = stated === null && subtotal === null;
  let tax =
    (isTaxOfLines ? sumOf(cells, rows, 'tax') : amount('tax')) ??
    sumOf(cells, rows, 'lineTax');

  if (stated !== null) {
    const added = stated - (subtotal ?? stated) + discount;
    if (
      tax === null &&
      taxRate === null &&
      subtotal !== null &&
      added > 0 &&
      !cells.has('tax', 'lineTax')
    ) {
      list.findings.notice(
        rows[0].number,
        'no column gives the tax, so it is taken to be the total less the subtotal.',
      );
      tax = added;
    }
    tax ??= taxRate
      ? cells.round(((stated / 1000) * taxRate) / (100_000 + taxRate))
      : 0;
    return { lines, total: stated, tax, taxRate };
  }
  const gross = subtotal === null ? grossOfLines(cells, rows, tax ?? 0) : null;
  if (gross !== null) return { lines, total: gross, tax: tax ?? 0, taxRate };
  const net = subtotal ?? ofLines;
  if (net !== null) {
    const taxed = net - discount;
    tax ??= cells.round(((taxed / 1000) * (taxRate ?? 0)) / 100_000);
    return { lines, total: taxed + tax, tax, taxRate };
  }
  const owed = amount('balance') ?? amount('agedBalance');
  if (owed === null || cells.has('total', 'subtotal'))
    throw new LeftOut('It has no amount.');
  return { lines, total: owed + (amount('paid') ?? 0), tax: tax ?? 0, taxRate };
}
