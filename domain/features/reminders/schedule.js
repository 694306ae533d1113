import { isPermitted } from "../../access/permissions.js";
import { hasCapability } from "../../access/roles.js";
import { plusDays } from "../../utils/dates.js";
import { entryOf } from "../../utils/lists.js";
import { EXPIRING_DAYS } from "../equipment/warranty.js";
import { keyOf, KINDS } from "./kinds.js";

/** A due date's reminder that could not go out on the day still does, for this long. */
const CATCH_UP_DAYS = 7;
const MAX_LEAD_DAYS = 60;

/** People are reminded where they own or rent. Others are only of the tasks given to them. */
const homeMemberships = (viewer) =>
  viewer.memberships.filter((membership) => hasCapability(membership, "receiveReminders"));

/** The tasks and warranties whose dates matter to the viewer. Warranties are an owner's concern. */
export const watchedIn = (view, viewer) => {
  const scope = homeMemberships(viewer).map((membership) => membership.scope);
  const tasks = [
    ...view.find("tasks", { scope, assigneeId: null }),
    ...view.find("tasks", { assigneeId: viewer.user.id }),
  ];
  return {
    tasks: tasks.filter((task) => KINDS.taskDue.holds(task, view, viewer.user)),
    warranties: view
      .find("warranties", { scope })
      .filter((one) => isPermitted(viewer, "edit", one) && KINDS.warrantyEnding.holds(one, view)),
  };
};

const shifts = new Map();

/** Thousands of tasks share a few hundred dates, and a device goes over them after each change. */
const shifted = (date, days) => entryOf(shifts, `${date}/${days}`, () => plusDays(date, days));

const reminder = (kind, record, dates) => ({ key: keyOf(kind, record), kind, record, ...dates });

const ofTask = (task) => {
  const dueDate = task.nextDueDate;
  const lastDate = shifted(dueDate, CATCH_UP_DAYS);
  const onTheDay = reminder("taskDue", task, { dueDate, sendDate: dueDate, lastDate });
  const sendDate = shifted(dueDate, -task.leadDays);
  // A weekly task with a week's lead would otherwise remind the moment that it is done.
  if (!task.leadDays || sendDate <= (task.lastDoneDate ?? "")) return [onTheDay];
  const early = { dueDate, sendDate, lastDate: shifted(dueDate, -1) };
  return [reminder("taskSoon", task, early), onTheDay];
};

const ofWarranty = (warranty) =>
  reminder("warrantyEnding", warranty, {
    dueDate: warranty.endDate,
    sendDate: shifted(warranty.endDate, -EXPIRING_DAYS),
    lastDate: warranty.endDate,
  });

/**
 * Every reminder that the viewer's records call for, as `{ key, kind, record, dueDate }`. Each goes
 * out on its `sendDate` or, if that was missed, as soon after as can be until its `lastDate`.
 */
export const remindersIn = (view, viewer) => {
  const { tasks, warranties } = watchedIn(view, viewer);
  return [...tasks.flatMap(ofTask), ...warranties.map(ofWarranty)];
};

/** For each table, a condition met by every row that could call for a reminder today. */
export const inReachOf = (today) => ({
  tasks: {
    nextDueDate: { gte: plusDays(today, -CATCH_UP_DAYS), lte: plusDays(today, MAX_LEAD_DAYS) },
  },
  warranties: { endDate: { gte: today, lte: plusDays(today, EXPIRING_DAYS) } },
});
