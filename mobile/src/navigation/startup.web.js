import { lazy } from "react";

const RETRY_MS = 3000;

/** Retries until there is a connection, since React would keep a failure until the next reload. */
const loadScreens = () =>
  import("./SignedInApp").catch(async (error) => {
    if (navigator.onLine) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return loadScreens();
  });

/** A script of its own, which sign-in does not wait for. */
export const SignedInApp = lazy(loadScreens);

export const hideSplashScreen = () => document.getElementById("splash")?.remove();

/** Fetches the other screens while the user signs in. */
export const preloadScreens = async () => {
  // `SignedInApp` reports a failure when it is rendered.
  await Promise.allSettled([loadScreens()]);
  // `public/register.js` waits for this.
  window.dispatchEvent(new Event("screensloaded"));
};
