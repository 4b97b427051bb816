import { Refusal } from '@pbm/shared/errors/Refusal';
import { UNSEEN } from '@pbm/shared/merge/mergeItems';
import type { Values } from '@pbm/shared/merge/Spot';
import { MODELS } from '@pbm/shared/model/models';
import type { AnyRecord, Resource } from '@pbm/shared/records/resources';
import { dequal } from 'dequal';
import type { EndState } from './EndState';
import { mergeRecord } from './mergeRecord';
import type { StartingPoints } from './StartingPoints';

/** Puts into `state` whatever a device's record, or its deletion, has beyond their common starting point. */
export async function takeRecord(
  state: EndState,
  points: StartingPoints,
  {
    resource,
    id,
    mine,
  }: { resource: Resource; id: string; mine: AnyRecord | null },
  digits: number,
): Promise<void> {
  const theirs: Values | undefined = state.get(resource, id);
  const was = points.of(resource, id, theirs);

  if (!mine) {
    // Storing the deletion of an unknown record keeps a device that still has it from bringing it back.
    if (!theirs || dequal(theirs, was)) state.set(resource, id, null);
    else state.clashes.push({ kind: 'deletion', resource, recordId: id });
    return;
  }
  if (dequal(mine, was)) return;

  if (theirs) {
    const { record, clashes } = await mergeRecord(
      resource,
      { was: was ?? UNSEEN, mine, theirs },
      digits,
    );
    state.set(resource, id, record as AnyRecord);
    state.clashes.push(...clashes);
  } else if (!points.wasRemoved(resource, id)) {
    state.set(resource, id, mine);
  } else if (was && was !== UNSEEN) {
    // Whoever deleted it since the restore had not seen this edit.
    state.set(resource, id, mine);
    state.clashes.push({ kind: 'deletion', resource, recordId: id });
  } else {
    state.leaveOut(
      resource,
      id,
      new Refusal('not_found', { detail: MODELS[resource].noun }),
    );
  }
}
