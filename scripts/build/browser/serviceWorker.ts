import { clientsClaim } from 'workbox-core';
import {
  PrecacheFallbackPlugin,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const SHELL_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// The server's page comes first, so that a new build shows at once.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 3,
      plugins: [
        {
          // A reverse proxy answers 502 while the backend is down.
          fetchDidSucceed: async ({ response }) => {
            if (response.status >= 500) throw new Error('The server is down.');
            return response;
          },
        },
        new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
      ],
    }),
  ),
);
precacheAndRoute(SHELL_FILES);

void skipWaiting();
clientsClaim();
