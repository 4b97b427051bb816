import { countOf } from '@pbm/shared/text/countOf';
import { callApi } from '@/sync/callApi';
import { useAttempt } from './useAttempt';
import { useConfirm } from './useConfirm';
import { useSession } from './useSession';
import { useSessionControls } from './useSessionControls';

export function useSignOut(): () => void {
  const { sync, transport } = useSession();
  const { end } = useSessionControls();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function signOut(): Promise<void> {
    const { pendingCount, notSaved } = sync.status();
    const unsent =
      pendingCount + notSaved.flatMap(({ writes }) => writes).length;
    const agreed = await confirm({
      title: 'Sign out?',
      message: unsent
        ? `${countOf(unsent, 'unsent change')} will be lost. Connect and sync first to keep everything.`
        : 'Your records stay on the server, and are removed from this device.',
      confirm: 'Sign out',
      destructive: unsent > 0,
    });
    if (!agreed) return;
    await end();
    // Offline this fails, and the token is gone from the device all the same.
    await Promise.allSettled([callApi(transport, 'POST', '/auth/sign-out')]);
  }

  return () => attempt(signOut);
}
