import { DAY, fromLocalDate, toLocalDate } from "../../utils/dates.js";
import { groupBy } from "../../utils/lists.js";
import { currentNotices } from "./notices.js";
import { remindersIn } from "./schedule.js";
import { summarizeReminders, textOf } from "./text.js";

// What a device says aloud. A message is `{ title, body, about, keys, at }`, where `keys` are the
// reminders that it stands for. `announced` is the Map of keys that the device has said before.

const MAX_SEPARATE_MESSAGES = 3;

/** Returns one message per reminder, or a single summary for more than `MAX_SEPARATE_MESSAGES`. */
const toMessages = (reminders, view, { locale, at }) => {
  const options = { locale, today: fromLocalDate(new Date(at)) };
  if (reminders.length > MAX_SEPARATE_MESSAGES) {
    const keys = reminders.map(({ key }) => key);
    return [{ ...summarizeReminders(reminders, view, locale), about: {}, keys, at }];
  }
  return reminders.map(({ key, kind, record }) => ({
    ...textOf({ kind, record }, view, options),
    about: { key, kind, recordId: record.id },
    keys: [key],
    at,
  }));
};

/** The server's fresh notices that this device has yet to announce. */
export const arrivedMessages = (view, { user }, { announced, locale, now }) => {
  const isNew = ({ key, readAt, createdAt }) =>
    !readAt && !announced.has(key) && Date.parse(createdAt) > now - DAY;
  const notices = currentNotices(view, user, fromLocalDate(new Date(now)));
  return toMessages(notices.filter(isNew), view, { locale, at: now });
};

/** The soonest reminders still to come, at `hour` by the device's own clock. */
export const upcomingMessages = (view, viewer, { announced, locale, now, hour, limit }) => {
  if (!limit) return [];
  const sent = new Set(view.find("notices").map(({ key }) => key));
  const unsaid = remindersIn(view, viewer).filter(
    ({ key }) => !announced.has(key) && !sent.has(key),
  );
  const byDay = groupBy(unsaid, ({ sendDate }) => sendDate);
  const messages = [];
  for (const date of [...byDay.keys()].sort()) {
    const at = toLocalDate(date).setHours(hour);
    if (at > now) messages.push(...toMessages(byDay.get(date), view, { locale, at }));
    if (messages.length >= limit) break;
  }
  return messages.slice(0, limit);
};
