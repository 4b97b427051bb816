import { countOf } from '@pbm/shared/text/countOf';
import { router, usePathname } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Toast } from '@/atoms/overlays';
import { publishSyncAtom, sessionAtom } from '@/atoms/session';
import { onConnectionChange } from '@/platform/connection';
import type { StudioSync, SyncNotice } from '@/sync/StudioSync';
import { isWorthSyncing } from './useCatchUp';
import { useDeletedAccount } from './useDeletedAccount';
import { useToast } from './useToast';

const POLL_MS = 30_000;
// Long enough for a new screen to be drawn first.
const AFTER_NAVIGATION_MS = 500;
const FRESH_MS = 10_000;

function toastFor(notice: SyncNotice, sync: StudioSync): Toast {
  const review = { label: 'Review', onPress: () => router.navigate('/sync') };
  const retry = { label: 'Retry', onPress: () => void sync.syncNow() };
  switch (notice.type) {
    case 'refused':
      return {
        message: `Not saved. ${notice.notSaved.reason.message}`,
        action: review,
      };
    case 'unreachable':
      return {
        message:
          'Could not reach the server. Your changes are kept on this device.',
        action: retry,
      };
    case 'restored':
      return notice.missing
        ? {
            message: `The server was restored from a backup that lacks ${countOf(notice.missing, 'record')}.`,
            action: review,
          }
        : { message: 'The server was restored from a backup.' };
    case 'storage_failed':
      return {
        message:
          'This device could not store the latest records. Free some space.',
        action: retry,
      };
  }
}

/** Connects the sync object to the device, and to the app's state and toasts. */
export function useSyncTriggers(): void {
  useDeletedAccount();
  const sync = useAtomValue(sessionAtom)?.sync;
  const publish = useSetAtom(publishSyncAtom);
  const toast = useToast();

  useEffect(() => {
    if (!sync) return;
    publish(sync);
    const wake = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync.syncNow();
    });
    const stops = [
      sync.subscribe(() => publish(sync)),
      sync.onNotice((notice) => toast(toastFor(notice, sync))),
      onConnectionChange((online) => sync.setOnline(online)),
      () => wake.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [sync, publish, toast]);

  // Other devices' changes arrive while the app is in front, and soon after each new screen.
  const pathname = usePathname();
  useEffect(() => {
    if (!sync) return;
    const refresh = (): void => {
      if (AppState.currentState === 'active' && isWorthSyncing(sync, FRESH_MS))
        void sync.syncNow();
    };
    const soon = setTimeout(refresh, AFTER_NAVIGATION_MS);
    const poll = setInterval(refresh, POLL_MS);
    return () => {
      clearTimeout(soon);
      clearInterval(poll);
    };
  }, [sync, pathname]);
}
