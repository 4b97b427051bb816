import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { CellReader } from './CellReader';
import type { BalanceEntry, InvoiceEntry, MoneyEntry, Person } from './entries';
import type { EntryRow } from './entryRows';
import { LeftOut } from '../Findings';
import { quoted } from './problems';
import { statusText } from './rowStatus';
import { readMethod, readPaymentFor, readRowType, readStatus } from './words';

const PLAIN_ENTRY = {
  invoiceNumber: '',
  undated: false,
  transfer: '',
  held: false,
  fromHeld: false,
  credited: null,
  counted: false,
  tax: 0,
  title: '',
};

function requireReceived(cells: CellReader, row: EntryRow): void {
  const text = statusText(cells, row);
  const status = readStatus(text);
  const isCancelled =
    status === 'failed' || status === 'void' || status === 'draft';
  // Among invoices, an open payment is one that was received and not yet applied.
  const isAwaited = status === 'unpaid' && !/^(open|approved)/i.test(text);
  if (isCancelled || isAwaited) {
    throw new LeftOut(
      `Its status is ${quoted(text)}, so no money was received.`,
    );
  }
}

/**
 * FreshBooks lists money that came ahead of its invoice as a credit, with the credit's number, and
 * again when that credit pays an invoice. Only the first of the two rows is money received.
 */
function invoiceNamedBy(cells: CellReader, row: EntryRow): string {
  const purpose = readPaymentFor(cells.text(row, 'paymentFor'));
  if (purpose === 'otherIncome')
    throw new LeftOut('It is income without an invoice.');
  if (purpose === 'credit') return '';
  const isFromCredit =
    /^invoice/i.test(cells.text(row, 'paymentFor')) &&
    readPaymentFor(cells.text(row, 'method')) === 'credit';
  if (isFromCredit)
    throw new LeftOut(
      'It was paid from the customer’s credit, which counts on the day that it came.',
    );
  return cells.identifier(row, 'invoiceNumber');
}

export const paymentAmount = (cells: CellReader, row: EntryRow): Milli | null =>
  cells.amount(row, 'paid') ??
  cells.amount(row, 'total') ??
  cells.amount(row, 'subtotal');

/**
 * A row of a list of payments, which may hold a tip and a refund as well.
 * `sign` is -1 for a file that writes money received below 0.
 */
export function readMoney(
  cells: CellReader,
  row: EntryRow,
  sign: 1 | -1,
): MoneyEntry[] {
  const invoiceNumber = invoiceNamedBy(cells, row);
  if (!row.person && !invoiceNumber) throw new LeftOut('It names no customer.');
  // Among invoices, these await being used, and their balance is what no invoice counts yet.
  const isAdvance =
    cells.has('balance') && /(over|pre)payment/i.test(cells.text(row, 'type'));
  if (!isAdvance || readStatus(statusText(cells, row)) === 'void')
    requireReceived(cells, row);

  const date = cells.strictDay(row, 'paidDate') ?? cells.strictDay(row, 'date');
  const amount = sign * (paymentAmount(cells, row) ?? 0);
  const stated = Math.abs(cells.amount(row, 'refunded') ?? 0);
  const entry = {
    row: row.number,
    ...PLAIN_ENTRY,
    person: row.person,
    invoiceNumber,
    date,
    undated: !date || (cells.flag(row, 'undated') ?? false),
    method: readMethod(cells.text(row, 'method')),
    reference: cells.line(row, 'reference') || cells.line(row, 'number'),
    // Only our own export says where money is held, and it names every invoice that was paid.
    held: cells.has('fromHeld') && !invoiceNumber,
    fromHeld: cells.flag(row, 'fromHeld') ?? false,
    credited: cells.flag(row, 'credited'),
    title: cells.line(row, 'title') || cells.line(row, 'item', Infinity),
  };
  const transfer = cells.text(row, 'transfer');

  const type = readRowType(cells.text(row, 'type'));
  let entries: MoneyEntry[];
  if (isAdvance) {
    const left = Math.abs(cells.amount(row, 'balance') ?? 0);
    if (left === 0)
      throw new LeftOut('The invoices that it paid count it already.');
    entries = [
      {
        ...entry,
        kind: 'payment',
        amount: left,
        invoiceNumber: '',
        held: true,
      },
    ];
  } else if (type === 'credit' || type === 'tip' || type === 'refund') {
    entries = [
      { ...entry, transfer, kind: type, amount: Math.abs(amount) || stated },
    ];
  } else if (amount < 0) {
    entries = [{ ...entry, kind: 'refund', amount: -amount }];
  } else {
    const tip = Math.abs(cells.amount(row, 'tip') ?? 0);
    const paid = tip > amount ? amount : amount - tip;
    const isRefunded = readStatus(statusText(cells, row)) === 'refunded';
    const together = {
      ...entry,
      transfer: transfer || (tip ? `row ${row.number}` : ''),
    };
    entries = [
      {
        kind: 'payment',
        amount: paid,
        ...together,
        tax: Math.abs(cells.amount(row, 'tax') ?? 0),
      },
      { kind: 'tip', amount: tip, ...together },
      { kind: 'refund', amount: stated || (isRefunded ? paid : 0), ...entry },
    ];
    // A list of open items shows how much of a payment its invoices' balances do not count yet.
    const open = -(cells.amount(row, 'balance') ?? 0);
    if (open > 0 && open < paid) {
      entries.splice(
        0,
        1,
        { ...together, kind: 'payment', amount: paid - open, counted: true },
        { ...together, kind: 'payment', amount: open, held: true },
      );
    }
    // What is left of a payment stands in each of its rows. The caller keeps one.
    const unapplied =
      paid > 0 && cells.amount(row, 'paid')
        ? cells.amount(row, 'unapplied')
        : 0;
    if (unapplied) {
      entries.push({
        ...together,
        kind: 'payment',
        amount: unapplied,
        invoiceNumber: '',
        held: true,
      });
    }
  }
  const filled = entries.filter((each) => each.amount > 0);
  if (filled.length === 0) throw new LeftOut('It has no amount.');
  return filled;
}

/** A credit note in a list of invoices: the part that balances already count, and the rest. */
export function creditNoteEntries(note: InvoiceEntry): MoneyEntry[] {
  if (note.stage !== 'sent')
    throw new LeftOut(`It is a ${note.stage} credit note.`);
  const entry = {
    ...PLAIN_ENTRY,
    kind: 'credit' as const,
    row: note.row,
    person: note.person,
    date: note.issueDate,
    method: 'other' as const,
    reference: note.number,
  };
  return [
    { ...entry, amount: note.paid, counted: true },
    { ...entry, amount: -note.total - note.paid },
  ].filter(({ amount }) => amount > 0);
}

export function readBalance(
  cells: CellReader,
  row: EntryRow,
  person: Person,
  asOf: Day,
): BalanceEntry[] {
  const total = cells.amount(row, 'total');
  const paid = Math.abs(cells.amount(row, 'paid') ?? 0);
  const amount = cells.has('openingBalance', 'balance')
    ? (cells.amount(row, 'balance') ?? cells.amount(row, 'openingBalance'))
    : total === null
      ? cells.amount(row, 'agedBalance')
      : total - paid;
  if (amount === null) return [];
  const date = cells.strictDay(row, 'date') ?? asOf;
  return [{ row: row.number, person, amount, paid, date }];
}
