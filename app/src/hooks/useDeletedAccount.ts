import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import {
  deletedAccountAtom,
  sessionAtom,
  syncStatusAtom,
} from '@/atoms/session';
import { reportCrash } from '@/platform/crashReports';
import { callApi } from '@/sync/callApi';
import { useAtomNow } from './useAtomNow';
import { useSessionControls } from './useSessionControls';

/** When a sign-in ends, asks whether its account was deleted, and if so removes its records from this device. */
export function useDeletedAccount(): void {
  const session = useAtomNow(sessionAtom);
  const status = useAtomNow(syncStatusAtom);
  const setDeletedAccount = useSetAtom(deletedAccountAtom);
  const { end } = useSessionControls();
  const shouldAsk = status?.signInEnded && status.online;

  useEffect(() => {
    if (session) setDeletedAccount(null);
    if (!session || !shouldAsk) return;
    const { id, email } = session.sync.studio().user;
    let isCurrent = true;
    callApi<{ deleted?: boolean }>(
      session.transport,
      'GET',
      `/deleted-accounts/${id}`,
    )
      .then(
        async ({ deleted }) => {
          if (deleted !== true || !isCurrent) return;
          await end();
          setDeletedAccount(email);
        },
        // Without a clear answer the records stay, and the next launch asks again.
        () => undefined,
      )
      .catch(reportCrash);
    return () => void (isCurrent = false);
  }, [session, shouldAsk, end, setDeletedAccount]);
}
