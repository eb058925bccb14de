// Serves the app's own files from the network, and from the cache when that fails, so that the web
// app opens offline. Firebase requests have other origins and are not handled here.

// src/adapters/device/appFiles.web.js fills and clears the same cache.
const CACHE_NAME = 'leiebok-app';

const fetchWithFallback = async (event) => {
  const { request } = event;
  const isPage = request.mode === 'navigate';
  try {
    const response = await fetch(request);
    if (response.ok && !isPage) {
      const copy = response.clone();
      event.waitUntil(caches.open(CACHE_NAME).then((cache) => cache.put(request, copy)));
    }
    return response;
  } catch {
    return (
      (await caches.match(isPage ? '/' : request, { ignoreVary: true })) ??
      new Response(null, { status: 503 })
    );
  }
};

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { method, url, destination } = event.request;
  // A request made with fetch() has no destination.
  if (method === 'GET' && destination && new URL(url).origin === self.origin)
    event.respondWith(fetchWithFallback(event));
});
