import type { Device } from '@pbm/shared/schemas/signIn';
import { useEffect, useState } from 'react';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { callApi } from '@/sync/callApi';

interface Loaded {
  devices?: Device[];
  /** Why they could not be read. */
  problem?: string;
}

/** The account's sign-ins, this device's first. They come from the server, never from the cache. */
export function useDevices(): Loaded & { reload: () => void } {
  const { transport } = useSession();
  const { online } = useSyncStatus();
  const [loaded, setLoaded] = useState<Loaded>({});
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void callApi<{ items: Device[] }>(transport, 'GET', '/devices')
      .then(
        ({ items }): Loaded => ({
          devices: items.sort((a, b) => Number(b.current) - Number(a.current)),
        }),
        (error: Error): Loaded => ({ problem: error.message }),
      )
      .then((result) => isCurrent && setLoaded(result));
    return () => void (isCurrent = false);
  }, [transport, online, reloads]);

  return { ...loaded, reload: () => setReloads((count) => count + 1) };
}
