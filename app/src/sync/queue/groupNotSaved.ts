import { compareText } from '@pbm/shared/helpers/dates/day';
import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type { NotSaved } from '../StudioSync';
import { foldEdits } from './foldEdits';
import { isStuck, type QueuedSave } from './QueuedSave';
import { recordsNeededBy } from './recordsNeededBy';
import { transferRecordedBy } from './refusedMoney';

/** By the key of the first: each refused save, with those that need a record which it would have created. */
export function groupSaves(
  queue: readonly QueuedSave[],
): Map<string, QueuedSave[]> {
  const groups = new Map<string, QueuedSave[]>();
  const groupOfRecord = new Map<string, string>();
  for (const save of queue) {
    if (isStuck(save)) groups.set(save.key, [save]);
    if (!save.refused) continue;
    const key =
      save.refused.group ??
      recordsNeededBy(save)
        .map((id) => groupOfRecord.get(id))
        .find(Boolean) ??
      save.key;
    getOrAdd(groups, key, () => []).push(save);
    for (const { op, id } of save.writes) {
      if (op === 'create') groupOfRecord.set(id, key);
    }
  }
  return groups;
}

function asNotSaved(key: string, saves: QueuedSave[]): NotSaved[] {
  const folded = foldEdits(saves);
  const [first] = folded;
  const cause = first?.refused ?? first?.failed;
  if (!first || !cause) return [];
  const { reason, at, record, transfer } = cause;
  const about = new Map(
    folded.flatMap((save) => save.about.map((each) => [each.id, each])),
  );
  return [
    {
      key,
      reason,
      at,
      isStuck: !first.refused,
      writes: folded.flatMap(({ writes }) => writes),
      about: Array.from(about.values()),
      atFault: first.writes[reason.index ?? 0],
      record,
      transfer,
      recorded: first.refused && transferRecordedBy(first),
      inSight: first.alike,
    },
  ];
}

/** The Not saved list, newest first. */
export const groupNotSaved = (queue: readonly QueuedSave[]): NotSaved[] =>
  Array.from(groupSaves(queue))
    .flatMap(([key, saves]) => asNotSaved(key, saves))
    .sort((a, b) => compareText(b.at, a.at));

/** Refused saves that only made a record and deleted it again, so that nothing is left to tell. */
export const undoneSaves = (queue: readonly QueuedSave[]): QueuedSave[] =>
  Array.from(groupSaves(queue).values())
    .filter((saves) => foldEdits(saves).length === 0)
    .flat();
