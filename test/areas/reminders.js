import { nothing, the } from "./household.js";

const build = async ({ account, task }, { parts }) => {
  const about = { key: `taskDue/${task.id}`, kind: "taskDue", recordId: task.id };
  await parts.push.send(account.user.scope, task.title, "Due soon", task.nextDueDate, about);
  await account.update("/reminder-settings", { hour: 8 });
  await account.create("/calendar-link");
  return { notice: (await account.list("/notices"))[0] };
};

/** The ids that a user's devices hold open nothing as tokens. */
const guessedToken = ({ account }) => ({ token: account.user.id });

const doors = [
  ["GET /notices", null, ({ task }) => ({ recordId: task.id })],
  ["POST /notices/read", "readNotices", () => ({ until: "2199-01-01T00:00:00Z" })],
  ["POST /notices/:id/read", "readNotice", the("notice")],
  ["GET /reminder-settings", null, nothing],
  ["PATCH /reminder-settings", "editReminderSettings", () => ({ byEmail: false })],
  ["POST /calendar-link", null, nothing],
  ["DELETE /calendar-link", null, nothing],
  ["GET /public/calendar/:token/tendbook.ics", null, guessedToken],
  ["GET /public/unsubscribe/:token", null, guessedToken],
  ["POST /public/unsubscribe/:token", null, guessedToken],
];

export default { build, doors, screens: { "owner@tendbook.test": ["notices", "calendar"] } };
