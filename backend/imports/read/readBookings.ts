import type { Day } from '@pbm/shared/helpers/dates/day';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { LeftOut } from '../Findings';
import {
  depositOf,
  isBalanceLeft,
  priceIn,
  statedPayments,
} from './bookingPayments';
import { readStanding, statusWords } from './bookingStatus';
import type { Reading } from './CellReader';
import { readTime } from './dates';
import type { BookingEntry } from './entries';
import type { EntryRow } from './entryRows';
import { readTaxRate } from './readPrice';
import { withoutRepeats } from './repeatedRows';
import { filledTexts } from './Sheet';
import { readMethod, readStatus } from './words';

interface Bookings extends Reading {
  today: Day;
  balanceIsLeft: boolean;
  saysIfPaid: boolean;
}

// "2-10pm" does not say in which half of the day it starts.
const OPEN_START =
  /^([1-9]|1[0-2])([:.]\d\d)?\s*(-|–|to|till|until)[\s\d:.]+[ap]\.?m/i;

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
  const balanceIsLeft = isBalanceLeft(reading, rows);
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
