import { addDays, compareText, later, type Day } from '@pbm/shared/dates/day';
import type { Milli } from '@pbm/shared/money/amount';

// A list of payments may know an invoice by another number than the list of invoices does.

/** A number without its digits, and its last run of them. */
interface Series {
  shape: string;
  serial: number;
}

/** An invoice of a list, which no payment names. */
export interface Listed {
  series: Series;
  issueDate: Day;
  dueDate: Day;
  /** What the list has as paid, and what is left beyond that. */
  paid: Milli;
  open: Milli;
  paidOn: Day | null;
}

/** The payments that name one number, which no list has. */
export interface Named {
  series: Series;
  firstDay: Day;
  lastDay: Day;
  paid: Milli;
  /** False where they may be an invoice's, and yet cannot simply move to it. */
  canMove: boolean;
}

export interface Pairing<L, N> {
  /** Each invoice with the payments that come to its amount exactly. */
  pairs: Map<L, N[]>;
  /** Those left over that may still belong together. */
  doubts: [L, N][];
}

/** Only this many on each side of an invoice's date are compared, so that time grows with the rows alone. */
const MOST_NEARBY = 50;
export const MOST_ROUNDS = 3;
const YEAR_DAYS = 366;
/** Two files may date one payment this far apart. */
const SLACK_DAYS = 31;
/** Two numbers that differ by more were not counted out by one studio in a year or two. */
const SERIES_GAP = 500;

export const seriesOf = (number: string): Series => ({
  shape: number.toLowerCase().replace(/[#\s]/g, '').replace(/\d+/g, '0'),
  serial: Number(number.match(/\d+/g)?.at(-1)),
});

/** Within one series, two numbers are two invoices, unless one was mistyped. */
const isOneSeries = (a: Listed, b: Named): boolean =>
  a.series.shape === b.series.shape &&
  Math.abs(a.series.serial - b.series.serial) <= SERIES_GAP;

const lastDayToPay = ({ issueDate, dueDate, paidOn, open }: Listed): Day =>
  paidOn && open === 0
    ? addDays(paidOn, SLACK_DAYS)
    : addDays(later(later(issueDate, dueDate), paidOn ?? ''), YEAR_DAYS);

type Search = <N extends Named>(invoice: Listed, candidates: N[]) => N[];

const isExact = ({ paid, open }: Listed, amount: Milli): boolean =>
  amount > 0 && (amount === paid || amount === paid + open);

const exactOne: Search = (invoice, candidates) =>
  candidates.filter(({ paid }) => isExact(invoice, paid)).slice(0, 1);

/** Some products give each instalment a number of its own. */
const exactRun: Search = (invoice, candidates) => {
  let sum = 0;
  const end = candidates.findIndex(({ paid }) =>
    isExact(invoice, (sum += paid)),
  );
  return candidates.slice(0, end + 1);
};

/**
 * Each invoice with the payments around its date, the nearest first. `listed` is newest first and
 * `named` oldest first. The caller may take those `since` out of `named` as it goes.
 */
function* withNearby<L extends Listed, N extends Named>(
  listed: L[],
  named: N[],
): Generator<{ invoice: L; since: N[]; before: N[] }> {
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

const mayBeOne = (invoice: Listed, payments: Named): boolean =>
  invoice.paid > 0 || !isOneSeries(invoice, payments);

/** It looks from each side in turn, since many invoices may have the same nearest payments. */
function* doubtsAmong<L extends Listed, N extends Named>(
  listed: L[],
  named: N[],
): Generator<[L, N]> {
  for (const { invoice, since, before } of withNearby(listed, named)) {
    // A list may be dated by the shoot, which is paid for beforehand.
    const earlier = before.filter((each) => !isOneSeries(invoice, each));
    for (const each of [
      ...since.filter((one) => mayBeOne(invoice, one)).slice(0, 1),
      ...exactOne(invoice, earlier),
      ...exactRun(invoice, earlier),
    ])
      yield [invoice, each];
  }
  let at = listed.length;
  for (const each of named) {
    while (at > 0 && (listed[at - 1]?.issueDate ?? '') <= each.lastDay) at--;
    const invoice = listed
      .slice(at, at + MOST_NEARBY)
      .find((one) => mayBeOne(one, each) && each.firstDay <= lastDayToPay(one));
    if (invoice) yield [invoice, each];
  }
}

/** Tells by amounts and days which of one customer's payments are which invoice's. */
export function pairByMoney<L extends Listed, N extends Named>(
  listed: readonly L[],
  named: readonly N[],
): Pairing<L, N> {
  const pairs = new Map<L, N[]>();
  const left = named.toSorted((a, b) => compareText(a.lastDay, b.lastDay));
  const unpaired = (): L[] =>
    listed
      .filter((each) => !pairs.has(each))
      .sort((a, b) => compareText(b.issueDate, a.issueDate));

  // Each pair that is taken out may clear the way for another.
  for (let round = 0; round < MOST_ROUNDS; round++) {
    for (const search of [exactOne, exactRun]) {
      for (const { invoice, since } of withNearby(unpaired(), left)) {
        const found = search(
          invoice,
          since.filter((each) => each.canMove && !isOneSeries(invoice, each)),
        );
        if (found.length > 0) pairs.set(invoice, found);
        for (const each of found) left.splice(left.lastIndexOf(each), 1);
      }
    }
  }

  return { pairs, doubts: [...doubtsAmong(unpaired(), left)] };
}
