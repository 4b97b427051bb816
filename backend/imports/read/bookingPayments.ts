import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { Findings, LeftOut } from '../Findings';
import { unbookedAs } from './bookingStatus';
import type { CellReader, Reading } from './CellReader';
import type { ListedAmount } from './entries';
import type { EntryRow } from './entryRows';
import { readNumber } from './numbers';
import { quoted } from './problems';
import { readStatus } from './words';

const DEPOSIT_AWAITED =
  /^(awaiting|no) (deposit|retainer|booking fee)|^(deposit|retainer|booking fee) (due|unpaid|not)|^(un|not )paid/i;

/** 0 where it is still open, as "TBC" says. */
export const priceIn = (cells: CellReader, row: EntryRow): Milli =>
  cells.identifier(row, 'total') ? (cells.amount(row, 'total') ?? 0) : 0;

export function depositOf({ cells }: Reading, row: EntryRow): Milli {
  const text = cells.identifier(row, 'deposit');
  if (!text) return 0;
  return text.endsWith('%')
    ? cells.round(
        (priceIn(cells, row) * (cells.percent(row, 'deposit') ?? 0)) / 100_000,
      )
    : Math.abs(cells.amount(row, 'deposit') ?? 0);
}

/** What a row's Paid columns say came of the `agreed` amount: a yes, a date or an amount. */
function markedPaid(
  { cells }: Reading,
  row: EntryRow,
  meaning: 'depositPaid' | 'instalmentPaid' | 'balancePaid',
  agreed: Milli,
): ListedAmount | null {
  let paid: ListedAmount | null = null;
  let written = 0;
  for (const single of cells.oneAtATime(row, meaning)) {
    const text = cells.text(single, meaning);
    const status = text === '1' ? 'paid' : readStatus(text);
    if (status === 'unpaid') return null;
    if (!status && !/[\p{L}\d]/u.test(cells.identifier(single, meaning)))
      continue;
    const amount =
      !status && readNumber(text) ? cells.amount(single, meaning) : null;
    if (amount === 0) return null;
    // A spreadsheet may save a date as its count of days, which is more than the job's price.
    const isAmount =
      amount !== null && amount <= (priceIn(cells, row) || amount);
    const day = isAmount ? null : cells.day(single, meaning);
    if (!day && amount === null && status !== 'paid')
      throw new LeftOut(
        `${cells.heading(meaning)} ${quoted(text)} is not a yes, a date or an amount.`,
      );
    paid ??= { amount: agreed, day: null };
    if (day) paid.day = day;
    else if (amount) paid.amount = written += amount;
  }
  return paid;
}

/** The payments between deposit and balance that came. Each has its Paid columns to its right. */
function instalmentsPaid(reading: Reading, row: EntryRow): ListedAmount[] {
  const { cells } = reading;
  const starts = cells.placesOf('instalment');
  const places = [...starts, ...cells.placesOf('instalmentPaid')];
  return starts.flatMap((start, nth) => {
    const end = starts[nth + 1] ?? Infinity;
    const own = {
      ...row,
      cells: row.cells.map((cell, at) =>
        places.includes(at) && (at < start || at >= end) ? '' : cell,
      ),
    };
    const agreed = cells.identifier(own, 'instalment')
      ? cells.amount(own, 'instalment')
      : 0;
    return markedPaid(reading, own, 'instalmentPaid', agreed ?? 0) ?? [];
  });
}

/** Nothing is owed for a job that is not booked, so its balance of 0 does not say that it was paid. */
function balanceIn(cells: CellReader, row: EntryRow): Milli | null {
  const balance = priceIn(cells, row) > 0 ? cells.amount(row, 'balance') : null;
  return balance === 0 && unbookedAs(cells, row) ? null : balance;
}

/** True where the Balance column is what is left, and not just the price less the deposit. */
export function isBalanceLeft(reading: Reading, rows: EntryRow[]): boolean {
  const { cells } = reading;
  return new Findings()
    .readEach(cells.has('balance') ? rows : [], (row) => {
      const price = priceIn(cells, row);
      const balance = balanceIn(cells, row);
      if (balance === null) return [];
      const deposit =
        depositOf(reading, row) ||
        markedPaid(reading, row, 'depositPaid', 0)?.amount;
      const between = price - balance - (deposit ?? 0);
      return [between !== 0 && between !== cells.amount(row, 'instalment')];
    })
    .includes(true);
}

/** What has been paid, or null for the rest where the row's amounts and marks do not tell. */
export function statedPayments(
  sheet: Reading & { balanceIsLeft: boolean },
  row: EntryRow,
  price: Milli,
): [early: ListedAmount[], rest: ListedAmount | null] {
  const { cells } = sheet;
  const agreed = depositOf(sheet, row);
  const isAwaited = DEPOSIT_AWAITED.test(cells.text(row, 'status'));
  const deposit = cells.has('depositPaid')
    ? markedPaid(sheet, row, 'depositPaid', agreed)
    : { amount: isAwaited ? 0 : agreed, day: null };
  const early = [deposit ?? [], instalmentsPaid(sheet, row)].flat();
  const first = sumBy(early, ({ amount }) => amount);
  if (readStatus(cells.text(row, 'balance')) === 'paid')
    return [early, { amount: price - first, day: null }];
  const rest = markedPaid(sheet, row, 'balancePaid', price - first);
  const left = sheet.balanceIsLeft ? balanceIn(cells, row) : null;
  if (left !== null && left > price)
    throw new LeftOut(`${cells.heading('balance')} is more than its price.`);
  const isSettled = rest !== null && first + rest.amount >= price;
  const paid = left === null ? cells.amount(row, 'paid') : price - left;
  if (paid === null || isSettled) return [early, rest];
  if ((rest || early.length > 1) && first + (rest?.amount ?? 0) > paid)
    throw new LeftOut(
      'What is paid and what is left do not add up to its price.',
    );
  return [
    early.map((each) => ({ ...each, amount: Math.min(each.amount, paid) })),
    {
      amount: paid - first,
      day: (first ? rest : (rest ?? deposit))?.day ?? null,
    },
  ];
}
