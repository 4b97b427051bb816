import { useNavigation } from 'expo-router';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Studio } from '@/sync/Studio';
import { useSession } from './useSession';

/** True in the parts of a wide screen that are seen beside the focused one. */
export const StaysInSightContext = createContext(false);

/**
 * The account's records. A screen that is out of sight does not follow changes until it is back,
 * so saving a payment never recomputes the dashboard. Call it per screen, not per row.
 */
export function useStudio(): Studio {
  const { sync } = useSession();
  const navigation = useNavigation();
  const staysInSight = use(StaysInSightContext);

  function subscribe(listener: () => void): () => void {
    const stops = [
      sync.subscribe(
        () => (staysInSight || navigation.isFocused()) && listener(),
      ),
      navigation.addListener('focus', listener),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return useSyncExternalStore(subscribe, () => sync.studio());
}
