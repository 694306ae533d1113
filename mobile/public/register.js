// The scope has no trailing slash, because Home's URL is /app.
addEventListener("load", () =>
  navigator.serviceWorker?.register("/app/serviceWorker.js", { scope: "/app" }),
);
