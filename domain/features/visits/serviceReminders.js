import { digestOfText } from "../../utils/digest.js";
import { sortedBy } from "../../utils/lists.js";
import { isServiceDue, mapBookedTasks, UNFINISHED_STATUSES } from "./servicesDue.js";

/** The kinds of the mail and of its two links. */
export const REMINDER_KIND = "serviceReminder";
export const OPT_OUT_KIND = "reminderOptOut";

/** The values of the row of `reminderOptOuts` for a customer who has an `email`. */
export const getOptOutKey = ({ businessId, email }) => ({
  emailDigest: digestOfText(email),
  businessId,
});

/** Returns the one of `reminders` that is about the current due date of `task`. */
export const findReminder = (reminders, { id, nextDueDate }) =>
  reminders.find(({ services }) =>
    services.some(({ taskId, dueDate }) => taskId === id && dueDate === nextDueDate),
  );

export const needsReminder = (reminders, task) => {
  const reminder = findReminder(reminders, task);
  return !reminder || reminder.status === "failed";
};

const getIds = (rows) => rows.map(({ id }) => id);

/** Returns `{ task, item, site }` for each unbooked service of a customer's items, due by `until`. */
export const findCustomerServices = async (db, customerId, until) => {
  const sites = await db.find("properties", { customerId });
  const items = await db.find("items", { propertyId: getIds(sites) });
  const jobs = await db.find("jobs", { customerId, status: UNFINISHED_STATUSES });
  const bookedTasks = mapBookedTasks(jobs, await db.find("jobWork", { jobId: getIds(jobs) }));
  const services = [];
  for (const task of await db.find("tasks", { itemId: getIds(items) })) {
    const item = await db.get("items", task.itemId);
    if (!isServiceDue(task, item, until) || bookedTasks.has(task.id)) continue;
    services.push({ task, item, site: await db.get("properties", item.propertyId) });
  }
  return sortedBy(services, ({ task }) => task.nextDueDate + task.id);
};
