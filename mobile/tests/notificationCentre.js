/** What a phone's system would hold. A test sets and reads it. */
export const centre = {};

export const resetCentre = (given) =>
  Object.assign(centre, {
    permission: { status: "undetermined", canAskAgain: true },
    answer: { status: "granted", canAskAgain: true },
    waiting: [],
    shown: [],
    launchedBy: null,
    ...given,
  });

resetCentre();

/** The part of expo-notifications that the app may use, which has no way to a push token. */
export const expoModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: async () => (centre.permission = centre.answer),
  getAllScheduledNotificationsAsync: async () => centre.waiting,
  scheduleNotificationAsync: async (request) =>
    (request.trigger.date ? centre.waiting : centre.shown).push(request),
  cancelScheduledNotificationAsync: async (unwanted) =>
    (centre.waiting = centre.waiting.filter(({ identifier }) => identifier !== unwanted)),
  cancelAllScheduledNotificationsAsync: async () => (centre.waiting = []),
  dismissAllNotificationsAsync: async () => (centre.shown = []),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  getLastNotificationResponse: () =>
    centre.launchedBy && { notification: { request: centre.launchedBy } },
  clearLastNotificationResponse: () => (centre.launchedBy = null),
};
