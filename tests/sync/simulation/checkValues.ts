import assert from 'node:assert/strict';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import { derivedId } from '@pbm/shared/helpers/derivedId';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Write } from '@pbm/shared/model/requests/write';
import { lostEditIn } from '../../../app/src/sync/queue/lostEdits';
import type { Edit } from '../../../app/src/sync/StudioSync';
import type { Snapshot } from '../support/readBackend';
import { mergedGroups } from './checkMerges';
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
  if (kind === 'edit') return [];
  if (kind === 'deletion') return [[recordId, REMOVED]];
  const path = [recordId, field, itemId, part].filter(Boolean).join('/');
  const lost = values?.lost;
  if (!itemId || part) return [[path, asText(lost)]];
  return lost ? valuesOfItem(path, lost) : [[path, REMOVED]];
}

const heldIn = ({ op, resource, id, body }: Write): Entry[] =>
  op === 'delete' ? [[id, REMOVED]] : [...valuesOf(resource, id, body)];

const writesIn = ({ write, transfer }: LostEdit): Write[] =>
  transfer?.map((row) => ({
    ...write,
    id: String(row.id),
    body: recordToWire('payments', row, 2),
  })) ?? [write];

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

function payerOf(edit: Edit): string {
  const { body, opened } = edit as { body?: object; opened?: object };
  return ({ ...opened, ...body } as { customerId?: string }).customerId ?? '';
}

/** An order brings back its hidden customer. */
const mayBeRestored = ({ accepted }: Journal, id: string): boolean =>
  accepted.some(({ writes }) =>
    writes.some(
      ({ resource, body }) => resource === 'orders' && body.customerId === id,
    ),
  );

/** Every value that a user saved is current, was replaced by someone who had seen it, or is shown as lost or not saved. */
export function checkValues(
  journal: Journal,
  listed: Write[],
  backend: Snapshot,
): void {
  const groups = mergedGroups(journal);
  // After a merge, either customer's id names the same person.
  const merged = (text = ''): string =>
    text.replace(/[\w-]{36}/, (id) => groups.get(id) ?? id);
  const current = valuesIn(backend);
  // Dismissing a lost edit on any device also takes it off its own device's list.
  const dismissedEdits = journal.dismissed
    .filter(({ kind }) => kind === 'edit')
    .flatMap((clash) => writesIn(lostEditIn(clash)));
  const notSaved = [...listed, ...journal.discarded, ...dismissedEdits];
  const shown = setOf(
    [
      ...[...backend.clashes, ...journal.dismissed].flatMap(lostIn),
      ...notSaved.flatMap(heldIn),
    ].map(([path, value]) => [path, merged(value)]),
  );
  const { accepted, saved } = journal;
  // A restore can take back a save that had arrived, and it may be refused when it is sent again.
  const lastAnswers = new Map(
    journal.deliveries.map((each) => [each.key, each]),
  );
  const arrived = setOf(
    accepted
      .filter(({ key }) => !lastAnswers.get(key)?.error)
      .flatMap((save) => save.writes.flatMap(heldIn)),
  );
  const acceptedKeys = new Set(accepted.map(({ key }) => key));

  for (const save of saved) {
    for (const [path, value] of save.entered) {
      // `checkMerges` follows these customers' own details.
      if (groups.has(path.split('/')[0])) continue;
      const entry = `${path} ${value}`;
      // A refused save replaces nothing on the backend, only what has not got there either.
      const isReplaced = saved.some(
        ({ key = '', replaced }) =>
          merged(replaced.get(path)) === merged(value) &&
          (acceptedKeys.has(key) || !arrived.has(entry)),
      );
      const isTrimmedInSight =
        valueAt(current, path) === REMOVED &&
        saved.some(
          ({ key = '', trimmable }) =>
            acceptedKeys.has(key) && trimmable.get(path) === value,
        );
      // A merge fills in who paid, so that a receipt keeps the name that it had.
      const isPayerKept =
        path.endsWith('/paidBy') &&
        value === asText(null) &&
        save.edits.some(
          (edit) => path.startsWith(edit.id) && groups.has(payerOf(edit)),
        );
      // An invoice outlives its order, and may then be deleted in turn.
      const isUnlinked =
        path.endsWith('/orderId') &&
        (current.has(path)
          ? current.get(path) === asText(null) &&
            !current.has(JSON.parse(value) as string)
          : saved.some(({ replaced }) => replaced.get(path) === asText(null)));
      // A recovery lists a record that has been deleted since as a new one.
      const [id, ...spot] = path.split('/');
      const paths = [path, [derivedId(id), ...spot].join('/')];
      assert(
        merged(valueAt(current, path)) === merged(value) ||
          (value !== REMOVED &&
            merged(valueAt(current, paths[1])) === merged(value)) ||
          (value === REMOVED && mayBeRestored(journal, path)) ||
          isReplaced ||
          isPayerKept ||
          isUnlinked ||
          isTrimmedInSight ||
          paths.some((each) => shown.has(`${each} ${merged(value)}`)) ||
          (value === REMOVED && leavesOut(notSaved, path)),
        `Gone unseen: ${entry}, from ${JSON.stringify(save.edits)}`,
      );
    }
  }
}
