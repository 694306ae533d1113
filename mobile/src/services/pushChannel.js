import { toViewer } from "@tendbook/domain/access/viewer.js";
import { arrivedMessages, upcomingMessages } from "@tendbook/domain/features/reminders/messages.js";
import { selectSettings } from "@tendbook/domain/features/reminders/settings.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createShelf } from "../offline/shelf.js";

const REMEMBER_DAYS = 30;
const TIMES = "announcedAt";

/**
 * Runs `decide({ announced, now })`, and stores the time of each key in the lists of messages that it
 * returns. A key counts as announced once its time has passed. Tabs take turns, and each reads the
 * clock in its own, or it would take what another has just announced as still to come.
 */
const withAnnounced = ({ storage, user, clock }, decide) =>
  storage.exclusive(async () => {
    const shelf = createShelf(storage, `${user.id}/reminders`);
    const stored = (await shelf.read([TIMES]))[0] ?? [];
    const now = clock();
    const past = stored.filter(([, at]) => at <= now && at > now - REMEMBER_DAYS * DAY);
    const lists = decide({ announced: new Map(past), now });
    const planned = lists.flat().flatMap(({ keys, at }) => keys.map((key) => [key, at]));
    const times = [...past, ...planned];
    if (String(times) !== String(stored)) await shelf.write([[TIMES, times]]);
    return lists;
  });

/**
 * The app's half of the PushChannel. A phone schedules its own reminders, so they come with no
 * signal; the server's notices arrive by sync. Whichever is first, a reminder is announced once.
 */
export const createPushChannel = ({ notifications, storage, clock = Date.now }) => {
  const handlers = new Set();
  const takeTurn = inTurn();
  let client = null;

  const refresh = async ({ view, user }, locale) => {
    const { onDevice, hour } = selectSettings(view, user);
    const isOn = onDevice && (await notifications.permission()).allowed;
    const limit = isOn ? notifications.capacity : 0;
    const [arrived, upcoming] = await withAnnounced({ storage, user, clock }, (moment) => {
      const viewer = toViewer(user, view.find("memberships", { userId: user.id }));
      const known = { ...moment, locale, hour, limit };
      return [arrivedMessages(view, viewer, known), upcomingMessages(view, viewer, known)];
    });
    await notifications.schedule(upcoming);
    for (const message of isOn ? arrived : []) {
      for (const handler of handlers) await handler(message);
    }
  };

  return {
    /** Serves a signed-in user's offline client. Resolves to the token that the server sends to. */
    register: async (signedIn) => {
      client = signedIn;
      return client.user.scope;
    },
    /** Called at sign-out. Removes all displayed and pending notifications. */
    unregister: () => {
      const user = client?.user;
      client = null;
      return takeTurn(async () => {
        await notifications.clear();
        // Stores an empty schedule, so the cancelled reminders do not later count as announced.
        if (user) await withAnnounced({ storage, user, clock }, () => []);
      });
    },
    /** Calls back with each message from the server that this device should announce. */
    onReceive: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    /** Collects new notices and refills the schedule. Call it when records or permission change. */
    refresh: (locale) => takeTurn(() => client && refresh(client, locale)),
  };
};
