import { NotSynced } from '@/sync/NotSynced';
import type { StudioSync } from '@/sync/StudioSync';

/** For what cannot wait in the queue: it needs a connection, and the backend must have this record, or with no id all of them. */
export async function reachBackend(
  sync: StudioSync,
  id?: string,
): Promise<void> {
  const isWaiting = (): boolean =>
    id ? sync.studio().isPending(id) : sync.status().pendingCount > 0;
  const isBehind = (): boolean => !sync.status().online || isWaiting();
  if (isBehind()) await sync.syncNow();
  if (isBehind()) throw new NotSynced(sync.status());
}
