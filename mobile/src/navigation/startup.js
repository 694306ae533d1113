export { default as SignedInApp } from "./SignedInApp";

// A phone hides its own splash screen, and has every screen in its bundle.

export const hideSplashScreen = () => {};

export const preloadScreens = () => {};
