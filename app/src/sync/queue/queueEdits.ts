import { Refusal } from '@pbm/shared/errors/Refusal';
import { LIMITS } from '@pbm/shared/limits';
import type { Write } from '@pbm/shared/writes/write';
import { Layer } from '../cache/Layer';
import type { LocalStudio } from '../LocalStudio';
import type { Edit } from '../StudioSync';
import { isRepeat, layWrite } from './layWrite';
import type { Queued } from './Queued';
import { Stamper } from './Stamper';

// A request adds the id and a stamp to a body.
const STAMP_BYTES = 64;

/** The edits as the backend will read them. One save is one stored value, so the limit is on all of it. */
function throughJson(edits: readonly Edit[]): Omit<Write, 'updatedAt'>[] {
  const text = JSON.stringify(edits.map((edit) => ({ body: {}, ...edit })));
  if (new TextEncoder().encode(text).length + STAMP_BYTES > LIMITS.bodyBytes) {
    throw new Refusal('too_large', { detail: '1 MB' });
  }
  return JSON.parse(text) as Omit<Write, 'updatedAt'>[];
}

/** Checks one save and stores it as one item. Returns its writes, less any repeated create. */
export async function queueEdits(
  local: LocalStudio,
  edits: readonly Edit[],
): Promise<Queued[]> {
  const item = local.newId();
  const layer = new Layer(local.view.overlay);
  const stamper = new Stamper(local, layer);
  const saved: Queued[] = [];
  for (const edit of throughJson(edits)) {
    if (isRepeat(layer, edit)) continue;
    const { place, write } = await stamper.stamp(edit);
    await layWrite(layer, write, local);
    saved.push({ key: `${item}.${saved.length}`, item, place, write });
  }
  if (saved.length > 0) {
    await local.queue.put(item, saved);
    local.showSaved(saved, layer);
  }
  return saved;
}
