// Lets the web client open with no network. API calls and the hosted pages never pass through it.

// Written by build.js. A change to it makes the browser install this worker again.
self.importScripts('/precacheManifest.js');

const { cacheName, paths } = self.precacheManifest;
const APP_ROUTE_PATTERN = /^\/($|device\/|add-device|account)/;

async function fillCache() {
  const cache = await caches.open(cacheName);
  await cache.addAll(['/', ...paths]);
  await self.skipWaiting();
}

async function deleteOldCaches() {
  const oldNames = (await caches.keys()).filter((name) => name !== cacheName);
  await Promise.all(oldNames.map((name) => caches.delete(name)));
}

/** The network comes first, so that a reload always gets the latest release. */
async function fetchPage(request) {
  const response = await fetch(request).catch(() => Response.error());
  const isServerDown = response.type === 'error' || response.status >= 500;
  return (isServerDown && (await caches.match('/'))) || response;
}

const fetchAsset = async (request) => (await caches.match(request.url)) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(fillCache()));
self.addEventListener('activate', (event) => event.waitUntil(deleteOldCaches()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (APP_ROUTE_PATTERN.test(pathname)) event.respondWith(fetchPage(event.request));
  else if (paths.includes(pathname)) event.respondWith(fetchAsset(event.request));
});
