addEventListener("load", () => navigator.serviceWorker?.register("/app/serviceWorker.js"));
