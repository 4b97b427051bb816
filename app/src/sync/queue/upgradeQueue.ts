import { compareText } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  countDeletion,
  withWhatWasSeen,
} from '@pbm/shared/writes/merge/withWhatWasSeen';
import { idOfPosition } from '@pbm/shared/model/fillFields';
import type { Write } from '@pbm/shared/model/requests/write';
import { Layer } from '../cache/Layer';
import type { Records } from '../cache/Records';
import { getOrAdd } from '../getOrAdd';
import type { LocalStudio } from '../LocalStudio';
import { targetOf } from './editTime';
import { contextOf, laySave } from './layWrite';
import { namesAround } from './namesAround';
import type { QueuedSave, Rejection } from './QueuedSave';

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

/** The writes of one save went one by one, so those that were taken, refused and not yet sent become a save each. */
function splitIntoSaves(changes: readonly Format1Change[]): Format1Change[][] {
  const saves = new Map<string, Format1Change[]>();
  const inOrder = [...changes].sort(
    (a, b) => a.place - b.place || compareText(a.key, b.key),
  );
  for (const change of inOrder) {
    const { item, sent, refused } = change;
    const fate = JSON.stringify([item, sent?.revision, refused?.group]);
    getOrAdd(saves, fate, () => []).push(change);
  }
  return Array.from(saves.values());
}

async function upgradeSave(
  local: LocalStudio,
  shown: Layer,
  changes: readonly Format1Change[],
): Promise<QueuedSave[]> {
  const [first, last] = [changes[0], changes.at(-1)];
  if (!first || !last) return [];
  const after = new Layer(shown);
  const writes: Write[] = [];
  const numbers: Record<string, string> = {};
  for (const change of changes) {
    const write = await upgradeWrite(local, after, change).catch(
      (error: unknown) => {
        if (error instanceof Refusal) return { ...change.write, seen: {} };
        throw error;
      },
    );
    writes.push(write);
    await laySave(after, { writes: [write] }, local);
    if (change.sent?.number) numbers[write.id] = change.sent.number;
  }
  const { sent, refused } = last;
  const about = namesAround(writes, after, shown);
  const save = { key: `${first.key}.2`, place: first.place, writes, about };
  const { resource, id } = first.write;
  if (refused) {
    const record = resource === 'me' ? undefined : after.get(resource, id);
    return [{ ...save, refused: { ...refused, record } }];
  }
  if (!sent || sent.revision === local.revision) {
    shown.apply(after.changes.values(), after.changedUser);
  }
  if (!sent) return [save];
  const { revision, cursor } = sent;
  return [{ ...save, sent: { revision, cursor, numbers } }];
}

/** Stores a format 1 queue as saves. The old keys go last, and a crash before that repeats the work under the same new keys. */
export async function upgradeQueue(
  local: LocalStudio,
  replica: Records,
): Promise<void> {
  const { queue } = local;
  const shown = new Layer(replica);
  for (const changes of splitIntoSaves(queue.format1)) {
    for (const save of await upgradeSave(local, shown, changes)) {
      if (!queue.get(save.key)) await queue.put(save);
    }
  }
  await queue.remove(queue.format1.map(({ item }) => ({ key: item })));
  queue.format1 = [];
}
