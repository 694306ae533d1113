import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { findReferrers, setLink } from "../../../commands/referrers.js";
import { checkLink, overwrite } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { listReferrers } from "../../../schema/registry.js";
import { OPEN_STATUSES } from "../../business/jobStatus.js";
import { substituteOfferedItem } from "../../handovers/commands/offeredItems.js";
import { clearFormerAssignees } from "../../maintenance/assignees.js";
import { substituteLinkedItem } from "../../sharing/commands/linkedItems.js";
import { changeScope, checkMovable } from "./moveRecord.js";

/** Moves `rows` and their descendants to `scope`, and returns the referrers of them all. */
const moveToScope = async (db, table, rows, scope) => {
  if (!rows.length) return [];
  const ids = rows.map((row) => row.id);
  for (const row of rows) db.put(table, changeScope(row, scope));
  let referrers = await findReferrers(db, table, ids);
  for (const child of listReferrers(table, "parents")) {
    const children = await db.find(child.table, { [child.field]: ids });
    referrers = referrers.concat(await moveToScope(db, child.table, children, scope));
  }
  return referrers;
};

/** Nothing that stays in the old home names the item or its records afterwards. */
const moveToOtherHome = async (ctx, item, scope) => {
  const { db } = ctx;
  await substituteLinkedItem(ctx, item, []);
  await substituteOfferedItem(ctx, item, []);
  for (const referrer of await moveToScope(db, "items", [item], scope)) {
    const row = await db.get(referrer.table, referrer.id);
    if (row.scope !== scope) await setLink(db, referrer, null);
  }
  await clearFormerAssignees(db, scope);
};

/** A job's equipment must be at the job's site. */
const checkNoOpenJob = async (db, item) => {
  const jobs = await db.find("jobs", { propertyId: item.propertyId, status: OPEN_STATUSES });
  if (jobs.some(({ itemIds }) => itemIds.includes(item.id))) throw refused("item_on_open_job");
};

/** Moves an item, with its id and all its records, to a property and one of its units or none. */
export const moveItem = defineUpdateCommand({
  table: "items",
  capability: "edit",
  input: z.object({ propertyId: id, unitId: optional(id) }),
  run: async (ctx, item, input) => {
    const { db } = ctx;
    const property = await loadPermitted(ctx, "properties", input.propertyId);
    if (item.deletedAt) throw refused("item_in_trash");
    checkMovable(ctx, item, property);
    const unitLink = { table: "units", field: "unitId", row: input, sharing: "propertyId" };
    const unitId = await checkLink(ctx, unitLink);
    const isSameProperty = property.id === item.propertyId;
    if (isSameProperty && unitId === item.unitId) return item;

    if (!isSameProperty) await checkNoOpenJob(db, item);
    if (property.scope !== item.scope) await moveToOtherHome(ctx, item, property.scope);
    // With no unit, a shared item would pass to every tenant of the building.
    const sharedWithTenant = item.sharedWithTenant && isSameProperty && Boolean(unitId);
    const changes = { propertyId: property.id, unitId, sharedWithTenant };
    return db.put("items", overwrite(ctx, await db.get("items", item.id), changes));
  },
});
