const shown = new Set();
const tapListeners = new Set();

const tap = (about) => tapListeners.forEach((listener) => listener(about));

navigator.serviceWorker?.addEventListener("message", ({ data }) => tap(data));

// Safari on an iPhone has no Notification until the app is added to the Home Screen.
const answer = () => window.Notification?.permission ?? "denied";

/** A phone's browser shows one only through the service worker, which a dev server lacks. */
const show = async ({ title, body, about }) => {
  const options = { body, tag: about.key, data: about };
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) return worker.showNotification(title, options);
  const notification = new Notification(title, options);
  shown.add(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tap(about);
  };
};

const clear = async () => {
  const worker = await navigator.serviceWorker?.getRegistration();
  for (const one of [...shown, ...((await worker?.getNotifications?.()) ?? [])]) one.close();
  shown.clear();
};

/** A page cannot schedule a notification, so it shows the server's notices while it is open. */
export const notifications = {
  capacity: 0,
  permission: async () => ({ allowed: answer() === "granted", canAsk: answer() === "default" }),
  ask: () => Notification.requestPermission(),
  openSettings: null,
  schedule: async () => {},
  show,
  clear,
  onTap: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
