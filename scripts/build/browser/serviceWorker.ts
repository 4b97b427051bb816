import { clientsClaim } from 'workbox-core';
import {
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const SHELL_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Every screen opens from the cache, so the page and its scripts are always of one build.
precacheAndRoute(SHELL_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// The papers' fonts for other scripts are too many to fetch ahead, so each is kept once it is used.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/app/fonts/'),
  new CacheFirst(),
);

// A new build's worker gets this far only once all its files have arrived. The app then offers to restart.
void skipWaiting();
clientsClaim();
