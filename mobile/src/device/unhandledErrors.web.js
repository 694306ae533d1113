/** Passes every uncaught exception and unhandled rejection to `onError`. */
export const watchUnhandledErrors = (onError) => {
  window.addEventListener("error", ({ error }) => error && onError(error));
  window.addEventListener("unhandledrejection", ({ reason }) => onError(reason));
};
