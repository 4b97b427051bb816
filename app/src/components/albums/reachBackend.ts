import { Refusal } from '@pbm/shared/errors/Refusal';
import { OFFLINE_MESSAGE } from '@/hooks/useAttempt';
import { Unreachable } from '@/sync/callApi';
import type { StudioSync } from '@/sync/StudioSync';

/** For what cannot wait in the queue: it needs a connection, and the backend must have this record. */
export async function reachBackend(
  sync: StudioSync,
  id: string,
): Promise<void> {
  if (!sync.status().online || sync.studio().isPending(id))
    await sync.syncNow();
  if (!sync.status().online) {
    throw new Refusal('invalid', { detail: OFFLINE_MESSAGE });
  }
  if (sync.studio().isPending(id)) throw new Unreachable();
}
