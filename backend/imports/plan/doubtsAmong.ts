import { groupBy } from '@pbm/shared/helpers/groupBy';
import {
  endsAbout,
  exactAmounts,
  isOneSeries,
  lastDayToPay,
  MOST_NEARBY,
  SEARCHES,
  settledOn,
  withNearby,
  type Listed,
  type Named,
  type PaidBefore,
} from './nearbyPayments';

function mayBeOne(invoice: Listed, payments: Named): boolean {
  const { paid, paidOn } = invoice;
  if (!isOneSeries(invoice, payments)) return true;
  return (
    paid > 0 &&
    (!payments.isAfterLists || (paidOn !== null && endsAbout(paidOn, payments)))
  );
}

/** Late payments of one price may each have gone to the next invoice. That leaves the first invoice and the last payment, however far apart. */
function* endsOfRuns<L extends Listed, N extends Named>(
  listed: L[],
  named: N[],
  paidBefore: PaidBefore,
): Generator<[L, N]> {
  const byAmount = groupBy(named, ({ paid }) => paid);
  for (const invoice of listed.filter((each) => !settledOn(each))) {
    for (const amount of exactAmounts(invoice)) {
      const lastPaid = paidBefore.get(amount) ?? '';
      const last = lastPaid > invoice.issueDate && byAmount.get(amount)?.pop();
      if (last && last.lastDay >= lastPaid && !isOneSeries(invoice, last))
        yield [invoice, last];
    }
  }
}

/**
 * The invoices and payments that may belong together. `listed` is newest first and `named` oldest first.
 * It looks from each side in turn, since many invoices may have the same nearest payments.
 */
export function* doubtsAmong<L extends Listed, N extends Named>(
  listed: L[],
  named: N[],
  paidBefore: PaidBefore,
): Generator<[L, N]> {
  yield* endsOfRuns(listed, named, paidBefore);
  for (const { invoice, since, before } of withNearby(listed, named)) {
    // A list may be dated by the shoot, which is paid for beforehand.
    const earlier = before.filter((each) => !isOneSeries(invoice, each));
    for (const each of [
      ...since.filter((one) => mayBeOne(invoice, one)).slice(0, 1),
      ...exactAmounts(invoice).flatMap((amount) =>
        SEARCHES.flatMap((search) => search(invoice, amount, earlier)),
      ),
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
