import { Refusal } from '@pbm/shared/errors/Refusal';
import { OFFLINE_MESSAGE } from '@/hooks/useAttempt';
import { Unreachable } from '@/sync/callApi';
import type { StudioSync } from '@/sync/StudioSync';

/** For what cannot wait in the queue: it needs a connection, and the backend must have this record, or with no id all of them. */
export async function reachBackend(
  sync: StudioSync,
  id?: string,
): Promise<void> {
  const isWaiting = (): boolean =>
    id ? sync.studio().isPending(id) : sync.status().pendingCount > 0;
  if (!sync.status().online || isWaiting()) await sync.syncNow();
  if (!sync.status().online) {
    throw new Refusal('invalid', { detail: OFFLINE_MESSAGE });
  }
  if (isWaiting()) throw new Unreachable();
}
