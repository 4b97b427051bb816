import type { BillingDocument } from '../../model/records/types';
import type { Write } from '../../model/requests/write';
import type { WritePlan } from '../WritePlan';
import { keepClash } from './clashRecords';
import { sentAsPrinted } from './paperInSight';
import { pathOf } from './Spot';
import { trimmedUnseen } from './trimmedUnseen';

/** The rules work from the backend's records. This squares a planned update of a document with what its device had in sight. */
export async function settleDocument(
  plan: WritePlan,
  write: Write,
): Promise<void> {
  const { changes, editedPaths } = plan.outcome;
  const before = await plan.source.get('documents', write.id);
  const own = changes.findLast(({ id }) => id === write.id);
  if (!write.seen || !before || own?.resource !== 'documents' || !own.record)
    return;
  [, own.record] = sentAsPrinted(write, [before, own.record]);

  const isEdited = ({ id }: BillingDocument['instalments'][number]): boolean =>
    editedPaths.includes(pathOf({ field: 'instalments', itemId: id }));
  const left = before.instalments.filter((each) => !isEdited(each));
  const inSight = write.seen.instalments ?? [];
  for (const clash of trimmedUnseen(left, own.record, inSight, plan.digits))
    await keepClash(plan, clash);
}
