import { countOf } from '@pbm/shared/helpers/countOf';
import type { SyncStatus } from '@/sync/StudioSync';
import { queueSignOut } from './unsentSignOuts';
import { useAttempt } from './useAttempt';
import { useConfirm, type Question } from './useConfirm';
import { useSession } from './useSession';
import { useSessionControls } from './useSessionControls';

const UNCONFIRMED =
  'This device cannot check that the server still has your records, and signing out removes its own copy. If the server has moved or was restored, sign in there first under Server address.';

/** It promises that the server has everything only after a sync that worked. */
function signOutQuestion(status: SyncStatus): Question {
  const { pendingCount, notSaved, online, failing, signInEnded } = status;
  const unsent = pendingCount + notSaved.length;
  const warnings = [
    unsent > 0 &&
      `${countOf(unsent, 'unsent change')} will be lost. Connect and sync first to keep everything.`,
    (!online || failing || signInEnded) && UNCONFIRMED,
  ].filter(Boolean);
  return {
    title: 'Sign out?',
    message:
      warnings.join(' ') ||
      'Your records stay on the server, and are removed from this device.',
    confirm: 'Sign out',
    destructive: warnings.length > 0,
  };
}

export function useSignOut(): () => void {
  const session = useSession();
  const { end } = useSessionControls();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function signOut(): Promise<void> {
    const agreed = await confirm(signOutQuestion(session.sync.status()));
    if (!agreed) return;
    await queueSignOut(session);
    await end();
  }

  return () => attempt(signOut);
}
