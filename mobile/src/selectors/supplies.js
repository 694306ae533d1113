import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { selectOpenTasks } from "./equipment";

export const describeDetail = ({ label, value }) => [label, value].filter(Boolean).join(" ");

/** Returns what `task` uses: its own `supplies` text, and the item's supplies that name it. */
const listTaskSupplies = (view, task) =>
  [task.supplies, ...view.find("itemDetails", { taskId: task.id }).map(describeDetail)].filter(
    Boolean,
  );

/**
 * Returns the supplies of the viewer's overdue and coming tasks in `scopes`, soonest first, as
 * `{ id, text, tasks, stocked }`. Tasks that use the same supplies share a row.
 */
export const selectShoppingList = (view, viewer, scopes, today) => {
  const getUrgency = urgencyOn(today);
  const comingTasks = selectOpenTasks(view, scopes).filter(
    (task) => getUrgency(task.nextDueDate) !== "later" && isPermitted(viewer, "logWork", task),
  );
  const groups = groupBy(comingTasks, (task) => listTaskSupplies(view, task).join("\n"));
  groups.delete("");
  return [...groups].map(([text, tasks]) => ({
    id: text,
    text,
    tasks,
    stocked: tasks.every((task) => task.stocked),
  }));
};
