import { toInstant } from '@pbm/shared/helpers/dates/day';
import { newUser } from '@pbm/shared/model/records/newUser';
import type { User } from '@pbm/shared/model/records/types';
import { useStore } from 'jotai';
import { useState } from 'react';
import { sheetAtom } from '@/atoms/overlays';
import { publishSyncAtom, sessionAtom, type Session } from '@/atoms/session';
import { isConnected } from '@/platform/connection';
import { reportCrash } from '@/platform/crashReports';
import { LOCALE } from '@/platform/locale';
import { newId } from '@/platform/newId';
import { secrets } from '@/platform/secrets';
import { clearSharedFiles } from '@/platform/shareFile';
import { keepStorage, storage } from '@/platform/storage';
import { reminderKeeperAtom } from '@/reminders/reminderAtoms';
import { systemClock } from '@/sync/Clock';
import { createTransport } from '@/sync/createTransport';
import { guardEndedMonths } from '@/sync/guardEndedMonths';
import { openStudioSync } from '@/sync/openStudioSync';
import { keysOfOtherAccounts } from './keysOfOtherAccounts';
import { queueSignOut } from './unsentSignOuts';
import { useConfirm } from './useConfirm';

const SIGN_IN_KEY = 'sign-in.v1';

// The secure store holds only small values, so the rest of the user is in the cache.
interface StoredSignIn {
  serverUrl: string;
  token: string | null;
  userId: string;
  email: string;
}

export async function readSignIn(): Promise<StoredSignIn | null> {
  const text = await secrets.get(SIGN_IN_KEY);
  return text ? (JSON.parse(text) as StoredSignIn) : null;
}

const storeSignIn = (signIn: StoredSignIn): Promise<void> =>
  secrets.set(SIGN_IN_KEY, JSON.stringify(signIn));

const forgetSignIn = (serverUrl: string): Promise<void> =>
  storeSignIn({ serverUrl, token: null, userId: '', email: '' });

export interface SessionControls {
  /** Opens the stored sign-in, if there is one. */
  resume: () => Promise<void>;
  /** Opens an account. If another one is open, its records leave this device. */
  start: (serverUrl: string, token: string, user: User) => Promise<void>;
  /** Forgets the token, and wipes the account's cache, queue, reminders and shared files. */
  end: () => Promise<void>;
}

function sessionControls(
  store: ReturnType<typeof useStore>,
  confirm: ReturnType<typeof useConfirm>,
): SessionControls {
  function show(session: Session | null): void {
    store.set(sheetAtom, null);
    store.set(publishSyncAtom, session?.sync ?? null);
    store.set(sessionAtom, session);
    // At a signed-out launch too, in case signing out was cut short.
    if (!session) store.get(reminderKeeperAtom).clear().catch(reportCrash);
  }

  async function open(
    serverUrl: string,
    token: string,
    user: User,
  ): Promise<void> {
    await store.get(sessionAtom)?.sync.close();
    // Unsent changes exist nowhere else.
    keepStorage().catch(reportCrash);
    const transport = createTransport(serverUrl, token);
    const online = await isConnected();
    const options = { storage, transport, newId, serverUrl, user, online };
    const asking = { confirm, locale: LOCALE, clock: systemClock, newId };
    const sync = guardEndedMonths(await openStudioSync(options), asking);
    show({ serverUrl, token, transport, sync });
  }

  return {
    async resume() {
      const stored = await readSignIn();
      if (!stored?.token) return show(null);
      const { serverUrl, token } = stored;
      if (await secrets.areLeftOver()) {
        await forgetSignIn(serverUrl);
        await queueSignOut({ serverUrl, token });
        return show(null);
      }
      const user = newUser(stored.userId, stored.email, toInstant(0));
      await open(serverUrl, token, user);
    },

    async start(serverUrl, token, user) {
      await storeSignIn({
        serverUrl,
        token,
        userId: user.id,
        email: user.email,
      });
      const replaced = store.get(sessionAtom);
      const isSameAccount = replaced?.sync.studio().user.id === user.id;
      if (replaced && !replaced.sync.status().signInEnded) {
        // The same account at a new address is a server that has moved, with its sign-ins.
        await queueSignOut(
          isSameAccount ? { ...replaced, serverUrl } : replaced,
        );
      }
      if (replaced && !isSameAccount) {
        await replaced.sync.wipe();
        await storage.remove(await keysOfOtherAccounts(user.id));
        clearSharedFiles();
      }
      await open(serverUrl, token, user);
    },

    async end() {
      const session = store.get(sessionAtom);
      if (!session) return;
      await session.sync.wipe();
      await forgetSignIn(session.serverUrl);
      show(null);
      clearSharedFiles();
    },
  };
}

export function useSessionControls(): SessionControls {
  const store = useStore();
  const confirm = useConfirm();
  // An effect depends on `resume`, so its identity must hold.
  return useState(() => sessionControls(store, confirm))[0];
}
