import { groupBy, unique } from "@tendbook/domain/utils/lists.js";

const MIN_FOLDED_UNITS = 3;

/**
 * Returns `tasks` as a list's rows. Those with one title in several units of a building become one
 * row `{ id, tasks, unitCount }`, which stands where the first did. Its id starts with `idPrefix`.
 */
export const foldTasks = (view, tasks, idPrefix) => {
  const getUnitId = ({ itemId }) => view.get("items", itemId)?.unitId;
  const getKey = (task) => (getUnitId(task) ? `${idPrefix}/${task.scope}/${task.title}` : task.id);
  const folds = new Map();
  for (const [id, group] of groupBy(tasks.filter(getUnitId), getKey)) {
    const unitCount = unique(group.map(getUnitId)).length;
    if (unitCount >= MIN_FOLDED_UNITS) folds.set(id, { id, tasks: group, unitCount });
  }
  return unique(tasks.map((task) => folds.get(getKey(task)) ?? task));
};
