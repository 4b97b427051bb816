import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { CellReader, Reading } from './CellReader';
import type { FileContents, InvoiceEntry, MoneyEntry } from './entries';
import { numberOf, type EntryRow } from './entryRows';
import { groupInvoiceRows } from './groupInvoiceRows';
import { LeftOut } from '../Findings';
import { quoted } from './problems';
import { readInvoice } from './readInvoice';
import { creditNoteEntries, paymentAmount, readMoney } from './readMoney';
import type { InvoiceList, InvoiceRows } from './readPrice';
import { countsAgain, repeatsAmong, withoutRepeats } from './repeatedRows';
import { readRowType, type RowType } from './words';

type Billing = Pick<FileContents, 'invoices' | 'money'>;

const typeOf = (cells: CellReader, row: EntryRow): RowType | undefined =>
  readRowType(cells.text(row, 'type'));

export function readPayments(
  { cells, findings }: Reading,
  rows: EntryRow[],
): MoneyEntry[] {
  const readable = findings.readEach(rows, (row) => [
    { row, amount: paymentAmount(cells, row) ?? 0 },
  ]);
  // A report of what customers owe writes every payment below 0.
  const payments = readable.filter(
    ({ row }) => (typeOf(cells, row) ?? 'payment') === 'payment',
  );
  const isReversed =
    payments.every(({ amount }) => amount <= 0) &&
    (cells.has('accountType') ||
      payments.some(({ row }) => typeOf(cells, row)));
  const entries = findings.readEach(
    readable.map(({ row }) => row),
    (row) => readMoney(cells, row, isReversed ? -1 : 1),
  );
  for (const { number } of repeatsAmong(rows).keys())
    findings.notice(
      number,
      'an earlier row is the same in every cell, and both count.',
    );
  if (!cells.has('unapplied')) return entries;
  const seen = new Set<string>();
  return entries.filter(
    ({ held, transfer }) =>
      !held || !transfer || (!seen.has(transfer) && seen.add(transfer)),
  );
}

/** A repeated row is asked about only where it changes what the invoice comes to. */
function readWithRepeats(list: InvoiceList, rows: InvoiceRows): InvoiceEntry {
  const whole = readInvoice(list, rows);
  const repeats = repeatsAmong(rows.length > 1 ? rows : []);
  const readWith = (
    counts: (row: EntryRow, first: EntryRow) => boolean,
  ): InvoiceEntry => {
    const [head, ...rest] = rows;
    const isKept = (row: EntryRow, first = repeats.get(row)): boolean =>
      !first || counts(row, first);
    return readInvoice(list, [head, ...rest.filter((row) => isKept(row))]);
  };
  return repeats.size === 0 || readWith(() => false).total === whole.total
    ? whole
    : readWith((row, first) => countsAgain(list.findings, row, first));
}

function readInvoices(reading: Reading, rows: EntryRow[]): Billing {
  const { cells, findings } = reading;
  const {
    invoices: groups,
    repeats,
    rowsAddUp,
  } = groupInvoiceRows(cells, rows);
  for (const { row, first } of repeats) {
    findings.skip(
      [row.number],
      `Row ${first.number} has the number ${quoted(numberOf(cells, first))} too. If these are lines of one invoice, mark their amount as “Line amount”.`,
    );
  }
  const unnumbered = groups.flatMap(([row]) =>
    numberOf(cells, row) ? [] : row,
  );
  const counted = new Set(withoutRepeats(findings, unnumbered));
  const billing: Billing = { invoices: [], money: [] };
  for (const group of groups) {
    if (!counted.has(group[0]) && !numberOf(cells, group[0])) continue;
    findings.attempt(
      group.map(({ number }) => number),
      () => {
        const entry = readWithRepeats({ cells, findings, rowsAddUp }, group);
        if (entry.total < 0) billing.money.push(...creditNoteEntries(entry));
        else billing.invoices.push(entry);
        return [];
      },
    );
  }
  return billing;
}

/** In double entry, the rows on the receivable account are the invoices and their payments. */
function readAccounts(reading: Reading, rows: EntryRow[]): Billing {
  const { cells, findings } = reading;
  const isReceivable = (row: EntryRow): boolean =>
    /receivable/i.test(cells.text(row, 'accountType'));
  const taxes = new Map<string, Milli>();
  const billed: EntryRow[] = [];
  const received: EntryRow[] = [];
  findings.readEach(rows, (row) => {
    const number = numberOf(cells, row);
    if (isReceivable(row)) {
      ((cells.amount(row, 'total') ?? 0) < 0 ? received : billed).push(row);
    } else if (/income/i.test(cells.text(row, 'accountType'))) {
      if (!number && row.person)
        throw new LeftOut('It is income without an invoice.');
      taxes.set(
        number,
        (taxes.get(number) ?? 0) + (cells.amount(row, 'tax') ?? 0),
      );
    }
    return [];
  });
  const withTax = (entry: InvoiceEntry): InvoiceEntry =>
    entry.number
      ? { ...entry, tax: taxes.get(entry.number) ?? entry.tax }
      : entry;
  return {
    invoices: readInvoices(reading, billed).invoices.map(withTax),
    money: readPayments(reading, received),
  };
}

/** A list of invoices, which may have their payments and credit notes among them. */
export function readBilling(reading: Reading, rows: EntryRow[]): Billing {
  const { cells, findings } = reading;
  if (rows.some((row) => /receivable/i.test(cells.text(row, 'accountType')))) {
    return readAccounts(reading, rows);
  }
  const isTyped = rows.some((row) => typeOf(cells, row) === 'invoice');
  const billed: EntryRow[] = [];
  const received: EntryRow[] = [];
  for (const row of rows) {
    const [text, type] = [cells.text(row, 'type'), typeOf(cells, row)];
    if (type === 'payment' || type === 'refund' || type === 'tip')
      received.push(row);
    else if (type || !text || !isTyped) billed.push(row);
    else findings.skip([row.number], notBilling(text));
  }
  const { invoices, money } = readInvoices(reading, billed);
  return { invoices, money: money.concat(readPayments(reading, received)) };
}

export const notBilling = (type: string): string =>
  `${quoted(type)} is not an invoice or a customer’s payment.`;
