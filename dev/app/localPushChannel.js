import { notifications } from "@tendbook/mobile/src/device/notifications";
import { storage } from "@tendbook/mobile/src/device/storage";
import { createPushChannel } from "@tendbook/mobile/src/services/pushChannel";

/** The app's real PushChannel, which schedules as ever, with its token and arrivals logged. */
export const createLocalPushChannel = () => {
  const real = createPushChannel({ notifications, storage });
  real.onReceive(({ title, body }) => console.log(`Push received: ${title} (${body})`));
  return {
    ...real,
    register: async (client) => {
      const token = await real.register(client);
      console.log(`Push token: ${token}`);
      return token;
    },
  };
};
