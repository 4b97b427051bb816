import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { foldText } from '@pbm/shared/helpers/foldText';
import type { CellReader } from './CellReader';
import { numberOf, type EntryRow } from './entryRows';
import { hasPrices, type InvoiceRows } from './readPrice';

export interface GroupedRows {
  invoices: InvoiceRows[];
  /** Rows with the number of an earlier row, whose lines they cannot be. */
  repeats: { row: EntryRow; first: EntryRow }[];
  rowsAddUp: boolean;
}

const agree = (a: string, b: string): boolean =>
  !a || !b || foldText(a) === foldText(b);

/** Puts the rows of each invoice together, and tells what their amounts mean. */
export function groupInvoiceRows(
  cells: CellReader,
  rows: EntryRow[],
): GroupedRows {
  const hasPricedLines = hasPrices(cells);
  const invoices: InvoiceRows[] = [];
  const repeats: GroupedRows['repeats'] = [];
  const byNumber = new Map<string, InvoiceRows>();
  const differ = (a: EntryRow, b: EntryRow, meaning: Meaning): boolean =>
    !agree(cells.text(a, meaning), cells.text(b, meaning));

  let previous: InvoiceRows | undefined;
  for (const row of rows) {
    const number = numberOf(cells, row).toLowerCase();
    const carriesOn =
      !number &&
      !row.person &&
      !cells.text(row, 'date') &&
      cells.text(row, 'item');
    const group = carriesOn ? previous : byNumber.get(number);
    if (!group) {
      invoices.push((previous = [row]));
      if (number) byNumber.set(number, previous);
      continue;
    }
    const [first] = (previous = group);
    const isLine =
      (hasPricedLines || cells.has('item')) &&
      agree(row.person?.name ?? '', first.person?.name ?? '') &&
      !differ(row, first, 'date');
    if (isLine) group.push(row);
    else repeats.push({ row, first });
  }

  // What changes within an invoice is not the invoice's, so its rows are lines or instalments.
  const several = invoices.filter((group) => group.length > 1);
  const amountOf = cells.has('total') ? 'total' : 'subtotal';
  const rowsAddUp = several.some((group) =>
    group.some(
      (row) =>
        differ(row, group[0], amountOf) ||
        (!hasPricedLines && differ(row, group[0], 'dueDate')),
    ),
  );

  // Equal amounts with nothing to check them against may be a total or two lines alike.
  const isInDoubt = (row: EntryRow): boolean =>
    !hasPricedLines && !rowsAddUp && cells.text(row, amountOf) !== '';
  for (const group of several) {
    const [first] = group;
    for (const row of group.splice(1)) {
      if (isInDoubt(row)) repeats.push({ row, first });
      else group.push(row);
    }
  }
  return { invoices, repeats, rowsAddUp };
}
