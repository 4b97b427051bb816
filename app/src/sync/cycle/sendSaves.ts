import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type { Save, SaveResult } from '@pbm/shared/model/requests/saves';
import { z } from 'zod';
import { errorBody, requestApi, Unreachable } from '../callApi';
import type { LocalStudio } from '../LocalStudio';
import { recordOf } from '../queue/editTime';
import { splitTransferOf } from '../queue/lostEdits';
import type { QueuedSave, Rejection } from '../queue/QueuedSave';
import type { CycleParts } from './CycleParts';

const reply = z.object({
  results: z.array(
    z.object({
      error: errorBody.optional(),
      numbers: z.record(z.string(), z.string()).optional(),
    }),
  ),
});

/** A save that is retried or corrected has a new place, and so is new to the backend. */
export const asSent = ({ key, place, writes, alike }: QueuedSave): Save => ({
  key: `${key}@${place}`,
  writes,
  alike,
});

function rejectionOf(
  { clock, view }: LocalStudio,
  { writes }: QueuedSave,
  reason: ErrorBody,
): Rejection {
  const atFault = writes[reason.index ?? 0];
  const record = atFault && recordOf(view.overlay, atFault);
  const transfer = atFault && splitTransferOf(view.overlay, atFault);
  return { reason, at: toInstant(clock.now()), record, transfer };
}

/** Sends `saves` in one request and stores each one's answer. Returns the backend's new cursor. */
export async function sendSaves(
  { local, transport }: CycleParts,
  saves: readonly QueuedSave[],
  known: string | undefined,
  onRefused: (key: string) => void,
): Promise<string | undefined> {
  const { status, body, cursor } = await requestApi(transport, {
    method: 'POST',
    path: '/sync',
    body: { saves: saves.map(asSent) },
    cursor: known,
  });
  const results = reply.safeParse(body).data?.results;
  if (results?.length !== saves.length) throw new Unreachable(status);

  const answers = new Map<string, SaveResult | undefined>(
    saves.map(({ key }, index) => [key, results[index]]),
  );
  await local.change(() =>
    local.queue.revise(saves, (save) => {
      const { error, numbers } = answers.get(save.key) ?? {};
      if (error) onRefused(save.key);
      return error
        ? { ...save, refused: rejectionOf(local, save, error) }
        : { ...save, sent: { revision: local.revision, cursor, numbers } };
    }),
  );
  return cursor;
}
