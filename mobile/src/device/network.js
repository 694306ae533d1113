import { addNetworkStateListener } from "expo-network";

/** Calls `listener` when the phone gains, loses or switches its network. Returns a cleanup. */
export const onNetworkChange = (listener) => {
  let previousState;
  const subscription = addNetworkStateListener(({ type, isInternetReachable }) => {
    // Android also reports each change of signal strength.
    const state = `${type}/${isInternetReachable}`;
    if (state !== previousState) listener();
    previousState = state;
  });
  return () => subscription.remove();
};
