import { clientsClaim } from 'workbox-core';
import {
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const SHELL_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Every screen opens from the cache, so the page and its scripts are always of one build.
precacheAndRoute(SHELL_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// A new build's worker gets this far only once all its files have arrived. The app then offers to restart.
void skipWaiting();
clientsClaim();
