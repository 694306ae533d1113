import { createPushChannel } from "@tendbook/backend/services/reminders/pushChannel.js";

/** The server's real PushChannel, with each `send` also written to a log. */
export const createLocalPush = (parts, log = console.log) => {
  const real = createPushChannel(parts);
  return {
    send: (token, title, body, dueDate, about) => {
      log(`Push to ${token}: ${title} (${body})`);
      return real.send(token, title, body, dueDate, about);
    },
  };
};
