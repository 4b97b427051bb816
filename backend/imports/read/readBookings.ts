import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { Findings, LeftOut } from '../Findings';
import type { CellReader, Reading } from './CellReader';
import { readTime } from './dates';
import type { BookingEntry, ListedAmount } from './entries';
import type { EntryRow } from './entryRows';
import { readNumber } from './numbers';
import { quoted } from './problems';
import { readTaxRate } from './readPrice';
import { withoutRepeats } from './repeatedRows';
import { askStatus } from './rowStatus';
import { filledTexts } from './Sheet';
import { readJobStatus, readMethod, readStatus } from './words';

interface Bookings extends Reading {
  today: Day;
  /** True where the Balance column is what is left, and not just the price less the deposit. */
  balanceIsLeft: boolean;
  saysIfPaid: boolean;
}

// "2-10pm" does not say in which half of the day it starts.
const OPEN_START =
  /^([1-9]|1[0-2])([:.]\d\d)?\s*(-|–|to|till|until)[\s\d:.]+[ap]\.?m/i;
const DEPOSIT_AWAITED =
  /^(awaiting|no) (deposit|retainer|booking fee)|^(deposit|retainer|booking fee) (due|unpaid|not)|^(un|not )paid/i;

/** 0 where it is still open, as "TBC" says. */
const priceIn = (cells: CellReader, row: EntryRow): Milli =>
  cells.identifier(row, 'total') ? (cells.amount(row, 'total') ?? 0) : 0;

