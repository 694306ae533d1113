import { loadPermitted } from "../../../access/permissions.js";
import { checkLink } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { fillFirstVisit } from "../../visits/commands/firstVisit.js";
import { checkTechnician } from "../../visits/commands/technicians.js";
import { MAX_JOB_ITEMS } from "../inputRules.js";
import { afterStep } from "../jobStatus.js";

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
export const withCheckedDetails = async (ctx, edited, before = {}) => {
  const job = afterStep("book", await fillFirstVisit(ctx, edited));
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
  const isReassigned = job.technicianId !== before.technicianId;
  const technicianId = isReassigned
    ? await checkTechnician(ctx, job.scope, job.technicianId)
    : job.technicianId;
  const technicianName = technicianId === before.technicianId ? job.technicianName : null;
  return {
    ...job,
    propertyId,
    technicianId,
    technicianName,
    itemIds: items.map(({ id }) => id),
  };
};
