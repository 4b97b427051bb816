import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { Studio } from '@/sync/Studio';
import { useSession } from './useSession';

/**
 * The account's records. A screen that is out of sight does not follow changes until it is back,
 * so saving a payment never recomputes the dashboard. Call it per screen, not per row.
 */
export function useStudio(): Studio {
  const { sync } = useSession();
  const focused = useIsFocused();
  return useSyncExternalStore(
    (listener) => (focused ? sync.subscribe(listener) : () => undefined),
    () => sync.studio(),
  );
}
