// The service worker. It lets the app start with no network, and handles taps
// on notifications. The build puts `BUILD = {id, files}` above this.
/* global BUILD, clients */

const CACHE = `sunup-app-${BUILD.id}`;
const {scope} = self.registration;

const keepBuild = async () => {
  const cache = await caches.open(CACHE);
  await cache.addAll([scope, ...BUILD.files]);
  await self.skipWaiting();
};

const dropOlderBuilds = async () => {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
};

// The network comes first, so a new release shows at the next load.
const fetchOrKept = request =>
  fetch(request).catch(async () => {
    const wanted = request.mode === 'navigate' ? scope : request;
    return (await caches.match(wanted, {ignoreVary: true})) ?? Response.error();
  });

const openLink = async link => {
  const tabs = await clients.matchAll({includeUncontrolled: true});
  const tab = tabs.find(({url}) => url.startsWith(scope));
  if (!tab) {
    return clients.openWindow(link.replace(/^.+?:\/\//, scope));
  }
  tab.postMessage({link});
  return tab.focus();
};

self.addEventListener('install', event => event.waitUntil(keepBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));

self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(scope)) {
    event.respondWith(fetchOrKept(event.request));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data.link));
});
