import { useState } from 'react';
import { useSession } from '@/hooks/useSession';

/** Pull-to-refresh: a sync cycle, with the spinner on until it ends. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useSession();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void sync.syncNow().then(() => setRefreshing(false));
    },
  };
}
