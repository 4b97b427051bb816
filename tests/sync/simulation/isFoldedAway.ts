import { isDeepStrictEqual } from 'node:util';
import type { Write } from '@pbm/shared/writes/write';
import type { Journal, Told } from './Journal';

const bodyOf = ({ edit }: Told): object => ('body' in edit ? edit.body : {});

/** Whether `write` is a create with this edit, and perhaps later ones of the same phone, merged in. */
function holds(journal: Journal, told: Told, write: Write): boolean {
  const { edit, phone } = told;
  if (write.op !== 'create' || write.id !== edit.id || edit.op === 'delete')
    return false;
  const since = journal.told
    .slice(journal.told.indexOf(told))
    .filter((each) => each.phone === phone && each.edit.id === edit.id);
  return Object.keys(bodyOf(told)).every((field) =>
    since.some(
      (each) =>
        field in bodyOf(each) &&
        isDeepStrictEqual(Reflect.get(bodyOf(each), field), write.body[field]),
    ),
  );
}

/** Whether Not saved explains an edit that was never sent as it was made. */
export function isFoldedAway(
  journal: Journal,
  told: Told,
  listed: readonly Write[],
): boolean {
  const { retried, discarded } = journal;
  const ops = retried
    .filter(({ id }) => id === told.edit.id)
    .map(({ op }) => op);
  if (ops.includes('create') && ops.includes('delete')) return true;
  // A create that was retried must still turn up: accepted, listed again or discarded.
  const taken = journal.accepted
    .map(({ write }) => write)
    .filter(({ id }) => id === told.edit.id && ops.includes('create'));
  return [...taken, ...listed, ...discarded].some((write) =>
    holds(journal, told, write),
  );
}
