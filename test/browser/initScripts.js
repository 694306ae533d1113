// Each of these runs in the page, before the app.

/** Writes where mobile/src/device/storage.web.js reads. */
export const storeSession = (session) => {
  const request = indexedDB.open("tendbook-records");
  request.onupgradeneeded = () => request.result.createObjectStore("texts");
  request.onsuccess = () => {
    const store = request.result.transaction("texts", "readwrite").objectStore("texts");
    store.put(JSON.stringify(session), "device/session");
    request.result.close();
  };
};

/**
 * The service worker downloads the whole build, which most tests never use. This delays its
 * registration until a test reads `navigator.serviceWorker.ready`, as `person.setOffline` does.
 */
export const deferServiceWorker = () => {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  const { ready, register } = serviceWorker;
  const { promise: needed, resolve: markNeeded } = Promise.withResolvers();
  serviceWorker.register = (...args) => needed.then(() => register.apply(serviceWorker, args));
  Object.defineProperty(serviceWorker, "ready", {
    get: () => {
      markNeeded();
      return ready;
    },
  });
};
