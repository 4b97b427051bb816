import type { Day } from '../../helpers/dates/day';
import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
} from '../../rules/documents/documentNumber';
import type { BillingDocument } from '../../model/records/types';

/** A numbered draft that is no longer there. */
export interface DeletedDraft {
  number: string;
  issueDate: Day;
  deletedOn: Day;
}

/** A number, or a run of them, that a list of invoices would otherwise pass over. */
export interface Gap {
  number: string;
  reason: string;
}

const invoiceNumbers = (numbers: Iterable<string | null>): DocumentNumber[] =>
  Array.from(numbers).flatMap((text) => {
    const number = parseNumber(text ?? '');
    return number?.kind === 'invoice' ? number : [];
  });

const inOrder = (a: DocumentNumber, b: DocumentNumber): number =>
  a.year - b.year || a.serial - b.serial;

/** The lowest and highest serial that is listed for each year. */
function spansOf(listed: DocumentNumber[]): Map<number, [number, number]> {
  const spans = new Map<number, [number, number]>();
  for (const { year, serial } of listed.sort(inOrder)) {
    spans.set(year, [spans.get(year)?.[0] ?? serial, serial]);
  }
  return spans;
}

function unusedRun(before: DocumentNumber, after: DocumentNumber): Gap[] {
  if (before.year !== after.year || after.serial - before.serial < 2) return [];
  const first = formatNumber({ ...before, serial: before.serial + 1 });
  const last = formatNumber({ ...after, serial: after.serial - 1 });
  return [
    {
      number: first === last ? first : `${first} to ${last}`,
      reason: 'On no invoice: skipped, or its draft was deleted',
    },
  ];
}

/** Accounts for each number between those that are `listed`, and for each draft of the period that was deleted. */
export function numberGaps(
  listed: readonly BillingDocument[],
  all: readonly BillingDocument[],
  deleted: readonly DeletedDraft[],
  isInPeriod: (day: Day) => boolean,
): Gap[] {
  const reasons = new Map<string | null, string>();
  for (const { number, deletedOn } of deleted) {
    reasons.set(number, `A draft that was deleted on ${deletedOn}`);
  }
  for (const { number, issueDate } of all) {
    reasons.set(number, `Dated ${issueDate}, outside this period`);
  }
  const shown = new Set(listed.map(({ number }) => number));
  const spans = spansOf(
    invoiceNumbers([
      ...shown,
      ...deleted.flatMap((each) =>
        isInPeriod(each.issueDate) ? each.number : [],
      ),
    ]),
  );
  const known = invoiceNumbers(reasons.keys())
    .filter(({ year, serial }) => {
      const [first, last] = spans.get(year) ?? [1, 0];
      return serial >= first && serial <= last;
    })
    .sort(inOrder);

  return known.flatMap((each, place) => {
    const number = formatNumber(each);
    const reason = reasons.get(number);
    return [
      ...unusedRun(known[place - 1] ?? each, each),
      ...(reason && !shown.has(number) ? [{ number, reason }] : []),
    ];
  });
}
