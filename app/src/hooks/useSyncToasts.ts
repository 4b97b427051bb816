import { countOf } from '@pbm/shared/helpers/countOf';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Toast } from '@/atoms/overlays';
import { RECORDED_ALREADY, STORAGE_FAILED } from '@/sync/failureWords';
import { recordedAlready } from '@/sync/queue/refusedMoney';
import type { StudioSync, SyncNotice } from '@/sync/StudioSync';
import { useToast } from './useToast';

function toastFor(notice: SyncNotice, sync: StudioSync): Toast {
  const review = { label: 'Review', onPress: () => router.navigate('/sync') };
  const retry = { label: 'Retry', onPress: () => void sync.syncNow() };
  switch (notice.type) {
    case 'refused':
      return {
        message:
          notice.count > 1
            ? `${countOf(notice.count, 'change')} were not saved.`
            : `Not saved. ${recordedAlready(sync.studio(), notice.notSaved) ? RECORDED_ALREADY : notice.notSaved.reason.message}`,
        action: review,
        holds: ({ notSaved }) => notSaved.length > 0,
      };
    case 'clash':
      // It comes with the pull, and so takes the place of a refusal's toast.
      return {
        message:
          sync.status().notSaved.length > 0
            ? 'A change was not saved, and two devices changed the same thing.'
            : 'Two devices changed or added the same thing.',
        action: review,
        holds: ({ clashCount, notSaved }) => clashCount + notSaved.length > 0,
      };
    case 'unsent':
      return {
        message: `${notice.reason} Your changes are kept on this device.`,
        action: retry,
        holds: ({ failing, pendingCount }) => failing && pendingCount > 0,
      };
    case 'storage_failed':
      return {
        message: STORAGE_FAILED,
        action: retry,
        holds: ({ failing }) => failing,
      };
  }
}

/** Shows each of the sync object's notices as a toast. */
export function useSyncToasts(sync: StudioSync | undefined): void {
  const toast = useToast();
  useEffect(
    () => sync?.onNotice((notice) => toast(toastFor(notice, sync))),
    [sync, toast],
  );
}
