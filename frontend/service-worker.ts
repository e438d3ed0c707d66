import { API_PREFIX } from '@nightlife/contract/vocabulary';
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// Keeps the web app's own files, and nothing that the API answers. scripts/export-web.ts builds it and lists them.

declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

const keptPage = () => matchPrecache('/index.html');

// The server's page comes first, so that the app never opens on an old release while it is online.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      fetchDidSucceed: async ({ response }) => (response.status >= 500 && (await keptPage())) || response,
      handlerDidError: keptPage,
    },
  ],
});

registerRoute(new NavigationRoute(page, { denylist: [new RegExp(`^(${API_PREFIX}|/legal)/`)] }));
precacheAndRoute(APP_FILES, { directoryIndex: '' });
void self.skipWaiting();
clientsClaim();
