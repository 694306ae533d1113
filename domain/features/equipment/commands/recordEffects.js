import { clearFormerAssignees } from "../../maintenance/assignees.js";
import { afterEntryChange } from "../../maintenance/commands/entryEffects.js";
import { putScheduled } from "../../maintenance/commands/schedule.js";
import { isTaskActive } from "../../maintenance/taskState.js";

const afterTaskChange = async (ctx, { after: task }) => {
  if (!task) return;
  const item = await ctx.db.get("items", task.itemId);
  await putScheduled(ctx, { ...task, active: isTaskActive(task, item) });
  await clearFormerAssignees(ctx.db, task.scope);
};

const EFFECTS = {
  serviceRecords: afterEntryChange,
  tasks: afterTaskChange,
};

/** Updates the values derived from a record that was trashed, restored or given another item. */
export const afterRecordChange = (ctx, table, change) => EFFECTS[table]?.(ctx, change);
