import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Save } from '@pbm/shared/model/requests/saves';
import { planWrite } from '@pbm/shared/writes/planWrite';
import type {
  RecordSource,
  Write,
  WriteContext,
} from '@pbm/shared/model/requests/write';
import { Layer } from '../cache/Layer';
import type { Records } from '../cache/Records';
import type { Clock } from '../Clock';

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
  some: (resource, test) => Promise.resolve(records.all(resource).some(test)),
});

export const contextOf = (
  records: Records,
  { clock, newId }: Planning,
): WriteContext => ({
  source: sourceOf(records),
  now: toInstant(clock.now()),
  newId,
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
  planning: Planning,
): Promise<void> {
  const outcome = await planWrite(contextOf(layer, planning), write);
  layer.apply(outcome.changes, outcome.user);
}

/** Adds a whole save to `layer`, or none of it. The backend has the last word on one that no longer fits. */
export async function laySave(
  layer: Layer,
  { writes }: Pick<Save, 'writes'>,
  planning: Planning,
): Promise<void> {
  const own = new Layer(layer);
  try {
    for (const write of writes) {
      if (!isRepeat(own, write)) await layWrite(own, write, planning);
    }
    layer.apply(own.changes.values(), own.changedUser);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

export async function replay(
  base: Records,
  saves: readonly Pick<Save, 'writes'>[],
  planning: Planning,
): Promise<Layer> {
  const layer = new Layer(base);
  for (const save of saves) await laySave(layer, save, planning);
  return layer;
}
