import { toInstant } from '@pbm/shared/dates/day';
import type { ErrorBody } from '@pbm/shared/errors/Refusal';
import type { Write } from '@pbm/shared/writes/write';
import type { LocalStudio } from '../LocalStudio';
import { dependants } from './dependants';
import { dropUndone, foldEdits } from './foldEdits';
import { isWaiting, type Queued } from './Queued';
import { Stamper, type Placed } from './Stamper';

const membersOf = (local: LocalStudio, group: string): Queued[] =>
  local.queue.inOrder().filter(({ refused }) => refused?.group === group);

/** Shows whatever reached storage, also when only a part did. */
async function reviseAndShow(
  local: LocalStudio,
  changes: readonly Queued[],
  revise: (change: Queued) => Queued | null,
): Promise<void> {
  try {
    await local.queue.revise(changes, revise);
  } finally {
    await local.show();
  }
}

/** Moves a refused write to Not saved, with all that depends on it. */
export function setAside(
  local: LocalStudio,
  change: Queued,
  reason: ErrorBody,
): Promise<void> {
  const at = toInstant(local.clock.now());
  const refused = { group: change.key, reason, at };
  const others = local
    .pending()
    .filter((each) => isWaiting(each) && each.key !== change.key);
  // The cause goes last: after a crash it is refused again, and joins the same group.
  const group = [...dependants([change.write], others).reverse(), change];
  return reviseAndShow(local, group, (each) => ({ ...each, refused }));
}

/** Another phone may have put a record back first, and a final status takes no more steps. */
function isPastStep(
  { studio }: LocalStudio,
  { resource, id, body }: Write,
): boolean {
  if (resource !== 'documents' && resource !== 'orders') return false;
  const status = studio.get(resource, id)?.status;
  return 'status' in body && (status === 'void' || status === 'cancelled');
}

export async function retryGroup(
  local: LocalStudio,
  group: string,
): Promise<void> {
  const members = membersOf(local, group);
  const stamper = new Stamper(local, local.view.overlay);
  const retried = new Map<string, Placed>();
  for (const { key, write, recreates } of foldEdits(dropUndone(members))) {
    retried.set(
      key,
      recreates ? stamper.place(write) : await stamper.stamp(write),
    );
  }
  // A create is revised before the edits that it took in go, so a crash loses none of them.
  return reviseAndShow(local, members, (change) => {
    if (!change.refused) return change;
    if (change.recreates && isPastStep(local, change.write)) return null;
    const placed = retried.get(change.key);
    return placed ? { ...change, ...placed, refused: undefined } : null;
  });
}

const dropIfRefused = (change: Queued): Queued | null =>
  change.refused ? null : change;

export const discardGroup = (
  local: LocalStudio,
  group: string,
): Promise<void> =>
  reviseAndShow(local, membersOf(local, group), dropIfRefused);

/** A record that has been created anew replaces its refused create, and the edits behind that. */
export async function dropReplaced(
  local: LocalStudio,
  saved: readonly Queued[],
): Promise<void> {
  const created = new Set(
    saved.flatMap(({ write }) => (write.op === 'create' ? write.id : [])),
  );
  const isListed = local.notSaved.some(({ writes }) =>
    writes.some(({ id }) => created.has(id)),
  );
  if (!isListed) return;
  const replaced = local.queue
    .inOrder()
    .filter(({ refused, write }) => refused && created.has(write.id));
  await reviseAndShow(local, replaced, dropIfRefused);
}
