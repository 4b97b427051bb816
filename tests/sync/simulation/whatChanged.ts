import type { Edit } from '../../../app/src/sync/StudioSync';
import type { Saved } from './Journal';
import { PRESENT, REMOVED, valueAt, valuesOf, type Values } from './valuesOf';

const within = (values: Values, path: string): [string, string][] =>
  [...values].filter(([other]) => `${other}/`.startsWith(`${path}/`));

const mayTrim = (edit: Edit): boolean =>
  edit.op === 'update' &&
  ['lines', 'discount', 'taxRate', 'dueDate'].some((name) => name in edit.body);

/** What a user changed with `edits`, looking at `inSight`. The records in `vanished` left the screen with the save. */
export function whatChanged(
  edits: Edit[],
  inSight: Values,
  vanished: string[],
): Pick<Saved, 'entered' | 'replaced' | 'trimmable'> {
  const entered: Values = new Map();
  const removed = [...vanished];
  for (const edit of edits) {
    if (edit.op === 'delete') {
      if (edit.resource !== 'clashes') entered.set(edit.id, REMOVED);
      continue;
    }
    const values = valuesOf(edit.resource, edit.id, edit.body);
    for (const [path, value] of values) entered.set(path, value);
    for (const field of Object.keys(edit.body)) {
      for (const [path, value] of within(inSight, `${edit.id}/${field}`)) {
        if (value !== PRESENT || values.has(path)) continue;
        entered.set(path, REMOVED);
        removed.push(path);
      }
    }
  }
  const replaced: Values = new Map(
    removed.flatMap((path) => within(inSight, path)),
  );
  for (const [path, value] of entered) {
    if (valueAt(inSight, path) === value) entered.delete(path);
    else replaced.set(path, valueAt(inSight, path));
  }
  const trimmable: Values = new Map(
    edits
      .filter(mayTrim)
      .flatMap(({ id }) => within(inSight, `${id}/instalments`)),
  );
  return { entered, replaced, trimmable };
}
