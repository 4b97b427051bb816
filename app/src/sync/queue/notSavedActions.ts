import type { LocalStudio } from '../LocalStudio';
import { correctedEdits } from './correction';
import { editTime } from './editTime';
import { foldEdits } from './foldEdits';
import { groupSaves } from './groupNotSaved';
import type { QueuedSave } from './QueuedSave';
import { queueEdits, type AnyEdit } from './queueEdits';

const savesOf = (local: LocalStudio, key: string): QueuedSave[] =>
  groupSaves(local.queue.inOrder()).get(key) ?? [];

/** Shows whatever reached storage, also when only a part did. */
async function changeGroup(
  local: LocalStudio,
  key: string,
  change: (saves: QueuedSave[]) => Promise<void>,
): Promise<void> {
  // Another tab may have dealt with it.
  await local.queue.load();
  try {
    await change(savesOf(local, key));
  } finally {
    await local.show();
  }
}

async function requeue(
  local: LocalStudio,
  { refused: _, failed: __, ...save }: QueuedSave,
): Promise<void> {
  const writes = save.writes.map((write) => ({
    ...write,
    updatedAt: editTime(local, local.view.overlay, write),
  }));
  const place = local.queue.nextPlace(local.clock.now());
  await local.queue.put({ ...save, writes, place });
}

/** The saves that were folded into others go last, so a crash loses none of their edits. */
async function sendAgain(
  local: LocalStudio,
  saves: readonly QueuedSave[],
  folded: readonly QueuedSave[],
): Promise<void> {
  for (const save of folded) await requeue(local, save);
  const kept = new Set(folded.map(({ key }) => key));
  await local.queue.remove(saves.filter(({ key }) => !kept.has(key)));
}

export const retryGroup = (local: LocalStudio, key: string): Promise<void> =>
  changeGroup(local, key, (all) => {
    // A stuck save is in the queue already, ahead of the saves that wait for it.
    const saves = all.filter(({ refused }) => refused);
    return sendAgain(local, saves, foldEdits(saves));
  });

export const discardGroup = (local: LocalStudio, key: string): Promise<void> =>
  changeGroup(local, key, (saves) => local.queue.remove(saves));

/** Saves a group's first save as `edits` correct it, and sends the rest again behind them. */
export const correctGroup = (
  local: LocalStudio,
  key: string,
  edits: readonly AnyEdit[],
): Promise<void> =>
  changeGroup(local, key, async (saves) => {
    const [first, ...rest] = foldEdits(saves);
    if (!first) return queueEdits(local, edits);
    const { view, newId } = local;
    const corrected = correctedEdits(view.overlay, first, edits, newId);
    await queueEdits(local, corrected, first.key);
    const isReplaced = !local.queue.get(first.key)?.refused;
    const others = saves.filter(
      (each) => !isReplaced || each.key !== first.key,
    );
    await sendAgain(local, others, rest);
  });
