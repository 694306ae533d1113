const EVENT_TYPES = ["online", "offline"];

/** Calls `listener` when the browser gains or loses its network. Returns a cleanup. */
export const onNetworkChange = (listener) => {
  EVENT_TYPES.forEach((type) => window.addEventListener(type, listener));
  return () => EVENT_TYPES.forEach((type) => window.removeEventListener(type, listener));
};
