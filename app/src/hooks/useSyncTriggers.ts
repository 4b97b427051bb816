import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onConnectionChange } from '@/platform/connection';
import type { StudioSync } from '@/sync/StudioSync';
import { usePolling } from './usePolling';

/** Syncs on coming to the front, on reconnection, and from time to time. */
export function useSyncTriggers(sync: StudioSync | undefined): void {
  usePolling(sync);
  useEffect(() => {
    if (!sync) return;
    const wake = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync.syncNow();
    });
    const stop = onConnectionChange((online) => sync.setOnline(online));
    return () => {
      wake.remove();
      stop();
    };
  }, [sync]);
}
