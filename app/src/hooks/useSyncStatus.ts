import { syncStatusAtom } from '@/atoms/session';
import type { SyncStatus } from '@/sync/StudioSync';
import { useAtomNow } from './useAtomNow';

export function useSyncStatus(): SyncStatus {
  const status = useAtomNow(syncStatusAtom);
  if (!status) throw new Error('This screen needs a signed-in user');
  return status;
}
