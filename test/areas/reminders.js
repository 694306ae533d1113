import { getEmptyInput, selectId } from "../support/endpointInputs.js";

const build = async ({ account, task }, { parts }) => {
  const about = { key: `taskDue/${task.id}`, kind: "taskDue", recordId: task.id };
  await parts.push.send(account.user.scope, task.title, "Due soon", task.nextDueDate, about);
  await account.update("/reminder-settings", { hour: 8 });
  await account.create("/calendar-link");
  return { notice: (await account.list("/notices"))[0] };
};

/** The ids that a user's devices hold open nothing as tokens. */
const guessedToken = ({ account }) => ({ token: account.user.id });

const endpoints = [
  ["GET /notices", null, ({ task }) => ({ recordId: task.id })],
  ["POST /notices/read", "readNotices", () => ({ until: "2199-01-01T00:00:00Z" })],
  ["POST /notices/:id/read", "readNotice", selectId("notice")],
  ["GET /reminder-settings", null, getEmptyInput],
  ["PATCH /reminder-settings", "editReminderSettings", () => ({ byEmail: false })],
  ["POST /calendar-link", null, getEmptyInput],
  ["DELETE /calendar-link", null, getEmptyInput],
  ["GET /public/calendar/:token/tendbook.ics", null, guessedToken],
  ["GET /public/unsubscribe/:token", null, guessedToken],
  ["POST /public/unsubscribe/:token", null, guessedToken],
];

export default { build, endpoints, screens: { "owner@tendbook.test": ["notices", "calendar"] } };
