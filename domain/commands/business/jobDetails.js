import { loadManaged } from "../../access/rights.js";
import { invalidField, refused } from "../../errors/refusal.js";
import { MAX_JOB_ITEMS } from "../../records/business.js";
import { afterStep } from "../../rules/jobStatus.js";
import { checkLink } from "../rows.js";

const checkTechnician = async (ctx, { id, scope, technicianId: userId }) => {
  const members = await ctx.db.find("memberships", { userId, scope, status: "active" });
  if (!members.length) throw invalidField("technicianId", "not_on_team");
  if (userId !== ctx.viewer.user.id) ctx.emit("jobAssigned", { jobId: id });
};

/** Items purged meanwhile drop out, so that offline work is still kept. */
const loadItems = async (ctx, itemIds) => {
  const items = [];
  for (const itemId of itemIds) {
    const purged = !(await ctx.db.get("items", itemId)) && (await ctx.db.get("tombstones", itemId));
    if (!purged) items.push(await loadManaged(ctx, "items", itemId));
  }
  return items;
};

/** A job whose site, equipment, technician or time has changed since `before`, checked. */
export const withCheckedDetails = async (ctx, job, before = {}) => {
  const booked = afterStep("book", job);
  if (job.itemIds.length > MAX_JOB_ITEMS) throw refused(`too_many:${MAX_JOB_ITEMS}`);
  const items = await loadItems(ctx, job.itemIds);
  const siteId = job.propertyId ?? items[0]?.propertyId;
  if (await ctx.db.get("properties", siteId)) await loadManaged(ctx, "properties", siteId);
  const propertyId = await checkLink(ctx, {
    table: "properties",
    field: "propertyId",
    row: { ...job, propertyId: siteId },
    sharing: "customerId",
  });
  if (items.some((item) => item.propertyId !== propertyId)) {
    throw invalidField("itemIds", "not_at_site");
  }
  if (job.technicianId && job.technicianId !== before.technicianId) await checkTechnician(ctx, job);
  return { ...booked, propertyId, itemIds: items.map(({ id }) => id) };
};
