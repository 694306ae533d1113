import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { warrantyStatus } from "@tendbook/domain/features/equipment/warranty.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { lifespanOf } from "@tendbook/domain/features/outlook/lifespan.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import { AGEING_TONES } from "../../components/Equipment/AttentionPills";
import { listHouseholdScopes } from "../../context/workspaces";
import { findItems, findOfItems, selectOpenTasks } from "../../selectors/equipment";

/** Returns the items that have reached their typical life, the furthest past it first. */
const listAgeingItems = (items, today) => {
  const ageing = items
    .map((item) => ({ item, lifespan: lifespanOf(item, today) }))
    .filter(({ lifespan }) => lifespan?.stage in AGEING_TONES);
  return sortedBy(ageing, ({ lifespan }) => -lifespan.years / lifespan.life[1]).map(
    ({ item }) => item,
  );
};

/** Returns what needs attention in all the user's homes and buildings, each list worst first. */
export const selectAttention = (view, viewer, workspaces, today) => {
  const scope = listHouseholdScopes(workspaces);
  const tasks = selectOpenTasks(view, scope);
  const getUrgency = urgencyOn(today);
  const tasksByUrgency = groupBy(tasks, ({ nextDueDate }) => getUrgency(nextDueDate));
  const expiring = findOfItems(view, "warranties", { scope }).filter(
    (warranty) => warrantyStatus(warranty, today) === "expiring",
  );
  const ownItems = findItems(view, { scope }).filter(
    (item) => !item.retiredDate && isPermitted(viewer, "edit", item),
  );
  return {
    overdue: tasksByUrgency.get("overdue") ?? [],
    soon: tasksByUrgency.get("soon") ?? [],
    next: tasks[0],
    ageing: listAgeingItems(ownItems, today),
    expiring: sortedBy(expiring, ({ endDate, id }) => endDate + id),
    hasOwnItems: ownItems.length > 0,
  };
};
