import type { User } from '@pbm/shared/model/records/types';
import { atom } from 'jotai';
import type { createTransport } from '@/sync/createTransport';
import type { StudioSync, SyncStatus } from '@/sync/StudioSync';
import { toastAtom } from './overlays';

export interface Session {
  serverUrl: string;
  /** For the calls that need a connection. Everything else goes through `sync`. */
  transport: ReturnType<typeof createTransport>;
  token: string;
  sync: StudioSync;
}

/** Undefined while the stored sign-in is being read; null when signed out. */
export const sessionAtom = atom<Session | null | undefined>(undefined);

export const userAtom = atom<User | null>(null);

/** The address of an account that this device has just left, because it was deleted elsewhere. */
export const deletedAccountAtom = atom<string | null>(null);

export const syncStatusAtom = atom<SyncStatus | null>(null);

/** Takes the sync object's current user and status, which most of the app follows. */
export const publishSyncAtom = atom(
  null,
  (get, set, sync: StudioSync | null) => {
    set(userAtom, sync?.studio().user ?? null);
    const status = sync?.status() ?? null;
    set(syncStatusAtom, status);
    const holds = get(toastAtom)?.holds;
    if (holds && !(status && holds(status))) set(toastAtom, null);
  },
);

export const themeChoiceAtom = atom((get) => get(userAtom)?.theme ?? 'system');

export const currencyAtom = atom((get) => get(userAtom)?.currency ?? 'USD');

/** What stands between the user and their studio. */
export const stageAtom = atom((get) => {
  const session = get(sessionAtom);
  if (session === undefined) return 'starting';
  if (session === null) return 'signedOut';
  if (get(syncStatusAtom)?.firstSync) return 'firstSync';
  return get(userAtom)?.currencyConfirmed ? 'ready' : 'currency';
});
