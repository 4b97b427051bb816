import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  countDeletion,
  withWhatWasSeen,
} from '@pbm/shared/writes/merge/withWhatWasSeen';
import { idOfPosition } from '@pbm/shared/model/fillFields';
import type { Write } from '@pbm/shared/model/requests/write';
import { Layer } from '../cache/Layer';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';
import { recordOf, targetOf } from './editTime';
import { replay, contextOf } from './layWrite';
import { namesAround } from './namesAround';
import { inQueueOrder, type QueuedSave, type Rejection } from './QueuedSave';

/** One write as release 0.1 stored it. The writes of one save share an `item`, which is their storage key. */
export interface Format1Change {
  key: string;
  item: string;
  place: number;
  write: Write;
  sent?: { revision: string; cursor?: string; number?: string | null };
  refused?: Rejection;
}

/** Format 1 did not keep what its user saw. The cache stands in for that, unless it was pulled after the write was made. */
async function upgradeWrite(
  local: LocalStudio,
  records: Records,
  { write, place, refused }: Format1Change,
): Promise<Write> {
  const syncedAt = Date.parse(local.manifest?.syncedAt ?? '');
  const wasInSight = !refused && syncedAt <= place;
  if (write.op === 'delete') {
    const context = contextOf(records, local);
    const removes = wasInSight ? await countDeletion(context, write) : {};
    return { ...write, seen: { removes } };
  }
  const opened = write.op === 'update' ? targetOf(records, write) : undefined;
  // The write may have arrived already. The database's migration has then given its lines these ids.
  const newId = (position: number): string => {
    const id = idOfPosition(position);
    return JSON.stringify(opened ?? {}).includes(id) ? local.newId() : id;
  };
  const { currency } = records.user;
  const upgraded = withWhatWasSeen(
    write,
    opened && { ...opened },
    currency,
    newId,
  );
  return wasInSight ? upgraded : { ...upgraded, seen: {} };
}

/**
 * Stores a format 1 queue as saves, of one write each, as that release sent them. The old keys go last,
 * and a crash before that repeats the work under the same new keys.
 */
export async function upgradeQueue(
  local: LocalStudio,
  replica: Records,
): Promise<void> {
  const { queue } = local;
  const shown = new Layer(replica);
  for (const change of queue.format1.sort(inQueueOrder)) {
    const { key, place, sent, refused } = change;
    const write = await upgradeWrite(local, shown, change).catch(
      (error: unknown) => {
        if (error instanceof Refusal) return { ...change.write, seen: {} };
        throw error;
      },
    );
    const writes = [write];
    const after = await replay(shown, [{ writes }], local);
    const about = namesAround(writes, after, shown);
    const save: QueuedSave = { key: `${key}.2`, place, writes, about };
    const numbers = sent?.number ? { [write.id]: sent.number } : {};
    if (refused) save.refused = { ...refused, record: recordOf(after, write) };
    else if (sent) save.sent = { ...sent, numbers };
    if (local.isPending(save))
      shown.apply(after.changes.values(), after.changedUser);
    if (!queue.get(save.key)) await queue.put(save);
  }
  await queue.remove(queue.format1.map(({ item }) => ({ key: item })));
  queue.format1 = [];
}
