import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { buildCopies, insertCopies } from "../../../schema/copyRecords.js";
import { id, ids } from "../../../schema/fieldRules.js";
import { loadItemRecords } from "../../../schema/selectRecords.js";
import { derivedId, newId } from "../../../utils/ids.js";

const MAX_COPIES = 5000;

const IN_USE = { deletedAt: null, retiredDate: null };

const getPlaceKey = (unitId, { name, room }) => `${unitId}/${name}/${room}`.toLowerCase();

const buildUnitCopies = (ctx, records, unit, seed) =>
  buildCopies(ctx.db, records, {
    recipient: "unitCopy",
    scope: unit.scope,
    deriveId: (table, rowId) => derivedId("copy", seed, unit.id, rowId),
    targetIds: { properties: unit.propertyId, units: unit.id, users: ctx.viewer.user.id },
  });

/**
 * Gives other units this one's equipment, with its plans and manuals. A unit that has an item of
 * that name in that room keeps it, so copying again adds only what is missing.
 */
export const copyEquipment = defineUpdateCommand({
  table: "units",
  capability: "edit",
  input: z.object({ unitIds: ids(500), itemIds: ids(500).optional(), seed: id.default(newId) }),
  run: async (ctx, source, { unitIds, itemIds, seed }) => {
    const { db } = ctx;
    const where = { unitId: source.id, ...IN_USE, ...(itemIds && { id: itemIds }) };
    const records = await loadItemRecords(db, await db.find("items", where));
    const existingItems = await db.find("items", { unitId: unitIds, ...IN_USE });
    const takenPlaces = new Set(existingItems.map((item) => getPlaceKey(item.unitId, item)));
    const copies = [];
    for (const unitId of unitIds) {
      const unit = await loadPermitted(ctx, "units", unitId);
      const items = records.items.filter((item) => !takenPlaces.has(getPlaceKey(unitId, item)));
      copies.push(...(await buildUnitCopies(ctx, { ...records, items }, unit, seed)));
      if (copies.length > MAX_COPIES) throw refused(`too_many_copies:${MAX_COPIES}`);
    }
    await insertCopies(ctx, copies);
    return source;
  },
});
