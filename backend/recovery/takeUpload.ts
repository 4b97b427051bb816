import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { UNSEEN } from '@pbm/shared/writes/merge/mergeItems';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { MODELS } from '@pbm/shared/model/models';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { recoverLink, withFilesOf, withoutPages } from './albumRecords';
import type { EndState } from './EndState';
import { mergeRecord } from './mergeRecord';
import { takeChangeLine } from './settleChangeLines';
import type { StartingPoints } from './StartingPoints';

export interface Merge {
  db: Database;
  state: EndState;
  points: StartingPoints;
  digits: number;
  /** The folder of the account's albums. */
  albums: string;
}

async function takeRecord(
  { state, points, digits }: Merge,
  resource: Resource,
  id: string,
  mine: AnyRecord | null,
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
    state.bringBack(resource, mine);
  } else {
    state.leaveOut(
      resource,
      id,
      new Refusal('not_found', { detail: MODELS[resource].noun }),
    );
  }
}

/** Puts into the end state whatever a device's record, or its deletion, has beyond their common starting point. */
export async function takeUpload(
  merge: Merge,
  { resource, id, record }: Change,
): Promise<void> {
  const { db, state, points } = merge;
  // Neither comes back once it has been deleted: the link was ended on purpose, and the album's files have gone.
  if (
    (resource === 'share-links' || resource === 'albums') &&
    points.wasRemoved(resource, id)
  )
    return;

  if (resource === 'share-links') {
    const stored = state.get(resource, id);
    // Even a history that is not wanted back may end a link.
    if (!stored && points.isSettled) return;
    const link = await recoverLink(db, record, stored);
    if (link !== undefined) state.set(resource, id, link);
  } else if (points.isSettled) {
    return;
  } else if (resource === 'activity') {
    takeChangeLine(state, record);
  } else if (resource === 'albums' && record) {
    const stored = state.get(resource, id);
    const album = stored
      ? withFilesOf(stored, record)
      : withoutPages(record, join(merge.albums, id));
    await takeRecord(merge, resource, id, album);
  } else {
    await takeRecord(merge, resource, id, record);
  }
}
