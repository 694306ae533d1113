import { notFound, Refusal, refused } from "../errors/refusal.js";
import { visibleTo } from "./visibility.js";

export const canManage = (viewer, row) => viewer.scopes.includes(row.scope);

/** True for the viewer's own records, even those of a sold home, which nobody can manage. */
export const seesAllOf = (viewer, row) => viewer.audiences.includes(row.scope);

/** Owners and admins decide who else is a member; technicians do not. */
export const canAdminister = (viewer, row) =>
  canManage(viewer, row) &&
  viewer.memberships.some(
    ({ scope, status, role }) =>
      scope === row.scope && status === "active" && ["owner", "admin"].includes(role),
  );

const hasLeft = (viewer, row) => {
  const held = viewer.memberships.filter(({ scope }) => scope === row.scope);
  return held.length > 0 && held.every(({ status }) => status === "removed");
};

/** What the viewer sees of a row. One that they may not see does not exist for them. */
export const loadVisible = async ({ db, viewer }, table, id) => {
  const row = await db.get(table, id);
  const view = await visibleTo(db, viewer, table, row);
  if (view) return view;
  throw row && hasLeft(viewer, row) ? new Refusal(403, "membership_lost") : notFound();
};

/** A whole row that the viewer may change. Every id in a command's input goes through this. */
export const loadManaged = async (ctx, table, id) => {
  const row = await ctx.db.get(table, id);
  if (row && canManage(ctx.viewer, row)) return row;
  await loadVisible(ctx, table, id);
  throw refused("read_only");
};

export const loadAdministered = async (ctx, table, id) => {
  const row = await loadManaged(ctx, table, id);
  if (!canAdminister(ctx.viewer, row)) throw refused("admins_only");
  return row;
};
