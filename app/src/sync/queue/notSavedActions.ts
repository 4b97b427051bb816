import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import { dismissal } from '../clashEdits';
import type { LocalStudio } from '../LocalStudio';
import { correctedEdits } from './correction';
import { editTime } from './editTime';
import { foldEdits } from './foldEdits';
import { groupNotSaved, groupSaves } from './groupNotSaved';
import { dismissalElsewhere, lostEditIn } from './lostEdits';
import { bringingBack } from './madeAgain';
import type { QueuedSave } from './QueuedSave';
import { queueEdits, type AnyEdit } from './queueEdits';
import { transferRecordedBy } from './refusedMoney';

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

export const removeGroup = (local: LocalStudio, key: string): Promise<void> =>
  changeGroup(local, key, (saves) => local.queue.remove(saves));

const settling = (local: LocalStudio, saves: QueuedSave[]): AnyEdit[] =>
  dismissalElsewhere(local.view.overlay, groupNotSaved(saves)[0]);

/** Money that was refused only because it needs the discarded record stays, and is then listed by itself. */
export const discardGroup = (local: LocalStudio, key: string): Promise<void> =>
  changeGroup(local, key, async (saves) => {
    await queueEdits(local, settling(local, saves));
    const rows = foldEdits(saves)
      .slice(1)
      .flatMap((save) => transferRecordedBy(save) ?? []);
    const spared = new Set(rows.map(({ id }) => id));
    await local.queue.remove(
      saves.filter(({ writes }) => !writes.some(({ id }) => spared.has(id))),
    );
  });

export async function takeLostEdit(
  local: LocalStudio,
  clash: Clash,
): Promise<void> {
  const { overlay } = local.view;
  // A second tap finds it settled.
  if (!overlay.get('clashes', clash.id)) return;
  const edits = bringingBack(overlay, lostEditIn(clash));
  await queueEdits(local, [...edits, dismissal(clash)]);
}

/** Saves a group's first save as `edits` correct it, and sends the rest again behind them. */
export const correctGroup = (
  local: LocalStudio,
  key: string,
  edits: readonly AnyEdit[],
): Promise<void> =>
  changeGroup(local, key, async (saves) => {
    const [first, ...rest] = foldEdits(saves);
    if (!first) return queueEdits(local, edits);
    const corrected = correctedEdits(local.view.overlay, first, edits);
    await queueEdits(
      local,
      [...corrected, ...settling(local, saves)],
      first.key,
    );
    const isReplaced = !local.queue.get(first.key)?.refused;
    const others = saves.filter(
      (each) => !isReplaced || each.key !== first.key,
    );
    await sendAgain(local, others, rest);
  });
