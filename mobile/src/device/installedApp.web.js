import { isTouchDevice } from "./page";

const openCurrentScreen = () => {
  const { pathname, search } = window.location;
  window.location.assign(`tendbook:/${pathname}${search}`);
};

/** On a phone, hands the current screen to an app whose build does not claim this server's links. */
export const openInInstalledApp = isTouchDevice() ? openCurrentScreen : null;
