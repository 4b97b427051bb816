import { Refusal } from '@pbm/shared/errors/Refusal';
import { CURSOR_HEADER } from '@pbm/shared/records/syncPage';
import type { Write } from '@pbm/shared/writes/write';
import { z } from 'zod';
import { callApi, Unreachable } from '../callApi';
import { setAside } from '../queue/notSavedActions';
import { isWaiting, type Queued, type Receipt } from '../queue/Queued';
import type { Method } from '../Transport';
import type { Session } from './Session';

// These say "not now". They do not refuse the change.
const TRY_LATER = [401, 408, 429];

const recordReply = z.object({
  id: z.string(),
  updatedAt: z.string().optional(),
  number: z.string().nullish(),
});

export const isRestored = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'cursor_unknown';

const refusesChange = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  !TRY_LATER.includes(error.status) &&
  !isRestored(error);

function requestFor(write: Write): [Method, string, object?] {
  const { resource, id, body, updatedAt } = write;
  const path = resource === 'me' ? '/me' : `/${resource}/${id}`;
  switch (write.op) {
    case 'create':
      return ['POST', `/${resource}`, { ...body, id, updatedAt }];
    case 'update':
      return ['PATCH', path, { ...body, updatedAt }];
    case 'delete':
      return ['DELETE', `${path}?updatedAt=${updatedAt}`];
  }
}

async function send(
  { local, transport }: Session,
  write: Write,
): Promise<Receipt> {
  const { manifest, revision } = local;
  const [method, path, body] = requestFor(write);
  const headers = manifest ? { [CURSOR_HEADER]: manifest.cursor } : undefined;
  const reply = await callApi(transport, method, path, body, headers);
  if (reply === undefined) return { revision };
  const record = recordReply.safeParse(reply).data;
  if (!record) throw new Unreachable(200);
  return { revision, updatedAt: record.updatedAt, number: record.number };
}

async function handleRefusal(
  session: Session,
  change: Queued,
  refusal: Refusal,
): Promise<void> {
  const { local, forms } = session;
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
    if (notSaved) session.notify({ type: 'refused', notSaved });
  } finally {
    endWait?.();
  }
}

/** Sends the waiting writes in order. Each answer is stored before the next write goes. */
export async function push(session: Session): Promise<void> {
  const { local, forms } = session;
  for (const change of local.pending()) {
    const isStillWaiting = local.queue
      .item(change.item)
      .some((each) => each.key === change.key && isWaiting(each));
    if (!isStillWaiting) continue;
    try {
      const sent = await send(session, change.write);
      await local.change(() =>
        local.queue.revise([change], (each) => ({ ...each, sent })),
      );
      if (!local.queue.item(change.item).some(isWaiting)) {
        forms.take(change.item)?.();
      }
    } catch (error) {
      if (!refusesChange(error)) throw error;
      await local.change(() => handleRefusal(session, change, error));
    }
  }
}
