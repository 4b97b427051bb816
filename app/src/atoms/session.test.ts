import { createStore } from 'jotai';
import { expect, test } from 'vitest';
import { NotSynced } from '../sync/NotSynced';
import { toastAtom } from './overlays';
import { publishSyncAtom } from './session';

const syncWith = (problem) => ({
  studio: () => ({ user: null }),
  status: () => ({ problem }),
});

test('a toast about a problem goes with it, and any other toast stays', () => {
  const store = createStore();
  const offline = syncWith("You're offline.");
  const { message, holds } = new NotSynced(offline.status());

  store.set(toastAtom, { message, holds });
  store.set(publishSyncAtom, offline);
  expect(store.get(toastAtom)?.message).toBe("You're offline.");
  store.set(publishSyncAtom, syncWith(null));
  expect(store.get(toastAtom)).toBeNull();

  store.set(toastAtom, { message: 'Copied.' });
  store.set(publishSyncAtom, offline);
  expect(store.get(toastAtom)).toEqual({ message: 'Copied.' });
});
