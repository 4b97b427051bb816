import assert from 'node:assert/strict';
import type { Clash } from '@pbm/shared/merge/clashRecords';
import type { Write } from '@pbm/shared/writes/write';
import type { Snapshot } from '../support/readBackend';
import type { Journal } from './Journal';
import {
  asText,
  REMOVED,
  valueAt,
  valuesIn,
  valuesOf,
  valuesOfItem,
} from './valuesOf';

type Entry = readonly [path: string, value: string];

const setOf = (entries: Entry[]): Set<string> =>
  new Set(entries.map((entry) => entry.join(' ')));

function lostIn({
  kind,
  recordId,
  field,
  itemId,
  part,
  values,
}: Clash): Entry[] {
  if (kind === 'deletion') return [[recordId, REMOVED]];
  const path = [recordId, field, itemId, part].filter(Boolean).join('/');
  const lost = values?.lost;
  if (!itemId || part) return [[path, asText(lost)]];
  return lost ? valuesOfItem(path, lost) : [[path, REMOVED]];
}

const heldIn = ({ op, resource, id, body }: Write): Entry[] =>
  op === 'delete' ? [[id, REMOVED]] : [...valuesOf(resource, id, body)];

/** Whether one of `writes` gives the list that the item at `path` belongs to, without that item. */
function leavesOut(writes: Write[], path: string): boolean {
  const [id, field = ''] = path.split('/');
  return writes.some(
    (write) =>
      write.id === id &&
      field in write.body &&
      !valuesOf(write.resource, id, write.body).has(path),
  );
}

/** The rules trim an instalment when its document's total falls, whoever lowers it. */
function mayBeTrimmed({ accepted }: Journal, path: string): boolean {
  const [documentId, field] = path.split('/');
  return (
    field === 'instalments' &&
    accepted.some(({ writes }) =>
      writes.some(
        ({ op, id, body }) =>
          op === 'update' && id === documentId && 'lines' in body,
      ),
    )
  );
}

/** Every value that a user saved is current, was replaced by someone who had seen it, or is shown as lost or not saved. */
export function checkValues(
  journal: Journal,
  listed: Write[],
  backend: Snapshot,
): void {
  const current = valuesIn(backend);
  const notSaved = [...listed, ...journal.discarded];
  const shown = setOf([
    ...[...backend.clashes, ...journal.dismissed].flatMap(lostIn),
    ...notSaved.flatMap(heldIn),
  ]);
  const { accepted, saved } = journal;
  const arrived = setOf(
    accepted.flatMap((save) => save.writes.flatMap(heldIn)),
  );
  const acceptedKeys = new Set(accepted.map(({ key }) => key));

  for (const save of saved) {
    for (const [path, value] of save.entered) {
      const entry = `${path} ${value}`;
      // A refused save replaces nothing on the backend, only what has not got there either.
      const isReplaced = saved.some(
        ({ key = '', replaced }) =>
          replaced.get(path) === value &&
          (acceptedKeys.has(key) || !arrived.has(entry)),
      );
      assert(
        valueAt(current, path) === value ||
          isReplaced ||
          (valueAt(current, path) === REMOVED && mayBeTrimmed(journal, path)) ||
          shown.has(entry) ||
          (value === REMOVED && leavesOut(notSaved, path)),
        `Gone unseen: ${entry}, from ${JSON.stringify(save.edits)}`,
      );
    }
  }
}
