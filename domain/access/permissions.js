import { notFound, Refusal, refused } from "../errors/refusal.js";
import { restrictViewer } from "./viewer.js";
import { visibleTo } from "./visibility.js";

/** True if one of the viewer's roles grants `capability` in the scope of `row`. */
export const isPermitted = (viewer, capability, row) =>
  viewer.capabilities.get(row.scope)?.includes(capability) ?? false;

export const listPermittedScopes = (viewer, capability) =>
  [...viewer.capabilities.keys()].filter((scope) => isPermitted(viewer, capability, { scope }));

export const checkPermitted = (viewer, capability, row) => {
  if (isPermitted(viewer, capability, row)) return;
  throw refused(isPermitted(viewer, "edit", row) ? "admins_only" : "read_only");
};

const hasLeft = (viewer, row) => {
  const held = viewer.memberships.filter(({ scope }) => scope === row.scope);
  return held.length > 0 && held.every(({ status }) => status === "removed");
};

/** Returns what the viewer sees of a row. One that they may not see does not exist for them. */
export const loadVisible = async ({ db, viewer }, table, id) => {
  const row = await db.get(table, id);
  const view = await visibleTo(db, viewer, table, row);
  if (view) return view;
  throw row && hasLeft(viewer, row) ? new Refusal(403, "membership_lost") : notFound();
};

/** Returns the whole of a row that the viewer sees at least in part. */
export const loadWholeRow = async (ctx, table, id) => {
  const row = await ctx.db.get(table, id);
  if (!row || !isPermitted(ctx.viewer, "readAll", row)) await loadVisible(ctx, table, id);
  return row;
};

/** Roles do not add up: a tenant who is also a viewer sees other units, but may not act on them. */
const isSeenByCapableRole = ({ db, viewer }, capability, { table, row }) => {
  const memberships = viewer.memberships.filter(({ scope }) => scope === row.scope);
  return memberships.length <= 1 || visibleTo(db, restrictViewer(viewer, capability), table, row);
};

/**
 * Returns a whole row on which the viewer has `capability`, by default that of the running
 * command. Every id in a command's input goes through this.
 */
export const loadPermitted = async (ctx, table, id, capability = ctx.capability) => {
  const row = await loadWholeRow(ctx, table, id);
  checkPermitted(ctx.viewer, capability, row);
  if (!(await isSeenByCapableRole(ctx, capability, { table, row }))) throw refused("read_only");
  return row;
};
