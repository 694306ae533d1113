/* global BUILD -- `writeServiceWorker.js` puts the build's name and files above this. */

// Keeps the web app itself on the device, so that it opens with no signal. It never touches the
// API. A new build is fetched in the background, and takes over at the next load.

const keepBuild = async () => {
  await (await caches.open(BUILD.name)).addAll(BUILD.files);
  await self.skipWaiting();
};

const dropOtherBuilds = async () => {
  for (const name of await caches.keys()) if (name !== BUILD.name) await caches.delete(name);
  await self.clients.claim();
};

const answer = async (request) => {
  const wanted = request.mode === "navigate" ? "/app/index.html" : request;
  return (
    (await caches.match(wanted, { cacheName: BUILD.name, ignoreVary: true })) ?? fetch(request)
  );
};

const openTapped = async ({ notification }) => {
  notification.close();
  const [page] = await self.clients.matchAll({ type: "window" });
  page?.postMessage(notification.data);
  await (page ? page.focus() : self.clients.openWindow("/app/notices"));
};

self.addEventListener("notificationclick", (event) => event.waitUntil(openTapped(event)));
self.addEventListener("install", (event) => event.waitUntil(keepBuild()));
self.addEventListener("activate", (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(self.registration.scope))
    event.respondWith(answer(event.request));
});
