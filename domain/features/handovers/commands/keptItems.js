import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { loadItemRecords } from "../../../schema/selectRecords.js";
import { copyIntoProperty, deriveCopyId } from "../../properties/commands/propertyCopies.js";
import { loadOwnProperty } from "../../properties/commands/workspaces.js";

/** A purged id is never reused, so the id of a purged copy seeds the ids of the next. */
const findSeed = async (db, seed, itemId) => {
  const copyId = deriveCopyId(seed, "items", itemId);
  return (await db.get("tombstones", copyId)) ? findSeed(db, copyId, itemId) : seed;
};

/** Copies a sold home's item, with its records, to `propertyId`. A repeat restores that copy. */
export const copySoldItem = defineUpdateCommand({
  table: "items",
  capability: "edit",
  input: z.object({ propertyId: id }),
  load: (ctx, table, itemId) => loadPermitted(ctx, table, itemId, "readAll"),
  run: async (ctx, item, { propertyId }) => {
    const { db } = ctx;
    await loadOwnProperty(ctx, propertyId);
    const source = await db.get("properties", item.propertyId);
    if (!source.soldAt) throw refused("not_sold");

    const seed = await findSeed(db, propertyId, item.id);
    const copyId = deriveCopyId(seed, "items", item.id);
    if (!(await db.get("items", copyId))) {
      const records = await loadItemRecords(db, [item]);
      await copyIntoProperty(ctx, records, { recipient: "move", propertyId, seed, item });
    }
    return db.put("items", { ...(await loadPermitted(ctx, "items", copyId)), deletedAt: null });
  },
});
