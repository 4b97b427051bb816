import { CREATE_BODIES } from '@pbm/shared/schemas/bodies';
import type { Queued } from './Queued';

// Only neighbours are merged: a write in between may need the record as it then was.
// What a restore took is left alone, since it is already in an order that the rules allow.
const follows = (change: Queued, earlier: Queued): boolean =>
  change.write.id === earlier.write.id &&
  !change.recreates &&
  !earlier.recreates;

function canFold(create: Queued, edit: Queued): boolean {
  const { op, resource } = create.write;
  if (op !== 'create' || resource === 'me') return false;
  if (edit.write.op !== 'update' || !follows(edit, create)) return false;
  // A status moves by steps of its own.
  return Object.keys(edit.write.body).every(
    (field) => field !== 'status' && field in CREATE_BODIES[resource].shape,
  );
}

/** A refused group with each create as the edits straight behind it left it. */
export function foldEdits(group: readonly Queued[]): Queued[] {
  const folded: Queued[] = [];
  for (const change of group) {
    const last = folded.at(-1);
    if (last && canFold(last, change)) {
      const body = { ...last.write.body, ...change.write.body };
      folded[folded.length - 1] = { ...last, write: { ...last.write, body } };
    } else {
      folded.push(change);
    }
  }
  return folded;
}

/** A refused group without the records that it creates only to delete them. */
export function dropUndone(group: readonly Queued[]): Queued[] {
  const kept: Queued[] = [];
  for (const change of group) {
    const start = kept.findLastIndex((each) => !follows(change, each)) + 1;
    if (change.write.op === 'delete' && kept[start]?.write.op === 'create') {
      kept.length = start;
    } else {
      kept.push(change);
    }
  }
  return kept;
}
