import { dequal } from 'dequal';
import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { BucketContents } from '../cache/bucketFormat';
import { changesFigures } from '../cache/figuresOf';
import { Layer } from '../cache/Layer';
import type { Records } from '../cache/Records';
import { Replica } from '../cache/Replica';
import type { LocalStudio } from '../LocalStudio';
import { targetOf } from '../queue/editTime';
import type { QueuedSave } from '../queue/QueuedSave';
import { restoreNews } from '../recovery/restoreNews';
import type { Pulled } from './Download';

// Buckets double in number as a studio grows, so a small pull always writes about as much.
const RECORDS_PER_BUCKET = 400;

const bucketsFor = (recordCount: number): number =>
  2 ** Math.max(0, Math.ceil(Math.log2(recordCount / RECORDS_PER_BUCKET)));

/** The backend's records as they stand after `pulled`. */
export function recordsAfter(local: LocalStudio, pulled: Pulled): Layer {
  const { user, since, changes } = pulled;
  const after = new Layer(since ? local.view.replica : new Replica(user));
  after.apply(changes.values(), user);
  return after;
}

function countAfter(local: LocalStudio, { since, changes }: Pulled): number {
  if (!since) return changes.size;
  let count = local.manifest?.recordCount ?? 0;
  for (const { resource, id } of changes.values()) {
    if (!local.view.replica.get(resource, id)) count++;
  }
  return count;
}

/** A new replica, where the old one is replaced, has outgrown its buckets, or holds figures that no longer apply. */
function rebuilt(old: Replica, pulled: Pulled, count: number): Replica | null {
  const bucketCount = bucketsFor(count);
  const stillFits =
    bucketCount <= old.bucketCount && !changesFigures(old.user, pulled.user);
  if (pulled.since && stillFits) return null;
  const replica = new Replica(pulled.user, bucketCount);
  if (pulled.since) replica.apply(old.everything());
  replica.apply(pulled.changes.values());
  return replica;
}

const everyBucket = (replica: Replica): Map<number, BucketContents> =>
  new Map(
    Array.from({ length: replica.bucketCount }, (_, bucket) => [
      bucket,
      replica.contentsOf(bucket),
    ]),
  );

/** A refused save that another device has put back after a restore. Left under Not saved, it would be entered twice. */
const isPutBack = (
  { refused, writes }: QueuedSave,
  records: Records,
): boolean =>
  refused !== undefined &&
  writes.some((write) => write.op === 'create' && targetOf(records, write));

/** Stores a pull in this order: records, cursor, then the removal of acknowledged saves. */
export async function storePull(
  local: LocalStudio,
  pulled: Pulled,
): Promise<void> {
  const { cache, queue, manifest } = local;
  const { changes, cursor, user, since } = pulled;
  const old = local.view.replica;
  const acknowledged = queue.inOrder().filter(({ sent }) => sent);
  const isNews =
    !since ||
    changes.size > 0 ||
    acknowledged.length > 0 ||
    !dequal(user, old.user);

  const recordCount = countAfter(local, pulled);
  const fresh = rebuilt(old, pulled, recordCount);
  const buckets = fresh
    ? everyBucket(fresh)
    : old.bucketsAfter(changes.values());
  // Working out the buckets may have come upon damage, which must not be stored as the truth.
  if (since && old.damaged) return;

  const state = {
    revision: isNews ? local.newId().slice(-12) : local.revision,
    cursor,
    user,
    syncedAt: toInstant(local.clock.now()),
    recordCount,
    numbers: pulled.numbers ?? manifest?.numbers ?? [],
    restored: restoreNews(manifest, pulled, local.clock.now()),
  };
  const kept = fresh ? [] : (manifest?.buckets ?? []);
  try {
    local.manifest = await cache.commit(state, kept, buckets);
  } catch (error) {
    // Half a commit would take the room that the queue needs.
    await cache.sweep(await cache.readManifest());
    throw error;
  }
  if (!isNews) return;

  const after = fresh ?? recordsAfter(local, pulled);
  if (user.restores.length > 0)
    await queue.remove(
      queue.inOrder().filter((save) => isPutBack(save, after)),
    );
  if (after instanceof Layer) await local.show(old, after);
  else await local.show(after);
  await queue.remove(acknowledged);
  await cache.sweep(local.manifest);
}
