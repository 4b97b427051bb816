import { compareText } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';
import {
  upgradeCredit,
  awaitsNumber,
} from '@pbm/shared/rules/payments/creditNotes';
import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import {
  asDuplicate,
  lookAlikes,
  type AlikeSource,
} from '@pbm/shared/writes/merge/lookAlikes';
import type { Changeset } from '../records/changeset/Changeset';
import type { EndState } from './EndState';
import type { Recovery } from './takeUpload';

const NUMBERED = ['documents', 'payments'] as const;

/** No number that has come back is given again. A credit from before credit notes gets one, by date. */
export async function settleNumbers(
  { numbers, records }: Changeset,
  state: EndState,
): Promise<void> {
  for (const { number } of NUMBERED.flatMap((each) => state.added(each))) {
    const parsed = parseNumber(number ?? '');
    if (parsed) numbers.raise(parsed);
  }
  const credits = state.all('payments').filter(awaitsNumber);
  for (const row of credits.sort((a, b) => compareText(a.date, b.date))) {
    const invoice = state.get('documents', row.documentId ?? '');
    if (!invoice) continue;
    const number = await numbers.take(row);
    state.set('payments', row.id, {
      ...upgradeCredit(row, invoice, records.user),
      number,
    });
  }
}

/** Both records keep the number, since customers hold both. */
export const numbersGivenTwice = (state: EndState): ClashFacts[] =>
  NUMBERED.flatMap((resource) => {
    const numbered = state.all(resource).filter(({ number }) => number);
    const isAsStored = groupBy(
      numbered,
      ({ id, number }) => state.stored(resource, id)?.number === number,
    );
    const holders = new Map(
      isAsStored.get(true)?.map(({ id, number }) => [number, id]),
    );
    return (isAsStored.get(false) ?? []).flatMap(({ id: otherId, number }) => {
      const recordId = holders.get(number);
      return recordId
        ? { kind: 'duplicate', resource, field: 'number', recordId, otherId }
        : [];
    });
  });

/** What may have been entered again by hand since the restore. `records` already hold the recovery. */
export async function enteredTwice(
  { state, points }: Recovery,
  { records, pace }: Changeset,
): Promise<ClashFacts[]> {
  const customers = state.added('customers');
  const source: AlikeSource = {
    get: (resource, id) => pace().then(() => records.get(resource, id)),
    list: records.list.bind(records),
    all: () => Promise.resolve(customers),
  };
  const pairs = await lookAlikes(source, points.madeSince);
  return pairs
    .filter(({ resource, otherId }) => !state.stored(resource, otherId))
    .map(asDuplicate);
}
