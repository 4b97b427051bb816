import type { StudioSync } from '@/sync/StudioSync';
import { useSession } from './useSession';

const FRESH_MS = 3000;
const PATIENCE_MS = 1500;

export function isWorthSyncing(sync: StudioSync, freshMs: number): boolean {
  const { online, failing, lastSyncedAt } = sync.status();
  // After a failure, the sync object tries again at its own, slower pace.
  return (
    online &&
    !failing &&
    Date.now() - Date.parse(lastSyncedAt ?? '1970') > freshMs
  );
}

/** Waits briefly for what other devices have changed, before acting on it. With no signal it does not wait. */
export function useCatchUp(): () => Promise<void> {
  const { sync } = useSession();
  return async () => {
    if (!isWorthSyncing(sync, FRESH_MS)) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, PATIENCE_MS);
      void sync.syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  };
}
