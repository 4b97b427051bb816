import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { isDate, readTime } from './dates';
import { mostly, type Column } from './describeColumns';
import { headingMatcher } from './headings';
import { readNumber } from './numbers';

const JOB = '(?:shoot|session|event|wedding|project|job|ceremony|service)';
const DEPOSIT = '(?:deposit|dep|retainer|advance|bookingfee|anzahlung|acompte)';
const REST =
  '(?:balance|bal|final(?:payment|balance)?|remainder|rest(?:zahlung)?)';
const PAID = '(?:(?:date|amount)?(?:paid|received|bezahlt)(?:on|date|yn|am)?)';
const DUE = '(?:due(?:date|on|by)?)';

/** In a sheet of bookings these count before the usual headings. */
// prettier-ignore
const matchBookingHeading = headingMatcher([
  ['shootDate', `${JOB}(?:date|day)(?:(?:and)?time)?|dateof${JOB}|hochzeits(?:datum|tag)|termin|datedumariage`],
  ['shootDate', 'date(?:(?:and)?time)?|when|datum|fecha|data', 'lastResort'],
  ['shootTime', `${JOB}?(?:(?:start|arrival)?times?|starts?)|uhrzeit|heure|hora`],
  ['venue', `(?:${JOB}|reception)?(?:venue|location)s?(?:name|address)?|where|place|lieu|lugar`],
  ['date', '(?:date)?booked(?:on|date)?|bookingdate|dateofbooking|(?:contract|date)signed'],
  ['depositPaid', `(?:date)?${DEPOSIT}(?:${PAID}|date|status)`],
  ['depositDue', `${DEPOSIT}${DUE}`],
  ['deposit', `${DEPOSIT}(?:amount)?`],
  ['balancePaid', `(?:date)?${REST}(?:${PAID}|status)|paidinfull|fullypaid`],
  ['dueDate', `${REST}(?:${DUE}|date)`],
  ['balance', `${REST}(?:amount)?`],
  ['total', `(?:total)?(?:${JOB}|package|booking)(?:price|fee|cost|total|value)|quoted?(?:price)?`],
  ['item', 'collection|coverage|paket|formule'],
  ['title', 'type|event'],
  ['status', `(?:${JOB}|booking|lead)(?:status|stage)|stage`],
]);

function meaningOf(column: Column, isOfDeposit: boolean): Meaning | undefined {
  const { heading, meaning, values } = column;
  const isAmounts =
    mostly(values, readNumber) && !/date|\bon\b|\bby\b/i.test(heading);
  const isDates = mostly(values, isDate);
  const isPaidMark =
    meaning === 'paidDate' ||
    (meaning === 'status' && /^(is )?paid/i.test(heading));
  if (isPaidMark) return isOfDeposit ? 'depositPaid' : 'balancePaid';
  if (meaning === 'paid' && isOfDeposit) return 'depositPaid';
  if (meaning === 'paid' && column.hint === 'instalment') return 'balancePaid';
  if (!meaning && !isDates && mostly(values, readTime)) return 'shootTime';
  if (meaning === 'dueDate' && isAmounts) return 'balance';
  if (meaning === 'dueDate' && isOfDeposit) return 'depositDue';
  if (meaning === 'depositDue' && isAmounts) return 'deposit';
  if (meaning === 'balance' && isDates) return 'dueDate';
  const isWords = mostly(values, (text) => !/\d/.test(text));
  if (meaning === 'balance' && isWords) return 'balancePaid';
  if (meaning === 'deposit' && (isDates || isWords)) return 'depositPaid';
  return meaning === 'date' && isWords ? 'status' : meaning;
}

/** What each column means in a sheet of bookings. */
export function asBookingColumns(described: Column[]): Column[] {
  const columns = described.map((each) => {
    const match = !each.chosen && matchBookingHeading(each.heading);
    return match ? { ...each, ...match } : each;
  });
  // A bare "Paid" or "Due" between the deposit and the balance is the deposit's.
  const deposit = columns.findIndex(({ meaning }) => meaning === 'deposit');
  const balance = columns.findLastIndex(({ meaning }) => meaning === 'balance');
  return columns.map((each, at) => {
    const isOfDeposit =
      deposit >= 0 &&
      at > deposit &&
      at < balance &&
      /^(date )?(paid|due)( on| date)?\W*$/i.test(each.heading);
    return each.chosen
      ? each
      : { ...each, meaning: meaningOf(each, isOfDeposit) };
  });
}

/** True for a sheet with a day for each job, and no invoice numbers. */
export function looksLikeBookings(described: Column[]): boolean {
  const columns = asBookingColumns(described);
  const has = (...meanings: Meaning[]): boolean =>
    columns.some(
      ({ meaning, hint }) => meaning && meanings.includes(meaning) && !hint,
    );
  return (
    !has('invoiceNumber') && has('shootDate', 'venue', 'deposit', 'depositPaid')
  );
}
