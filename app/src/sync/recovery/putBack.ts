import { toInstant } from '@pbm/shared/helpers/dates/day';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { recordToWire } from '@pbm/shared/model/records/wire';
import {
  RECOVERY_DIGITS,
  type RecoveryReply,
  type RecoveryRequest,
  type LeftOut,
} from '@pbm/shared/model/requests/recovery';
import { asStored } from '../cache/cacheShape';
import { isOutdated } from '../cache/CacheStore';
import type { Records } from '../cache/Records';
import { Unreachable, callApi } from '../callApi';
import type { CycleParts } from '../cycle/CycleParts';
import type { LocalStudio } from '../LocalStudio';
import { namesAround } from '../queue/namesAround';
import type { QueuedSave } from '../queue/QueuedSave';
import { writeBetween, lostRecords } from './differences';

/** Sends a restored backend, whose records are `current`, each record that this device last pulled otherwise. */
export async function uploadRecords(
  { local, transport }: CycleParts,
  current: Records,
): Promise<RecoveryReply> {
  const { manifest, cache } = local;
  if (!manifest) return { putBack: 0, leftOut: [] };
  const replica = isOutdated(manifest)
    ? await cache.readReplica(manifest, asStored)
    : local.view.replica;
  const request: RecoveryRequest = {
    cursor: manifest.cursor,
    user: recordToWire('me', local.view.replica.user, RECOVERY_DIGITS),
    records: lostRecords(replica, current),
  };
  const reply = await callApi<RecoveryReply | undefined>(
    transport,
    'POST',
    '/recovery',
    request,
  );
  // The device's copy is replaced next, so nothing but this API's own answer will do.
  if (!Array.isArray(reply?.leftOut)) throw new Unreachable(200);
  return reply;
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
  // The rows of one transfer stand or fall together.
  const saves = groupBy(
    lost,
    ({ id }) =>
      (replica.get('payments', id) ?? current.get('payments', id))
        ?.transferId ?? id,
  );
  for (const [name, parts] of saves) {
    if (!parts[0]) continue;
    const { resource, id, reason, write } = parts[0];
    const record = replica.get(resource, id);
    await queue.put({
      key: derivedId(local.revision, name),
      place: queue.nextPlace(clock.now()),
      writes: parts.map((each) => each.write),
      about: namesAround(parts, replica, current),
      refused: { reason, at, record: record && { ...record, id: write.id } },
    });
  }
}

/** An acknowledged save that a restore may have undone. It asks for the numbers that it was given. */
export function waitingAgain({ sent, ...save }: QueuedSave): QueuedSave {
  const writes = save.writes.map((write) => {
    const number = sent?.numbers?.[write.id];
    return number ? { ...write, seen: { ...write.seen, number } } : write;
  });
  return { ...save, writes };
}
