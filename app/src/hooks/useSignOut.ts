import { countOf } from '@pbm/shared/helpers/countOf';
import { storage } from '@/platform/storage';
import type { StudioSync } from '@/sync/StudioSync';
import { keysOfOtherAccounts } from './keysOfOtherAccounts';
import { queueSignOut } from './unsentSignOuts';
import { useAttempt } from './useAttempt';
import { useConfirm, type Question } from './useConfirm';
import { useSession } from './useSession';
import { useSessionControls } from './useSessionControls';

const UNCONFIRMED =
  'This device cannot check that the server still has your records, and signing out removes its own copy. If the server has moved or was restored, sign in there first under Server address.';

/** Counts what leaving would lose, including changes that an earlier account left in storage. */
export async function unsentWarning(sync: StudioSync): Promise<string | false> {
  const { pendingCount, notSaved } = sync.status();
  const { id } = sync.studio().user;
  const leftOver = (await keysOfOtherAccounts(id)).filter((key) =>
    key.includes('/queue/'),
  );
  const unsent = pendingCount + notSaved.length + leftOver.length;
  return unsent > 0 && `${countOf(unsent, 'unsent change')} will be lost.`;
}

/** It promises that the server has everything only after a sync that worked. */
async function signOutQuestion(sync: StudioSync): Promise<Question> {
  const { online, failing, signInEnded } = sync.status();
  const unsent = await unsentWarning(sync);
  const warnings = [
    unsent && `${unsent} Connect and sync first to keep everything.`,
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
    const agreed = await confirm(await signOutQuestion(session.sync));
    if (!agreed) return;
    await queueSignOut(session);
    const { id } = session.sync.studio().user;
    await storage.remove(await keysOfOtherAccounts(id));
    await end();
  }

  return () => attempt(signOut);
}
