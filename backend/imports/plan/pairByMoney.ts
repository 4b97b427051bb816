import { addDays, compareText, later } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { doubtsAmong } from './doubtsAmong';
import {
  endsAbout,
  isOneSeries,
  MONTH_DAYS,
  SEARCHES,
  settledOn,
  withNearby,
  type Listed,
  type Named,
  type PaidBefore,
} from './nearbyPayments';

export interface Pairing<L, N> {
  /** Each invoice with the payments that come to its amount exactly. */
  pairs: Map<L, N[]>;
  /** Those left over that may still belong together. */
  doubts: [L, N][];
}

export const MOST_ROUNDS = 3;

/** Whether the days bear out payments of the right amount. A repeat client's amounts are all alike. */
function isInTime(
  invoice: Listed,
  amount: Milli,
  found: Named[],
  paidBefore: PaidBefore,
): boolean {
  const { issueDate, dueDate, paidOn } = invoice;
  const [last, settled] = [found.at(-1), settledOn(invoice)];
  if (!last) return false;
  if (settled) return endsAbout(settled, last);
  const lastPaid = paidBefore.get(amount) ?? '';
  const expected = later(later(issueDate, dueDate), paidOn ?? '');
  return lastPaid <= issueDate || last.lastDay <= addDays(expected, MONTH_DAYS);
}

/** Tells by amounts and days which of one customer's payments are which invoice's. It adds its pairs to `paidBefore`. */
export function pairByMoney<L extends Listed, N extends Named>(
  listed: readonly L[],
  named: readonly N[],
  paidBefore: PaidBefore,
): Pairing<L, N> {
  const pairs = new Map<L, N[]>();
  const left = named.toSorted((a, b) => compareText(a.lastDay, b.lastDay));
  const newestFirst = listed.toSorted((a, b) =>
    compareText(b.issueDate, a.issueDate),
  );
  const unpaired = (test: (invoice: L) => unknown = Boolean): L[] =>
    newestFirst.filter((each) => !pairs.has(each) && test(each));

  function pairUp(
    test: (invoice: L) => unknown,
    amountOf: (invoice: L) => Milli,
    kept = new Set<N>(),
  ): void {
    for (const search of SEARCHES) {
      for (const { invoice, at, since } of withNearby(unpaired(test), left)) {
        const amount = amountOf(invoice);
        const found = search(
          invoice,
          amount,
          since.filter(
            (each) =>
              each.canMove && !kept.has(each) && !isOneSeries(invoice, each),
          ),
        );
        if (!isInTime(invoice, amount, found, paidBefore)) continue;
        pairs.set(invoice, found);
        paidBefore.set(
          amount,
          later(paidBefore.get(amount) ?? '', invoice.issueDate),
        );
        for (const each of found) left.splice(left.indexOf(each, at), 1);
      }
    }
  }

  const paidOf = ({ paid }: L): Milli => paid;
  // Each pair that is taken out may clear the way for another.
  for (let round = 0, count = -1; round < MOST_ROUNDS; round++) {
    if (count === pairs.size) break;
    count = pairs.size;
    pairUp((each) => each.paid > 0 && settledOn(each), paidOf);
    pairUp((each) => each.paid > 0 && !settledOn(each), paidOf);
    // Money that a list has on one invoice must not pay another as well.
    const kept = new Set<N>();
    for (const { invoice, since } of withNearby(unpaired(paidOf), left))
      for (const each of since) if (each.paid === invoice.paid) kept.add(each);
    // A debt that a list shows is never settled on the strength of an amount alone.
    pairUp(
      ({ open, isPaidStated }) => open > 0 && !isPaidStated,
      ({ paid, open }) => paid + open,
      kept,
    );
  }

  return { pairs, doubts: [...doubtsAmong(unpaired(), left, paidBefore)] };
}
