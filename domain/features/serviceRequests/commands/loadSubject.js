import { loadPermitted } from "../../../access/permissions.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { loadParentFields } from "../../equipment/commands/loadParent.js";
import { getParentId, hasSameParent, pickParent } from "../../equipment/recordParent.js";
import { loadOwnProperty } from "../../properties/commands/workspaces.js";

/** A task or problem that was deleted while the request waited offline is left out of it. */
const loadUnlessDeleted = async (ctx, table, id) =>
  !id || (await ctx.db.get("tombstones", id)) ? null : loadPermitted(ctx, table, id);

/** Returns what a request is about: its `home`, `item` and `unit`, and its `references` to rows. */
export const loadSubject = async (ctx, input) => {
  const task = await loadUnlessDeleted(ctx, "tasks", input.taskId);
  const problem = await loadUnlessDeleted(ctx, "problems", input.problemId);
  const source = getParentId(input) ? input : pickParent(task ?? problem ?? {});
  const parent = await loadParentFields(ctx, source);
  if (task && !hasSameParent(task, parent)) throw invalidField("taskId", "not_found");
  if (problem && problem.scope !== parent.scope) throw invalidField("problemId", "not_found");

  const item = await ctx.db.get("items", parent.itemId);
  if (item?.deletedAt) throw refused("item_in_trash");
  return {
    home: await loadOwnProperty(ctx, (item ?? parent).propertyId),
    item,
    unit: await ctx.db.get("units", problem?.unitId ?? item?.unitId),
    references: { ...parent, taskId: task?.id ?? null, problemId: problem?.id ?? null },
  };
};
