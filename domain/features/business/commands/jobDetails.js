import { loadPermitted } from "../../../access/permissions.js";
import { checkLink } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { MAX_JOB_ITEMS } from "../inputRules.js";
import { afterStep } from "../jobStatus.js";

/** A job given offline to someone who has left since is kept, unassigned. */
const assign = async (ctx, { id, scope, technicianId: userId }) => {
  const memberships = await ctx.db.find("memberships", { userId, scope });
  if (!memberships.some(({ status }) => status === "active")) {
    if (memberships.length && ctx.now < ctx.receivedAt) return null;
    throw invalidField("technicianId", "not_on_team");
  }
  if (userId !== ctx.viewer.user.id) ctx.emit("jobAssigned", { jobId: id });
  return userId;
};

/** Items purged meanwhile drop out, so that offline work is still kept. */
const loadItems = async (ctx, itemIds, earlierIds = []) => {
  const items = [];
  for (const itemId of itemIds) {
    const purged =
      !(await ctx.db.get("items", itemId)) &&
      (earlierIds.includes(itemId) || (await ctx.db.get("tombstones", itemId)));
    if (!purged) items.push(await loadPermitted(ctx, "items", itemId));
  }
  return items;
};

/** A job whose site, equipment, technician or time has changed since `before`, checked. */
export const withCheckedDetails = async (ctx, job, before = {}) => {
  const booked = afterStep("book", job);
  if (job.itemIds.length > MAX_JOB_ITEMS) throw refused(`too_many:${MAX_JOB_ITEMS}`);
  const items = await loadItems(ctx, job.itemIds, before.itemIds);
  const siteId = job.propertyId ?? items[0]?.propertyId;
  if (await ctx.db.get("properties", siteId)) await loadPermitted(ctx, "properties", siteId);
  const propertyId = await checkLink(ctx, {
    table: "properties",
    field: "propertyId",
    row: { ...job, propertyId: siteId },
    sharing: "customerId",
  });
  if (items.some((item) => item.propertyId !== propertyId)) {
    throw invalidField("itemIds", "not_at_site");
  }
  const reassigned = job.technicianId && job.technicianId !== before.technicianId;
  const technicianId = reassigned ? await assign(ctx, job) : job.technicianId;
  const technicianName = technicianId === before.technicianId ? job.technicianName : null;
  return {
    ...booked,
    propertyId,
    technicianId,
    technicianName,
    itemIds: items.map(({ id }) => id),
  };
};
