import { addDays } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Payment } from '@pbm/shared/model/records/types';
import { transferKey } from '@pbm/shared/rules/payments/transfers';
import { HERE_ALREADY } from '../Findings';
import { rowsOf, sumOf } from './listedAmounts';
import { differ } from './personKeys';
import type { Money } from './placeOnInvoice';
import type { Plan } from './Plan';
import { Pairs } from './sameRecord';

/** A row that is here, or the rows of one transfer as a single sum. */
type Recorded = Payment & { parts: Payment[] };

const DAYS_APART = [0, 1, 2, 3, 4, 5, 6].flatMap((days) => [days, -days]);

function recordedFor(plan: Plan, customerId: string): Recorded[] {
  const rows = rowsOf(plan, customerId).filter(
    ({ importId }) => importId !== plan.id,
  );
  const transfers = [
    ...groupBy(rows, (row) => transferKey(row) + row.kind).values(),
  ];
  return [
    ...transfers.filter(({ length }) => length > 1),
    ...rows.map((row) => [row]),
  ].flatMap((parts) =>
    parts[0] ? { ...parts[0], amount: sumOf(parts), parts } : [],
  );
}

function isSameOnAsking(plan: Plan, entry: Money, here: Recorded): boolean {
  const { records, money } = plan;
  const name = records.get('customers', here.customerId)?.name;
  const { number } = records.get('documents', here.documentId) ?? {};
  return (
    plan.findings.ask({
      id: `payment:${entry.key}`,
      rows: [entry.row],
      lines: [
        `Is this the same ${entry.kind} for ${name}?`,
        `In the file: ${joinDetails(money(entry.amount), formatDay(entry.date ?? ''), entry.invoiceNumber, entry.reference)}`,
        `Here: ${joinDetails(money(here.amount), formatDay(here.date), number, here.reference)}`,
      ],
      options: [
        ['same', 'The same one'],
        ['new', 'Another one'],
      ],
    }) === 'same'
  );
}

interface Compared {
  /** The entries that are not here. */
  fresh: Money[];
  /** Those that are here as a listed amount, which they replace. */
  listed: [Money, Payment][];
  /** The rows that answer for an entry, and so for no other. */
  spokenFor: Set<string>;
}

/** Looks for one customer's entries among their money rows, so that what was typed in or imported does not come twice. */
export function compareWithRecorded(
  plan: Plan,
  customerId: string,
  entries: Money[],
): Compared {
  const result: Compared = { fresh: [], listed: [], spokenFor: new Set() };
  const fits = (
    entry: Money,
    { parts, undated, reference }: Recorded,
    isSure: boolean,
  ): boolean => {
    const named = plan.numbers.find(entry.invoiceNumber, customerId);
    const isFree = !entry.invoiceNumber || (!named && !isSure);
    const isAlike =
      undated === entry.undated &&
      (isSure ? !differ(reference ?? '', entry.reference) : !undated) &&
      parts.some(
        ({ documentId }) => isFree || !documentId || documentId === named?.id,
      ) &&
      !parts.some(({ id }) => result.spokenFor.has(id));
    if (isAlike) for (const { id } of parts) result.spokenFor.add(id);
    return isAlike;
  };
  const keyOf = ({ kind, amount, date }: Money | Recorded): string =>
    `${kind} ${amount} ${date}`;
  // A row that was taken before has the first claim on what it brought.
  const seenFirst = entries.toSorted(
    (a, b) => Number(plan.wasSeen(b)) - Number(plan.wasSeen(a)),
  );
  const pairs = new Pairs(seenFirst, recordedFor(plan, customerId));
  pairs.by(
    keyOf,
    (entry) => [keyOf(entry)],
    (entry, here) => fits(entry, here, true),
  );
  const sure = new Set(pairs.found.keys());
  pairs.by(
    keyOf,
    (entry) =>
      DAYS_APART.map(
        (days) =>
          entry.date && keyOf({ ...entry, date: addDays(entry.date, days) }),
      ),
    (entry, here) => fits(entry, here, false),
  );

  for (const entry of entries) {
    plan.findings.attempt([entry.row], () => {
      const here = pairs.found.get(entry);
      if (plan.wasSeen(entry)) plan.passOver(entry);
      else if (
        !here ||
        !(sure.has(entry) || isSameOnAsking(plan, entry, here))
      ) {
        for (const { id } of here?.parts ?? []) result.spokenFor.delete(id);
        result.fresh.push(entry);
      } else if (
        here.kind === 'payment' &&
        here.parts.length === 1 &&
        plan.memory.isListed(here)
      )
        result.listed.push([entry, here]);
      else if (sure.has(entry)) plan.findings.skip([entry.row], HERE_ALREADY);
      else plan.passOver(entry);
      return [];
    });
  }
  return result;
}
