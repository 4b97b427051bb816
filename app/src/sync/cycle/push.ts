import { Refusal } from '@pbm/shared/errors/Refusal';
import type { Write } from '@pbm/shared/writes/write';
import { z } from 'zod';
import { requestApi, Unreachable } from '../callApi';
import { setAside } from '../queue/notSavedActions';
import { isWaiting, type Queued, type Receipt } from '../queue/Queued';
import type { ApiRequest } from '../Transport';
import type { CycleParts } from './CycleParts';

// These say "not now". They do not refuse the change.
const TRY_LATER = [401, 408, 429];

const recordReply = z.object({
  id: z.string(),
  number: z.string().nullish(),
});

export const isRestored = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'cursor_unknown';

const refusesChange = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  !TRY_LATER.includes(error.status) &&
  !isRestored(error);

function requestFor(write: Write): ApiRequest {
  const { resource, id, body, updatedAt } = write;
  const path = resource === 'me' ? '/me' : `/${resource}/${id}`;
  switch (write.op) {
    case 'create':
      return {
        method: 'POST',
        path: `/${resource}`,
        body: { ...body, id, updatedAt },
      };
    case 'update':
      return { method: 'PATCH', path, body: { ...body, updatedAt } };
    case 'delete':
      return { method: 'DELETE', path: `${path}?updatedAt=${updatedAt}` };
  }
}

async function send(
  { local, transport }: CycleParts,
  write: Write,
  known: string | undefined,
): Promise<Receipt> {
  const request = { ...requestFor(write), cursor: known };
  const { status, body, cursor } = await requestApi(transport, request);
  const record = recordReply.safeParse(body).data;
  if (!record && status !== 204) throw new Unreachable(status);
  return { revision: local.revision, cursor, number: record?.number };
}

async function handleRefusal(
  parts: CycleParts,
  change: Queued,
  refusal: Refusal,
): Promise<void> {
  const { local, forms } = parts;
  const endWait = forms.take(change.item);
  try {
    // Once part of a save stands, its form must not offer to send it all again.
    if (endWait && local.queue.item(change.item).every(isWaiting)) {
      await local.queue.put(change.item, []);
      await local.show();
      endWait(refusal);
      return;
    }
    await setAside(local, change, refusal.toBody());
    const notSaved = local.notSaved.find(({ key }) => key === change.key);
    if (notSaved) parts.notify({ type: 'refused', notSaved });
  } finally {
    endWait?.();
  }
}

/** Sends the waiting writes in order. Each answer is stored before the next write goes. */
export async function push(parts: CycleParts): Promise<void> {
  const { local, forms } = parts;
  let cursor = local.newestCursor();
  for (const change of local.pending()) {
    const isStillWaiting = local.queue
      .item(change.item)
      .some((each) => each.key === change.key && isWaiting(each));
    if (!isStillWaiting) continue;
    try {
      const sent = await send(parts, change.write, cursor);
      cursor = sent.cursor ?? cursor;
      await local.change(() =>
        local.queue.revise([change], (each) => ({ ...each, sent })),
      );
      if (!local.queue.item(change.item).some(isWaiting)) {
        forms.take(change.item)?.();
      }
    } catch (error) {
      if (!refusesChange(error)) throw error;
      await local.change(() => handleRefusal(parts, change, error));
    }
  }
}
