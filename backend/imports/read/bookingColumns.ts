import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { Findings } from '../Findings';
import { isDate, readTime } from './dates';
import { mostly, type Column } from './describeColumns';
import { headingMatcher } from './headings';
import { readNumber } from './numbers';
import { quoted } from './problems';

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

/** A heading that does not say what it is about. A repeated one has its count in brackets. */
const BARE = /^(date )?(paid|received|due)( on| date)?\W*(y\/n\W*)?(\d\))?$/i;
const OF_INSTALMENT =
  /(\d|(\d\w\w|first|second|third) \w+ment) (paid|received|due)/i;
const JOB_ALONE = new RegExp(`^${JOB}$`, 'i');

/** The part of the price whose columns start here. */
function partAt({ meaning, hint, heading }: Column): Meaning | undefined {
  if (meaning === 'deposit' || meaning === 'depositPaid') return 'deposit';
  if (meaning === 'balance' || meaning === 'instalment') return meaning;
  return hint === 'instalment' && !/paid|received/i.test(heading)
    ? 'instalment'
    : undefined;
}

const partsOf = (columns: Column[]): Meaning[] =>
  columns.flatMap((each) => partAt(each) ?? []);

function meaningOf(column: Column, isOfDeposit: boolean): Meaning | undefined {
  const { heading, meaning, values } = column;
  const isAmounts =
    mostly(values, readNumber) && !/date|\bon\b|\bby\b/i.test(heading);
  const isDates = mostly(values, isDate);
  const isPaidMark =
    meaning === 'paidDate' ||
    (meaning === 'status' && /^(is )?paid/i.test(heading));
  if (isDates && JOB_ALONE.test(heading)) return 'shootDate';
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
  const isAboutInstalment = (
    { heading, meaning, values }: Column,
    at: number,
  ): boolean =>
    partsOf(columns.slice(0, at)).at(-1) === 'instalment' &&
    (OF_INSTALMENT.test(heading) ||
      (BARE.test(heading) && !(meaning === 'paid' && values.length > 0)));
  // Beside "Payment 2 paid", "Payment 2" is only what was agreed. Alone it is what came.
  const areAgreed = columns.some(
    (each, at) =>
      isAboutInstalment(each, at) &&
      each.meaning !== 'dueDate' &&
      partsOf(columns.slice(0, at)).at(-2) !== 'instalment',
  );
  const haveCome = !areAgreed && partsOf(columns).includes('instalment');
  const hasDepositPaid = columns.some(
    ({ meaning }) => meaning === 'depositPaid',
  );

  function meaningAt(column: Column, at: number): Meaning | undefined {
    const { heading, meaning } = column;
    const isLastPart = partsOf(columns.slice(at + 1)).length === 0;
    if (areAgreed && partAt(column) === 'instalment') return 'instalment';
    if (haveCome && /^final payment$/i.test(heading)) return 'balancePaid';
    if (areAgreed && isAboutInstalment(column, at)) {
      if (!/due/i.test(heading)) return 'instalmentPaid';
      return isLastPart ? 'dueDate' : undefined;
    }
    // A bare "Paid" or "Due" between the deposit and the next part is the deposit's.
    const isOfDeposit =
      BARE.test(heading) &&
      partsOf(columns.slice(0, at)).at(-1) === 'deposit' &&
      !isLastPart &&
      !(meaning === 'paid' && hasDepositPaid);
    return meaningOf(column, isOfDeposit);
  }
  return columns.map((each, at) =>
    each.chosen ? each : { ...each, meaning: meaningAt(each, at) },
  );
}

/** After a deposit that no balance follows, a bare "Paid" may be said of either. False until the user says which. */
export function settlePaidMarks(
  columns: Column[],
  findings: Findings,
  rows: number[],
): boolean {
  const marks = columns
    .slice(columns.findLastIndex(partAt) + 1)
    .filter(
      ({ meaning, heading, chosen }) =>
        meaning === 'balancePaid' && !chosen && BARE.test(heading),
    );
  if (!marks[0] || partsOf(columns).at(-1) !== 'deposit') return true;
  const answer = findings.answerTo({
    id: 'column:mark',
    rows,
    lines: [`What is ${quoted(marks[0].heading)} about?`],
    options: [
      ['depositPaid', 'The deposit'],
      ['balancePaid', 'The whole price'],
    ],
  });
  for (const mark of marks) mark.meaning = answer ?? mark.meaning;
  return answer !== undefined;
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
