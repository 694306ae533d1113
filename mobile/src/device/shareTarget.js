import { isRunningInExpoGo } from "expo";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { AppState, Linking } from "react-native";

const isFile = ({ shareType }) => shareType !== "text" && shareType !== "url";

// Android writes "file:/path", which not every native module accepts.
const toAsset = ({ contentUri, originalName }) => ({
  uri: new URL(contentUri).href,
  name: originalName,
});

/**
 * Passes the files that another app has shared to `save(assets)`. The system's copies are deleted
 * only once that resolves, so after a failure or a crash they are passed again.
 */
export const consumeSharedFiles = async (save) => {
  // Expo Go has no share extension, and on iOS the module throws without one.
  const payloads = isRunningInExpoGo() ? [] : getSharedPayloads();
  // Resolving a shared web address would request it.
  if (!payloads.some(isFile)) return;
  await save((await getResolvedSharedPayloadsAsync()).filter(isFile).map(toAsset));
  const hasNewerShare = JSON.stringify(getSharedPayloads()) !== JSON.stringify(payloads);
  if (hasNewerShare) await consumeSharedFiles(save);
  else clearSharedPayloads();
};

/** Calls `listener` now, and whenever a share may have arrived. Returns a cleanup. */
export const watchSharedFiles = (listener) => {
  const subscriptions = [
    Linking.addEventListener("url", listener),
    AppState.addEventListener("change", (state) => state === "active" && listener()),
  ];
  listener();
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
