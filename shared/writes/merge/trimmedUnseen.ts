import { derivedId } from '../../helpers/derivedId';
import type { BillingDocument } from '../../model/records/types';
import type { ClashFacts } from './clashRecords';
import { valueAsSent } from './valueAsSent';

type Instalments = BillingDocument['instalments'];

export const digestsOf = (instalments: Instalments): string[] =>
  instalments.map((each) => derivedId(each));

/** A clash for each of `offered` that a lower total or an earlier due date has trimmed from `document`, unless it was in sight. */
export function trimmedUnseen(
  offered: Instalments,
  document: BillingDocument,
  inSight: readonly string[],
  digits: number,
): ClashFacts[] {
  const kept = new Set(document.instalments.map(({ id }) => id));
  return offered
    .filter((each) => !kept.has(each.id) && !inSight.includes(derivedId(each)))
    .map((each) => {
      const spot = { field: 'instalments', itemId: each.id };
      const lost = valueAsSent('documents', spot, each, digits);
      return {
        kind: 'value',
        resource: 'documents',
        recordId: document.id,
        ...spot,
        values: { lost, kept: null },
      };
    });
}
