import { toInstant } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import type { LeftOut } from '@pbm/shared/model/requests/recovery';
import { isTrace } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { CREATE_BODIES, PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import type { Write } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';
import { namesAround } from '../queue/namesAround';

/** These statuses follow from an invoice's payments, and a write that asked for one would be refused for ever. */
const isNoStep = ({ status }: Values, theirs: Values | undefined): boolean =>
  status === 'sent'
    ? Boolean(theirs?.sentAt)
    : status === 'draft' || status === 'partially_paid' || status === 'paid';

/** The write that leads from the backend's record to this device's. Undefined where no user could make one. */
function writeBetween(
  before: Records,
  current: Records,
  { resource, id }: LeftOut,
): Omit<Write, 'updatedAt'> | undefined {
  if (isTrace(resource)) return undefined;
  const mine: Values | undefined = before.get(resource, id);
  const theirs: Values | undefined = current.get(resource, id);
  if (!mine) return { op: 'delete', resource, id, body: {} };

  const { shape } = (theirs ? PATCH_BODIES : CREATE_BODIES)[resource];
  const fields = Object.entries(mine).filter(
    ([name, value]) =>
      name in shape &&
      !dequal(value, theirs?.[name]) &&
      !(name === 'status' && isNoStep(mine, theirs)),
  );
  if (fields.length === 0) return undefined;
  const body = recordToWire(
    resource,
    Object.fromEntries(fields),
    currencyDigits(before.user.currency),
  );
  if (theirs) return { op: 'update', resource, id, body };
  // The id of a deleted record cannot be used again.
  return {
    op: 'create',
    resource,
    id: current.wasRemoved(resource, id) ? derivedId(id) : id,
    body,
  };
}

/** The rows of one transfer stand or fall together, so they are listed as one save. */
function saveOf(
  { resource, id }: LeftOut,
  before: Records,
  current: Records,
): string {
  const row = before.get('payments', id) ?? current.get('payments', id);
  return row ? (row.transferId ?? id) : resource + id;
}

/** Lists under Not saved what the backend could not take back. Doing so twice lists nothing twice. */
export async function listLeftOut(
  local: LocalStudio,
  leftOut: readonly LeftOut[],
  current: Records,
): Promise<void> {
  const { queue, clock } = local;
  const { replica } = local.view;
  const at = toInstant(clock.now());
  // Its user had none of the backend's values in sight, so a Retry keeps whatever it replaces as a clash.
  const seen = { currency: replica.user.currency };
  const lost = leftOut.flatMap((each) => {
    const write = writeBetween(replica, current, each);
    return write ? { ...each, write: { ...write, updatedAt: at, seen } } : [];
  });
  const saves = groupBy(lost, (each) => saveOf(each, replica, current));
  for (const [name, parts] of saves) {
    const [first] = parts;
    if (!first) continue;
    const record = replica.get(first.resource, first.id);
    await queue.put({
      key: derivedId(local.revision, name),
      place: queue.nextPlace(clock.now()),
      writes: parts.map(({ write }) => write),
      about: namesAround(parts, replica, current),
      refused: {
        reason: first.reason,
        at,
        record: record && { ...record, id: first.write.id },
      },
    });
  }
}
