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

// A browser looks for a new build only when a page loads, and an installed app stays open for days.
function storeNewestBuild(): void {
  if (__DEV__ || document.hidden) return;
  workers
    ?.register('/app/serviceWorker.js')
    .then((registration) => registration.active && registration.update())
    // With no connection it fails, and the next time will do.
    .catch(() => undefined);
}

export const keepAppOffline: typeof Native.keepAppOffline = () => {
  storeNewestBuild();
  document.addEventListener('visibilitychange', storeNewestBuild);
  return () =>
    document.removeEventListener('visibilitychange', storeNewestBuild);
};
