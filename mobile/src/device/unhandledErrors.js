/** Passes every uncaught exception and unhandled rejection to `onError`, which must not reject. */
export const watchUnhandledErrors = (onError) => {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  // The default handler ends the app on a fatal error, so it waits until `onError` is done.
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    onError(error).then(() => handleByDefault(error, isFatal)),
  );
  // This replaces LogBox's tracker, so a rejection takes the path of a non-fatal exception.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (id, error) => ErrorUtils.reportError(error),
  });
};
