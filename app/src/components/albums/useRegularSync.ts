import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';

export const WHILE_PROCESSING_MS = 1500;

/** Follows what the backend changes by itself, while the screen is in sight. Null turns it off. */
export function useRegularSync(everyMs: number | null): void {
  const { sync } = useSession();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || everyMs === null) return;
    void sync.syncNow();
    const timer = setInterval(() => {
      // After a failure, the sync object tries again at its own, slower pace.
      if (!sync.status().failing) void sync.syncNow();
    }, everyMs);
    return () => clearInterval(timer);
  }, [sync, focused, everyMs]);
}
