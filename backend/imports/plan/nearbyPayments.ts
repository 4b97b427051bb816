import {
  addDays,
  daysBetween,
  later,
  type Day,
} from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { CLEARING_DAYS } from './placeUnnamed';

// A list of payments may know an invoice by another number than the list of invoices does.

/** An invoice of a list, which no payment names. */
export interface Listed {
  series: string;
  issueDate: Day;
  dueDate: Day;
  /** What the list has as paid, and what is left beyond that. */
  paid: Milli;
  open: Milli;
  paidOn: Day | null;
  /** False where the list does not say what was paid. */
  isPaidStated: boolean;
}

/** The payments that name one number, which no list has. */
export interface Named {
  /** Null where no list counts in that number's series. */
  series: string | null;
  /** Their invoice was made after the lists end. */
  isAfterLists: boolean;
  firstDay: Day;
  lastDay: Day;
  paid: Milli;
  /** False where they may be an invoice's, and yet cannot simply move to it. */
  canMove: boolean;
}

/** For each amount that a customer's payments have brought an invoice, the date of the latest such invoice. */
export type PaidBefore = Map<Milli, Day>;

/** Only this many on each side of an invoice's date are compared, so that time grows with the rows alone. */
export const MOST_NEARBY = 50;
const YEAR_DAYS = 366;
export const MONTH_DAYS = 31;

/** Within one series, two numbers are two invoices, unless one was mistyped. */
export const isOneSeries = (a: Listed, b: Named): boolean =>
  a.series === b.series;

/** The day by which the list has an invoice paid in full, if it gives one. */
export const settledOn = ({ paidOn, open }: Listed): Day | null =>
  open === 0 ? paidOn : null;

const daysApart = (day: Day, { lastDay }: Named): number =>
  Math.abs(daysBetween(day, lastDay));

export const endsAbout = (day: Day, payments: Named): boolean =>
  daysApart(day, payments) <= CLEARING_DAYS;

export function lastDayToPay(invoice: Listed): Day {
  const { issueDate, dueDate, paidOn } = invoice;
  const settled = settledOn(invoice);
  return settled
    ? addDays(settled, MONTH_DAYS)
    : addDays(later(later(issueDate, dueDate), paidOn ?? ''), YEAR_DAYS);
}

export const exactAmounts = ({ paid, open }: Listed): Milli[] =>
  [...new Set([paid, paid + open])].filter((amount) => amount > 0);

type Search = <N extends Named>(
  invoice: Listed,
  amount: Milli,
  candidates: N[],
) => N[];

/** The first that fits, or else the nearest to the day on which the list has it paid. */
const exactOne: Search = (invoice, amount, candidates) => {
  const fitting = candidates.filter(({ paid }) => paid === amount);
  const day = settledOn(invoice);
  if (day) fitting.sort((a, b) => daysApart(day, a) - daysApart(day, b));
  return fitting.slice(0, 1);
};

/** Some products give each instalment a number of its own. */
const exactRun: Search = (_invoice, amount, candidates) => {
  let sum = 0;
  const end = candidates.findIndex(({ paid }) => (sum += paid) === amount);
  return candidates.slice(0, end + 1);
};

export const SEARCHES = [exactOne, exactRun];

/**
 * Each invoice with the payments around its date, the nearest first. `listed` is newest first and
 * `named` oldest first. The caller may take those `since`, which start `at`, out of `named` as it goes.
 */
export function* withNearby<L extends Listed, N extends Named>(
  listed: L[],
  named: N[],
): Generator<{ invoice: L; at: number; since: N[]; before: N[] }> {
  let at = named.length;
  for (const invoice of listed) {
    if (named.length === 0) return;
    while (at > 0 && (named[at - 1]?.lastDay ?? '') >= invoice.issueDate) at--;
    const [from, until] = [
      addDays(invoice.issueDate, -YEAR_DAYS),
      lastDayToPay(invoice),
    ];
    yield {
      invoice,
      at,
      since: named
        .slice(at, at + MOST_NEARBY)
        .filter(({ firstDay }) => firstDay <= until),
      before: named
        .slice(Math.max(0, at - MOST_NEARBY), at)
        .filter(({ lastDay }) => lastDay >= from)
        .reverse(),
    };
  }
}
