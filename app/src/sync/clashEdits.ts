import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { Item, Values } from '@pbm/shared/writes/merge/Spot';
import type { ModelName } from '@pbm/shared/model/models';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import { targetOf } from './queue/editTime';
import { lostEditIn } from './queue/lostEdits';
import { namesAround } from './queue/namesAround';
import type { Named } from './queue/QueuedSave';
import type { Studio } from './Studio';
import type { Edit } from './StudioSync';

export const dismissal = ({ id }: Clash): Edit => ({
  op: 'delete',
  resource: 'clashes',
  id,
});

export const namesOfClash = (studio: Studio, clash: Clash): Named[] =>
  clash.kind === 'edit'
    ? lostEditIn(clash).about
    : namesAround(
        [{ resource: clash.resource as ModelName, id: clash.recordId }],
        studio,
      );

/** The record that a clash is over, as a request body would give it. Undefined once it has gone. */
export function recordOfClash(
  studio: Studio,
  clash: Clash,
): Values | undefined {
  const resource = clash.resource as ModelName;
  const record = targetOf(studio, { resource, id: clash.recordId });
  const digits = currencyDigits(studio.user.currency);
  return record && { ...recordToWire(resource, record, digits) };
}

function withLostItem(items: Item[], clash: Clash): unknown[] | undefined {
  const { itemId, part } = clash;
  const lost = clash.values?.lost;
  const isThere = items.some(({ id }) => id === itemId);
  if (!isThere) return !part && lost ? [...items, lost] : undefined;
  return items.flatMap((item) => {
    if (item.id !== itemId) return item;
    return part ? { ...item, [part]: lost } : (lost ?? []);
  });
}

/** The save that takes the value that lost. Undefined where its record or item has gone. */
export function takingLostValue(
  studio: Studio,
  clash: Clash,
): Edit[] | undefined {
  const { resource, recordId: id, field, itemId } = clash;
  const record = recordOfClash(studio, clash);
  if (!record || !field) return undefined;
  if (!(field in PATCH_BODIES[resource as ModelName].shape)) return undefined;
  const value = itemId
    ? withLostItem(record[field] as Item[], clash)
    : clash.values?.lost;
  if (value === undefined) return undefined;
  const edit = { op: 'update', resource, id, body: { [field]: value } };
  return [edit as Edit, dismissal(clash)];
}
