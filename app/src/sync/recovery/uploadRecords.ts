import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { ModelName } from '@pbm/shared/model/models';
import {
  RECOVERY_DIGITS,
  type RecoveryReply,
  type RecoveryRequest,
} from '@pbm/shared/model/requests/recovery';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { dequal } from 'dequal';
import { asStored, upgraded } from '../cache/cacheShape';
import { isOutdated } from '../cache/CacheStore';
import type { Records } from '../cache/Records';
import { callApi, Unreachable } from '../callApi';
import type { CycleParts } from '../cycle/CycleParts';

/** A cache of an earlier release has no word on the newer fields, so the backend's values for them stand. */
function inThisRelease(
  model: ModelName,
  stored: object,
  current: Values = {},
): object {
  const unknown = Object.entries(current).filter(
    ([name, value]) => !(name in stored) && value !== null,
  );
  return { ...upgraded(model, stored), ...Object.fromEntries(unknown) };
}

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

  const records: RecoveryRequest['records'] = [];
  for (let bucket = 0; bucket < replica.bucketCount; bucket++) {
    for (const { resource, id, record: stored } of replica
      .contentsOf(bucket)
      .values()) {
      const theirs = current.get(resource, id);
      const mine = stored && inThisRelease(resource, stored, theirs);
      if (mine ? dequal(mine, theirs) : current.wasRemoved(resource, id))
        continue;
      records.push({
        resource,
        id,
        record: mine && recordToWire(resource, mine, RECOVERY_DIGITS),
      });
    }
  }
  const user = recordToWire(
    'me',
    upgraded('me', replica.user),
    RECOVERY_DIGITS,
  );
  const request: RecoveryRequest = { cursor: manifest.cursor, user, records };
  const reply = await callApi<Partial<RecoveryReply> | undefined>(
    transport,
    'POST',
    '/recovery',
    request,
  );
  // The device's copy is replaced next, so nothing but this API's own answer will do.
  if (!Array.isArray(reply?.leftOut)) throw new Unreachable(200);
  return reply as RecoveryReply;
}
