import { z } from "zod";
import { loadManaged, loadVisible } from "../../../access/permissions.js";
import { changing } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { deriveCopyId, insertCopies } from "../../properties/commands/propertyCopies.js";
import { loadOwnProperty } from "../../properties/commands/workspaces.js";

/** A purged id is never reused, so the id of a purged copy seeds the ids of the next. */
const findSeed = async (db, seed, itemId) => {
  const copyId = deriveCopyId(seed, "items", itemId);
  return (await db.get("tombstones", copyId)) ? findSeed(db, copyId, itemId) : seed;
};

const loadRowsToCopy = async (db, item) => {
  const where = { itemId: item.id };
  return {
    // The copy has no unit, so every tenant of its new property would see it if it were shared.
    items: [{ ...item, sharedWithTenant: false, deletedAt: null }],
    documents: await db.find("documents", where),
    warranties: await db.find("warranties", where),
    tasks: (await db.find("tasks", where)).map((task) => ({ ...task, active: !item.retiredDate })),
    serviceRecords: await db.find("serviceRecords", where),
  };
};

/** Copies a sold home's item, with its records, to `propertyId`. A repeat restores that copy. */
export const copySoldItem = changing(
  "items",
  z.object({ propertyId: id }),
  async (ctx, item, { propertyId }) => {
    const { db } = ctx;
    await loadOwnProperty(ctx, propertyId);
    const source = await db.get("properties", item.propertyId);
    if (!source.soldAt) throw refused("not_sold");

    const seed = await findSeed(db, propertyId, item.id);
    const copyId = deriveCopyId(seed, "items", item.id);
    if (!(await db.get("items", copyId))) {
      await insertCopies(ctx, await loadRowsToCopy(db, item), { propertyId, seed });
    }
    return db.put("items", { ...(await loadManaged(ctx, "items", copyId)), deletedAt: null });
  },
  loadVisible,
);