function depositOf({ cells }: Reading, row: EntryRow): Milli {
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

const statusWords = (cells: CellReader, row: EntryRow): string[] => [
  cells.text(row, 'status'),
  cells.text(row, 'secondStatus'),
];

const unbookedAs = (
  cells: CellReader,
  row: EntryRow,
): 'cancelled' | 'enquiry' | undefined =>
  (['cancelled', 'enquiry'] as const).find((status) =>
    statusWords(cells, row).map(readJobStatus).includes(status),
  );

/** Nothing is owed for a job that is not booked, so its balance of 0 does not say that it was paid. */
function balanceIn(cells: CellReader, row: EntryRow): Milli | null {
  const balance = priceIn(cells, row) > 0 ? cells.amount(row, 'balance') : null;
  return balance === 0 && unbookedAs(cells, row) ? null : balance;
}

function readShoot(
  { cells, findings }: Reading,
  row: EntryRow,
): BookingEntry['shoot'] {
  const text = cells.text(row, 'shootDate');
  // "TBC" and "June 2031" leave the day open. 31/02/2031 is a slip.
  const day = /\d\D+\d/.test(text)
    ? cells.strictDay(row, 'shootDate')
    : cells.day(row, 'shootDate');
  if (!day)
    findings.notice(row.number, 'it has no day, so its order has no shoot.');
  const written = cells.text(row, 'shootTime');
  const time = OPEN_START.test(written)
    ? null
    : (readTime(written.replace(/(?<=\d)[.h](?=\d\d)/, ':')) ?? readTime(text));
  if (day && !time && /\d/.test(written))
    findings.notice(
      row.number,
      'its time cannot be read, so it counts as having none.',
    );
  return day ? { day, time } : null;
}

/** What has been paid, or null for the rest where the row's amounts and marks do not tell. */
function statedPayments(
  sheet: Bookings,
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

function readStanding(
  { cells, findings }: Reading,
  row: EntryRow,
  hasMoney: boolean,
): BookingEntry['status'] | 'paid' {
  if (
    !cells.has(
      'status',
      'deposit',
      'depositPaid',
      'paid',
      'balance',
      'balancePaid',
    )
  ) {
    return findings.ask({
      id: 'booked',
      rows: [row.number],
      lines: [
        'Are these jobs booked?',
        'No column gives a status or a deposit.',
      ],
      options: [
        ['booked', 'They are bookings'],
        ['enquiry', 'They are enquiries'],
      ],
    });
  }
  const words = statusWords(cells, row);
  const unbooked = unbookedAs(cells, row);
  if (unbooked) return unbooked;
  if (/^booked/i.test(cells.heading('status')))
    return cells.flag(row, 'status') === false ? 'enquiry' : 'booked';
  if (words.map(readStatus).includes('paid')) return 'paid';
  const [word] = words;
  if (!word || hasMoney || readJobStatus(word) || readStatus(word))
    return 'booked';
  return askStatus(findings, row, word, [
    ['booked', 'Booked'],
    ['paid', 'Paid in full'],
    ['enquiry', 'An enquiry'],
    ['cancelled', 'Cancelled'],
  ]);
}

function readBooking(sheet: Bookings, row: EntryRow): BookingEntry {
  const { cells, findings } = sheet;
  if (!row.person) throw new LeftOut('It names no customer.');
  // Months and years often head their rows, in the column of names.
  if (filledTexts(row).length === 1 && cells.headings.length > 1)
    throw new LeftOut('It has nothing but a name or a heading.');
  const price = priceIn(cells, row);
  if (price < 0) throw new LeftOut('Its price is below 0.');
  const shoot = readShoot(sheet, row);
  const [early, stated] = statedPayments(sheet, row, price);
  const first = sumBy(early, ({ amount }) => amount);
  let standing = readStanding(sheet, row, first > 0 || stated !== null);
  const isPast = shoot !== null && shoot.day < sheet.today;
  const isSaid =
    sheet.saysIfPaid ||
    stated !== null ||
    /paid/i.test(cells.text(row, 'status'));
  if (standing === 'booked' && isPast && price > first && !isSaid) {
    standing = findings.ask({
      id: 'past',
      rows: [row.number],
      lines: [
        'Are the jobs whose day has passed paid in full?',
        'Nothing says whether their balance was paid.',
      ],
      options: [
        ['paid', 'Paid in full'],
        ['booked', 'The balance is outstanding'],
      ],
    });
  }
  const rest =
    standing === 'paid'
      ? { amount: price - first, day: stated?.day ?? null }
      : stated;
  const isPartlyPaid =
    (early.length > 0 && cells.has('depositPaid')) ||
    readStatus(cells.text(row, 'status')) === 'partlyPaid';
  if (isPartlyPaid && !first && !rest)
    throw new LeftOut(
      'It is partly paid, and the file does not say by how much.',
    );
  if (first > 0 && !stated && !cells.has('depositPaid'))
    findings.notice(
      row.number,
      'no column says whether the deposit came, so it counts as paid.',
    );

  const depositDue = first ? null : cells.day(row, 'depositDue');
  return {
    row: row.number,
    person: row.person,
    status: standing === 'paid' ? 'booked' : standing,
    number: cells.identifier(row, 'invoiceNumber'),
    title: cells.line(row, 'title'),
    item: cells.texts(row, 'item').join(': '),
    venue: cells.texts(row, 'venue').join(', '),
    shoot,
    price,
    taxRate: readTaxRate(cells, [row]),
    bookedOn: cells.day(row, 'date'),
    dueDate: cells.day(row, 'dueDate'),
    instalments: depositDue
      ? [{ dueDate: depositDue, amount: depositOf(sheet, row) }]
      : [],
    paid: [early, rest ?? []].flat().filter(({ amount }) => amount > 0),
    method: readMethod(cells.text(row, 'method')),
  };
}

/** The sheet that a studio keeps for itself, with a row for each job. */
export function readBookings(
  reading: Reading,
  rows: EntryRow[],
  today: Day,
): BookingEntry[] {
  const { cells, findings } = reading;
  const balanceIsLeft = new Findings()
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
  const saysIfPaid =
    cells.has('paid', 'balancePaid', 'instalmentPaid') ||
    rows.some((row) =>
      [...statusWords(cells, row), cells.text(row, 'balance')]
        .map(readStatus)
        .includes('paid'),
    );
  const sheet = { ...reading, today, balanceIsLeft, saysIfPaid };
  return findings.readEach(withoutRepeats(findings, rows), (row) => [
    readBooking(sheet, row),
  ]);
}
