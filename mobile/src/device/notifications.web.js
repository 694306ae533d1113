const shown = new Set();
const tapListeners = new Set();

// Safari on an iPhone has no Notification at all.
const answer = () => window.Notification?.permission ?? "denied";

const show = async ({ title, body, about }) => {
  const notification = new Notification(title, { body, tag: about.key });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(about));
  };
};

/** A page cannot schedule a notification, so it shows the server's notices while it is open. */
export const notifications = {
  capacity: 0,
  permission: async () => ({ allowed: answer() === "granted", canAsk: answer() === "default" }),
  ask: () => Notification.requestPermission(),
  openSettings: null,
  schedule: async () => {},
  show,
  clear: async () => shown.forEach((notification) => notification.close()),
  onTap: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
