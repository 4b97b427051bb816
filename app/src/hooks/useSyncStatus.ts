import { useAtomValue } from 'jotai';
import { syncStatusAtom } from '@/atoms/session';
import type { SyncStatus } from '@/sync/StudioSync';

export function useSyncStatus(): SyncStatus {
  const status = useAtomValue(syncStatusAtom);
  if (!status) throw new Error('This screen needs a signed-in user');
  return status;
}
