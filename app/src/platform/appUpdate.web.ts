import { useSyncExternalStore } from 'react';
import type * as Native from './appUpdate';

// Browsers offer service workers only over https and on localhost.
const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : null;

// A service worker takes over once its whole build is cached. The first one holds this very build.
let ownWorker = workers?.controller;
workers?.addEventListener('controllerchange', () => {
  ownWorker ??= workers.controller;
});

function subscribe(listener: () => void): () => void {
  workers?.addEventListener('controllerchange', listener);
  return () => workers?.removeEventListener('controllerchange', listener);
}

export const useIsUpdateReady: typeof Native.useIsUpdateReady = () =>
  useSyncExternalStore(
    subscribe,
    () => Boolean(ownWorker) && workers?.controller !== ownWorker,
  );

export const restartApp: typeof Native.restartApp = () => location.reload();
