import { DAY } from "@tendbook/domain/utils/dates.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import * as Notifications from "expo-notifications";
import { getI18n } from "react-i18next";

// All of these are local to the phone. Nothing here asks Apple, Google or Expo for a push token.

const channelId = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows the permission prompt only after a channel exists. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: getI18n().t("reminders.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });

const toContent = ({ title, body, about }) => ({ title, body, data: about, sound: true });

/** Returns "timestamp/content hash", so an unchanged message keeps its identifier. */
const getIdentifier = (message) => `${message.at}/${derivedId(JSON.stringify(message))}`;

/** Android's alarms are inexact, so a request can still be pending after its trigger time. */
const isAwaitingDelivery = (identifier) => {
  const delay = Date.now() - parseInt(identifier, 10);
  return delay >= 0 && delay < DAY;
};

// A force stop on Android cancels the alarms, but expo-notifications still lists their requests.
// Each launch therefore schedules every request again, which replaces it by identifier.
const scheduledSinceLaunch = new Set();

const schedule = async (messages) => {
  const unscheduled = new Map(messages.map((message) => [getIdentifier(message), message]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (unscheduled.has(identifier)) {
      if (scheduledSinceLaunch.has(identifier)) unscheduled.delete(identifier);
    } else if (!isAwaitingDelivery(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (unscheduled.size) await createChannel();
  for (const [identifier, message] of unscheduled) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: toContent(message),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: message.at,
        channelId,
      },
    });
    scheduledSinceLaunch.add(identifier);
  }
};

const onTap = (listener) => {
  const take = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  // A tap that launched the app waits until the navigator has mounted.
  const timer = setTimeout(() => take(Notifications.getLastNotificationResponse()));
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

/** A message is `{ title, body, about }`, with `at` in milliseconds when it is scheduled. */
export const notifications = {
  /** How many can wait at once. iOS drops any past 64. */
  capacity: 60,
  permission: async () => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    return { allowed: status === "granted", canAsk: canAskAgain };
  },
  ask: () => createChannel().then(() => Notifications.requestPermissionsAsync()),
  /** Replaces the pending notifications with `messages`. */
  schedule,
  show: async (message) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: toContent(message),
      trigger: { channelId },
    });
  },
  clear: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  /** Calls back with the `about` of a tapped message. */
  onTap,
};
