/** A browser runs the app only while a tab is open. */
export const startBackgroundSync = () => {};
