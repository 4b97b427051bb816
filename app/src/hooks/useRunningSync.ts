import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { publishSyncAtom, sessionAtom } from '@/atoms/session';
import { useAtomNow } from './useAtomNow';
import { useDeletedAccount } from './useDeletedAccount';
import { useSyncToasts } from './useSyncToasts';
import { useSyncTriggers } from './useSyncTriggers';

/** Connects the session's sync object to the app's state, its toasts and the device. */
export function useRunningSync(): void {
  const sync = useAtomNow(sessionAtom)?.sync;
  const publish = useSetAtom(publishSyncAtom);
  useEffect(() => {
    if (!sync) return;
    publish(sync);
    return sync.subscribe(() => publish(sync));
  }, [sync, publish]);
  useSyncToasts(sync);
  useSyncTriggers(sync);
  useDeletedAccount();
}
