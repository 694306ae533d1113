const shown = new Set();
const tapListeners = new Set();

const tap = (about) => tapListeners.forEach((listener) => listener(about));

navigator.serviceWorker?.addEventListener("message", ({ data }) => tap(data));

// Safari on an iPhone has no Notification until the app is added to the Home Screen.
const answer = () => window.Notification?.permission ?? "denied";

/** Mobile browsers require a service worker to show a notification. The dev server has none. */
const show = async ({ title, body, about }) => {
  const options = { body, tag: about.key, data: about };
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) return registration.showNotification(title, options);
  const notification = new Notification(title, options);
  shown.add(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tap(about);
  };
};

const clear = async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  const persistent = (await registration?.getNotifications?.()) ?? [];
  for (const notification of [...shown, ...persistent]) notification.close();
  shown.clear();
};

/** A page cannot schedule a notification, so it shows the server's notices while it is open. */
export const notifications = {
  capacity: 0,
  permission: async () => ({ allowed: answer() === "granted", canAsk: answer() === "default" }),
  ask: () => Notification.requestPermission(),
  schedule: async () => {},
  show,
  clear,
  onTap: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
