import type { WriteContext, Change } from '@pbm/shared/model/requests/write';
import {
  mergeVersions,
  type RecordVersions,
} from '@pbm/shared/writes/merge/mergeVersions';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { dequal } from 'dequal';
import { join } from 'node:path';
import type { Database } from '../db/Database';
import { notFound } from '../records/applyWrite';
import { withoutPages, withFilesOf, recoverLink } from './albumRecords';
import type { EndState } from './EndState';
import type { StartingPoints } from './StartingPoints';

export interface Recovery {
  db: Database;
  state: EndState;
  points: StartingPoints;
  context: WriteContext;
  /** The folder of the account's albums. */
  albums: string;
}

/** The two values that nobody types, and whose loss a user must still hear of. */
function settleTold(
  { clashes }: EndState,
  { resource, id: recordId }: Change,
  { was, mine, theirs }: RecordVersions,
): Values {
  // A save whose answer was lost can get a second number. The first is the one that a customer may hold.
  const [kept, lost] = [mine.number, theirs.number]
    .filter((each) => each && each !== was?.number)
    .sort();
  if (lost && lost !== kept) {
    const values = { lost, kept };
    clashes.push({
      kind: 'value',
      resource,
      recordId,
      field: 'number',
      values,
    });
    return { number: kept };
  }
  // With no telling whether one hid a customer or the other showed them again, they stay in sight.
  if (
    was ||
    !mine.deletedAt === !theirs.deletedAt ||
    mine.mergedInto ||
    theirs.mergedInto
  )
    return {};
  clashes.push({ kind: 'deletion', resource, recordId });
  return { deletedAt: null };
}

async function takeRecord(
  { state, points, context }: Recovery,
  upload: Change,
): Promise<void> {
  const { resource, id, record: mine } = upload;
  const theirs = state.get(resource, id);
  const was = points.of(upload, theirs);

  if (!mine) {
    // Storing the deletion of an unknown record keeps a device that still has it from bringing it back.
    if (!theirs || dequal(theirs, was)) state.set(resource, id, null);
    else state.bringBack(resource, theirs);
  } else if (theirs) {
    const versions = { was, mine, theirs };
    const { merged, clashes } = await mergeVersions(
      context,
      resource,
      versions,
    );
    state.clashes.push(...clashes);
    state.set(resource, id, {
      ...merged,
      ...settleTold(state, upload, versions),
    });
  } else if (dequal(mine, was)) {
    return;
  } else if (!points.wasRemoved(upload)) {
    state.set(resource, id, mine);
  } else if (was) {
    // Whoever deleted it since the restore had not seen this edit.
    state.bringBack(resource, mine);
  } else {
    state.leaveOut(resource, id, notFound(resource));
  }
}

/** Puts into the end state whatever a device's record, or its deletion, has beyond their common starting point. */
export async function takeUpload(
  recovery: Recovery,
  upload: Change,
): Promise<void> {
  const { db, state, points } = recovery;
  const { resource, id, record } = upload;
  // Neither comes back once it has been deleted: the link was ended on purpose, and the album's files have gone.
  if (
    (resource === 'share-links' || resource === 'albums') &&
    points.wasRemoved(upload)
  )
    return;

  if (resource === 'share-links') {
    const stored = state.get(resource, id);
    // Even a history that is not wanted back may end a link.
    if (stored || !points.isSettled)
      state.set(resource, id, await recoverLink(db, record, stored));
  } else if (points.isSettled) {
    return;
  } else if (resource === 'activity') {
    // A line is only ever added. It goes with its customer, or with what it tells of.
    if (record && !state.get(resource, id)?.customerId)
      state.set(resource, id, record);
  } else if (resource === 'albums' && record) {
    const stored = state.get(resource, id);
    const album = stored
      ? withFilesOf(stored, record)
      : withoutPages(record, join(recovery.albums, id));
    await takeRecord(recovery, { resource, id, record: album });
  } else {
    await takeRecord(recovery, upload);
  }
}
