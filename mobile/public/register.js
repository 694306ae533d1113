// The service worker downloads the whole app, which must not delay the screen that the user waits
// for. Its scope has no trailing slash, because Home's URL is /app.
addEventListener("screensloaded", () =>
  navigator.serviceWorker?.register("/app/serviceWorker.js", { scope: "/app" }),
);
