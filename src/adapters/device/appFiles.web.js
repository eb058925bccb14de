// assets/serviceWorker.js reads the same cache.
const CACHE_NAME = 'leiebok-app';

export const appFiles = {
  /** Stores the running version of the app, which then opens without a connection. */
  keepForOfflineUse: async () => {
    await navigator.serviceWorker.register('/serviceWorker.js');

    const cachedPage = await caches.match('/', { ignoreVary: true });
    const currentPage = await fetch('/');
    if ((await cachedPage?.text()) === (await currentPage.text())) return;

    const scriptUrls = [...document.querySelectorAll('script[src][defer]')].map(({ src }) => src);
    await caches.delete(CACHE_NAME);
    const cache = await caches.open(CACHE_NAME);
    await cache.addAll(['/', '/icons.woff2', ...scriptUrls]);
  },
};
