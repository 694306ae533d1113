import { getEmptyInput, selectId } from "../support/endpointInputs.js";

const build = async ({ account, task }, { parts }) => {
  const about = { key: `taskDue/${task.id}`, kind: "taskDue", recordId: task.id };
  await parts.push.send(account.user.scope, task.title, "Due soon", task.nextDueDate, about);
  await account.update("/reminder-settings", { hour: 8 });
  await account.create("/calendar-link");
  return { notice: (await account.list("/notices"))[0] };
};

const endpoints = [
  ["GET /notices", null, ({ task }) => ({ recordId: task.id })],
  ["POST /notices/read", "readNotices", () => ({ until: "2199-01-01T00:00:00Z" })],
  ["POST /notices/:id/read", "readNotice", selectId("notice")],
  ["GET /reminder-settings", null, getEmptyInput],
  ["PATCH /reminder-settings", "editReminderSettings", () => ({ byEmail: false })],
  ["POST /calendar-link", null, getEmptyInput],
  ["DELETE /calendar-link", null, getEmptyInput],
];

export default { build, endpoints, screens: { "owner@tendbook.test": ["notices", "calendar"] } };
