import { AppState } from "react-native";
import { onNetworkChange } from "../device/network";
import { shareAcrossTabs } from "../device/tabs";
import { startSyncLoop } from "../offline/syncLoop";

/** Keeps `client` in sync whenever the app is in the foreground. Returns a cleanup. */
export const startForegroundSync = (client) => {
  const startLoop = () =>
    AppState.currentState === "background" ? null : startSyncLoop(client, shareAcrossTabs);
  let stopLoop = startLoop();

  // A connection seldom survives a change of network, and may not report its end.
  const restartLoop = () => {
    stopLoop?.();
    stopLoop = startLoop();
    client.sync();
  };
  const appState = AppState.addEventListener("change", restartLoop);
  const stopWatchingNetwork = onNetworkChange(restartLoop);

  return () => {
    appState.remove();
    stopWatchingNetwork();
    stopLoop?.();
  };
};
