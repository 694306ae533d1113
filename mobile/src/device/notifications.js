import { derivedId } from "@tendbook/domain/rules/ids.js";
import * as Notifications from "expo-notifications";
import { getI18n } from "react-i18next";
import { Linking } from "react-native";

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

/** Android lists this in its settings, and asks for no permission until it exists. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: getI18n().t("reminders.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });

const contentOf = ({ title, body, about }) => ({ title, body, data: about, sound: true });

/** Starts with its time, and differs if any word does, so an unchanged one can be left in place. */
const identify = (message) => `${message.at}/${derivedId(JSON.stringify(message))}`;

const schedule = async (messages) => {
  const wanted = new Map(messages.map((message) => [identify(message), message]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android may deliver late, and one whose time has come already counts as announced.
    const stays = wanted.delete(identifier) || parseInt(identifier, 10) <= Date.now();
    if (!stays) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.size) await openChannel();
  for (const [identifier, message] of wanted) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(message),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: message.at,
        channelId,
      },
    });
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
  ask: () => openChannel().then(() => Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  /** Makes these the ones that wait. */
  schedule,
  show: async (message) => {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: contentOf(message),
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
