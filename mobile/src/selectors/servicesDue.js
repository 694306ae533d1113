import { deriveWorkId } from "@tendbook/domain/features/business/derivedIds.js";
import { listNextServices } from "@tendbook/domain/features/visits/nextService.js";
import {
  findReminder,
  getOptOutKey,
  needsReminder,
} from "@tendbook/domain/features/visits/serviceReminders.js";
import {
  isServiceActive,
  mapBookedTasks,
  UNFINISHED_STATUSES,
} from "@tendbook/domain/features/visits/servicesDue.js";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import { idsOf } from "./business";

/** Services that fall due within this many days of each other are booked as one job. */
const SAME_VISIT_DAYS = 30;

const selectBookedTasks = (view, where) => {
  const jobs = view.find("jobs", { ...where, status: UNFINISHED_STATUSES });
  return mapBookedTasks(jobs, view.find("jobWork", { jobId: idsOf(jobs) }));
};

/** Maps the id of each task that an unfinished job plans to do to that job. */
export const selectFirmBookedTasks = (view, scope) => selectBookedTasks(view, { scope });

const selectCustomerId = (view, item) => view.get("properties", item?.propertyId)?.customerId;

/** Returns `{ id, task, customerId }` for each active service of a firm, the soonest due first. */
export const selectServices = (view, scope) => {
  const services = view.find("tasks", { nextDueDate: { not: null }, scope }).flatMap((task) => {
    const item = view.get("items", task.itemId);
    if (!isServiceActive(task, item)) return [];
    return { id: task.id, task, customerId: selectCustomerId(view, item) };
  });
  return sortedBy(services, ({ task }) => task.nextDueDate);
};

const selectIsUnsubscribed = (view, customer) =>
  view.find("reminderOptOuts", getOptOutKey(customer)).length > 0;

/** Returns `{ status, sentAt }` if the task's customer was reminded of it or has unsubscribed. */
export const selectReminderState = (view, task) => {
  const customer = view.get("customers", selectCustomerId(view, view.get("items", task.itemId)));
  if (!customer?.email) return undefined;
  if (selectIsUnsubscribed(view, customer)) return { status: "unsubscribed" };
  return findReminder(view.find("serviceReminders", { customerId: customer.id }), task);
};

const selectRecipient = (view, customer, services, { remindersByCustomer, hasOptOuts }) => {
  const { id, email } = customer;
  const reminders = remindersByCustomer.get(id) ?? [];
  const tasks = services.map(({ task }) => task).filter((task) => needsReminder(reminders, task));
  if (!email) return { group: "noEmail" };
  if (!tasks.length) return { group: "reminded" };
  if (hasOptOuts && selectIsUnsubscribed(view, customer)) return { group: "unsubscribed" };
  return { group: "ready", id, customer, tasks };
};

/** Groups the customers of `services` as `ready` for a reminder, `noEmail`, `reminded` or `unsubscribed`. */
export const selectRecipients = (view, services, scope) => {
  const reminders = view.find("serviceReminders", { scope });
  const firmState = {
    remindersByCustomer: groupBy(reminders, ({ customerId }) => customerId),
    // Looking up an opt-out hashes the address.
    hasOptOuts: view.find("reminderOptOuts", { scope }).length > 0,
  };
  const recipients = [...groupBy(services, ({ customerId }) => view.get("customers", customerId))]
    .filter(([customer]) => customer)
    .map(([customer, ownServices]) => selectRecipient(view, customer, ownServices, firmState));
  return Object.fromEntries(groupBy(recipients, ({ group }) => group));
};

/**
 * Returns what follows a completed job, or null: `{ date, title, requests }` if a service has yet to
 * be planned, or else `{ date, tasks, nextJob }`, where `nextJob` is the job that has booked it.
 */
export const selectNextService = (view, { id, itemIds, customerId, propertyId, completedDate }) => {
  const listOfItem = (item) =>
    listNextServices({
      item,
      tasks: view.find("tasks", { itemId: item.id }),
      doneTaskIds: view.get("jobWork", deriveWorkId(id, item.id))?.taskIds ?? [],
      completedDate,
    });
  const items = view.find("items", { id: itemIds, propertyId });
  const services = sortedBy(items.flatMap(listOfItem), (service) => service.date);
  if (!services.length) return null;

  const unplanned = services.filter(({ request }) => request);
  if (unplanned.length) {
    const [{ date, task }] = unplanned;
    return { date, title: task?.title, requests: unplanned.map(({ request }) => request) };
  }
  const [{ date }] = services;
  const tasks = services
    .filter((service) => service.date <= plusDays(date, SAME_VISIT_DAYS))
    .map(({ task }) => task);
  return { date, tasks, nextJob: selectBookedTasks(view, { customerId }).get(tasks[0].id) };
};
