import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { idsOfOther, lookAlikes } from '@pbm/shared/writes/merge/lookAlikes';
import { withPaperInSight } from '@pbm/shared/writes/merge/paperInSight';
import { withTransfersInSight } from '@pbm/shared/writes/merge/transferInSight';
import {
  countDeletion,
  withWhatWasSeen,
} from '@pbm/shared/writes/merge/withWhatWasSeen';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Write } from '@pbm/shared/model/requests/write';
import { Layer } from '../cache/Layer';
import type { LocalStudio } from '../LocalStudio';
import { editTime, targetOf } from './editTime';
import { contextOf, isRepeat, layWrite, sourceOf } from './layWrite';
import { namesAround } from './namesAround';
import type { QueuedSave } from './QueuedSave';

// What a request adds around its one save.
const ENVELOPE_BYTES = 64;

/** An `Edit` of any resource, or a write that was refused and already says what its user saw. */
export interface AnyEdit extends Pick<
  Write,
  'op' | 'resource' | 'id' | 'seen'
> {
  body?: object;
  opened?: object;
  counted?: Record<string, string>;
}

export const bytesOf = (value: unknown): number =>
  new TextEncoder().encode(JSON.stringify(value)).length;

async function toWrite(
  local: LocalStudio,
  layer: Layer,
  edit: AnyEdit,
): Promise<Write> {
  const { op, resource, id, seen } = edit;
  // The body as the backend will read it.
  const body = JSON.parse(JSON.stringify(edit.body ?? {})) as Write['body'];
  const updatedAt = editTime(local, layer, edit);
  const write = { op, resource, id, body, updatedAt };
  if (seen) return { ...write, seen };
  if (op === 'delete') {
    const removes =
      edit.counted ?? (await countDeletion(contextOf(layer, local), edit));
    return { ...write, seen: { removes } };
  }
  const opened = edit.opened ?? targetOf(layer, edit);
  return withWhatWasSeen(
    write,
    opened && { ...opened },
    layer.user.currency,
    () => local.newId(),
  );
}

/** Lays `write` on `layer`. Where it sends a document, it comes back with what the paper said. */
async function layWithPaper(
  local: LocalStudio,
  layer: Layer,
  write: Write,
): Promise<Write> {
  const before = layer.get('documents', write.id);
  await layWrite(layer, write, local);
  const after = layer.get('documents', write.id);
  const digits = currencyDigits(layer.user.currency);
  return before && after
    ? withPaperInSight(write, [before, after], digits)
    : write;
}

/** Checks one save against the rules, stores it under `key`, and shows it. A create whose id is known is left out. */
export async function queueEdits(
  local: LocalStudio,
  edits: readonly AnyEdit[],
  key = local.newId(),
): Promise<void> {
  if (edits.length > LIMITS.batchWrites) {
    throw new Refusal('too_large', { detail: '1,000 records at once' });
  }
  const { overlay } = local.view;
  const layer = new Layer(overlay);
  const writes: Write[] = [];
  for (const edit of edits) {
    if (isRepeat(layer, edit)) continue;
    const write = await toWrite(local, layer, edit);
    if (write.op === 'delete' && edits.length > 1) {
      write.seen = { ...write.seen, isPart: true };
    }
    writes.push(await layWithPaper(local, layer, write));
  }
  if (writes.length === 0) return;

  const created = writes.filter(({ op }) => op === 'create');
  const alike = await lookAlikes(sourceOf(layer), created);
  const save: QueuedSave = {
    key,
    writes: await withTransfersInSight(
      writes,
      sourceOf(overlay),
      sourceOf(layer),
    ),
    alike: [...new Set(alike.flatMap(idsOfOther))],
    place: local.queue.nextPlace(local.clock.now()),
    about: namesAround(writes, layer, overlay),
  };
  if (bytesOf(save) + ENVELOPE_BYTES > LIMITS.bodyBytes) {
    throw new Refusal('too_large', { detail: '1 MB' });
  }
  await local.queue.put(save);
  local.showSaved(save, layer);
}
