import { recordFromWire } from '@pbm/shared/model/records/wire';
import { sessionAtom } from '@/atoms/session';
import { queueSignOut, sendSignOuts } from '@/hooks/unsentSignOuts';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useSessionControls } from '@/hooks/useSessionControls';
import { unsentWarning } from '@/hooks/useSignOut';
import type { StudioSync } from '@/sync/StudioSync';
import { forgetRequest } from './codeRequest';
import { verifyCode } from './verifyCode';

// The same address gets a new account from a server that has lost the old one.
const switchQuestion = async (sync: StudioSync): Promise<Question> => ({
  title: 'This is a different account',
  message: [
    `Switching removes the records of ${sync.studio().user.email} from this device.`,
    await unsentWarning(sync),
    'If the server has lost that account, they may be the only copy. Then cancel, and first restore its backup or use Export everything.',
  ]
    .filter(Boolean)
    .join(' '),
  confirm: 'Switch account',
  destructive: true,
});

/** Signs in with a code. Resolves to false if the user would rather keep the account that is open. */
export function useSignIn(
  serverUrl: string,
): (body: { email: string; code: string }) => Promise<boolean> {
  const { start } = useSessionControls();
  const open = useAtomNow(sessionAtom)?.sync;
  const confirm = useConfirm();
  return async (body) => {
    const { token, user } = await verifyCode(serverUrl, body);
    const isSwitch = open && open.studio().user.id !== user.id;
    if (isSwitch && !(await confirm(await switchQuestion(open)))) {
      await queueSignOut({ serverUrl, token });
      sendSignOuts();
      return false;
    }
    await forgetRequest();
    await start(serverUrl, token, recordFromWire('me', user));
    return true;
  };
}
