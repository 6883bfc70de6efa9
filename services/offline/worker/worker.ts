// The web app's service worker. It answers for the release's own files alone, so it never holds anything of a member's.
import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { isAppPath, isHashedPath } from '../../../domain/api/webApp';
import type { Release } from './release';

declare const RELEASE: Release;
// TypeScript's library for workers can't share a program with the DOM's.
declare const self: {
  addEventListener(type: 'install' | 'activate', listener: (event: Event) => unknown): void;
  skipWaiting(): Promise<void>;
  registration: ServiceWorkerRegistration;
  clients: { matchAll(options: { includeUncontrolled: true }): Promise<unknown[]> };
};

const app = new PrecacheController({ cacheName: 'app' });
app.addToCacheList(RELEASE.app);
const reader = new PrecacheController({ cacheName: 'reader' });
reader.addToCacheList(RELEASE.reader);

// A release takes over once all of it is stored. Open tabs run on as they are, and get it when they next load.
self.addEventListener('install', event => Promise.all([app.install(event), self.skipWaiting()]));
self.addEventListener('activate', reader.activate);
clientsClaim();

/** An open tab may still need an earlier release's files, and a release that is being installed shares their cache. */
async function dropEarlierReleases(event: Event): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (tabs.length === 0 && !installing && !waiting) await app.activate(event);
}

registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isAppPath(url.pathname),
  async ({ event, request }) => {
    event.waitUntil(dropEarlierReleases(event));
    return (await app.matchPrecache(RELEASE.shell)) ?? fetch(request);
  }
);

// Of whichever release the tab runs.
registerRoute(
  ({ url }) => isHashedPath(url.pathname),
  async ({ request }) => (await caches.match(request.url)) ?? fetch(request)
);

registerRoute(new PrecacheRoute(app));

registerRoute(
  ({ url }) => reader.getCacheKeyForURL(url.href),
  new CacheFirst({
    cacheName: reader.strategy.cacheName,
    plugins: [{ cacheKeyWillBeUsed: async ({ request }) => reader.getCacheKeyForURL(request.url) ?? request }],
  })
);
