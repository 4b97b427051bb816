import { toInstant } from '@pbm/shared/dates/day';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { planWrite } from '@pbm/shared/writes/planWrite';
import type { RecordSource, Write } from '@pbm/shared/writes/write';
import { Layer } from '../cache/Layer';
import type { Records } from '../cache/Records';
import type { Clock } from '../Clock';
import type { Queued } from './Queued';

export interface Planning {
  clock: Clock;
  newId: () => string;
}

export const sourceOf = (records: Records): RecordSource => ({
  user: records.user,
  get: (resource, id) => Promise.resolve(records.get(resource, id)),
  list: (resource, link, id) =>
    Promise.resolve(records.list(resource, link, id)),
  all: (resource) => Promise.resolve(records.all(resource)),
});

export const isRepeat = (
  records: Records,
  { op, resource, id }: Pick<Write, 'op' | 'resource' | 'id'>,
): boolean =>
  op === 'create' &&
  resource !== 'me' &&
  (records.get(resource, id) !== undefined || records.wasRemoved(resource, id));

/** Adds all that `write` changes to `layer`, or throws the Refusal that the backend would. */
export async function layWrite(
  layer: Layer,
  write: Write,
  { clock, newId }: Planning,
): Promise<void> {
  const now = toInstant(clock.now());
  const outcome = await planWrite(
    { source: sourceOf(layer), now, newId },
    write,
  );
  layer.apply(outcome.changes, outcome.user);
}

export async function replay(
  base: Records,
  queue: readonly Queued[],
  planning: Planning,
): Promise<Layer> {
  const layer = new Layer(base);
  for (const { write } of queue) {
    if (isRepeat(layer, write)) continue;
    try {
      await layWrite(layer, write, planning);
    } catch (error) {
      // A write that no longer fits is not shown. The backend has the last word on it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return layer;
}
