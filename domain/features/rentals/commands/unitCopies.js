import { z } from "zod";
import { loadManaged } from "../../../access/permissions.js";
import { changing } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, ids } from "../../../schema/fieldRules.js";
import { derivedId, newId } from "../../../utils/ids.js";

const MAX_COPIES = 5000;

/** What two units' equipment can have in common. Serials, dates, prices and notes are its own. */
const ALIKE = ["category", "type", "name", "brand", "model", "room", "sharedWithTenant"];

const IN_USE = { deletedAt: null, retiredDate: null };

const likeness = (unitId, { name, room }) => `${unitId}/${name}/${room}`.toLowerCase();

/** The rows that give a unit one item like `item`, as `{ table, row }`. */
const copiesOf = ({ item, tasks, manuals }, { id: unitId, scope, propertyId }, seed) => {
  const copy = (table, source, values) => ({
    table,
    row: { ...values, id: derivedId("copy", seed, unitId, source.id), scope },
  });
  const alike = Object.fromEntries(ALIKE.map((field) => [field, item[field]]));
  const twin = copy("items", item, { ...alike, propertyId, unitId });
  const onTwin = ({ createdAt, editedAt, ...row }) => ({ ...row, itemId: twin.row.id });
  const neverDone = ({ nextDueDate }) => ({
    firstDueDate: nextDueDate,
    move: null,
    lastDoneDate: null,
  });
  return [
    twin,
    ...tasks.map((task) => copy("tasks", task, { ...onTwin(task), ...neverDone(task) })),
    ...manuals.map((manual) => copy("documents", manual, onTwin(manual))),
  ];
};

const originalsIn = async ({ db }, unit, itemIds) => {
  const items = await db.find("items", {
    unitId: unit.id,
    ...IN_USE,
    ...(itemIds && { id: itemIds }),
  });
  const itemId = items.map((item) => item.id);
  const tasks = await db.find("tasks", { itemId });
  const manuals = await db.find("documents", { itemId, type: "manual" });
  return items.map((item) => {
    const ofItem = (row) => row.itemId === item.id;
    return { item, tasks: tasks.filter(ofItem), manuals: manuals.filter(ofItem) };
  });
};

/**
 * Gives other units this one's equipment, with its plans and manuals. A unit that has an item of
 * that name in that room keeps it, so copying again adds only what is missing.
 */
export const copyEquipment = changing(
  "units",
  z.object({ unitIds: ids(500), itemIds: ids(500).optional(), seed: id.default(newId) }),
  async (ctx, source, { unitIds, itemIds, seed }) => {
    const originals = await originalsIn(ctx, source, itemIds);
    const present = await ctx.db.find("items", { unitId: unitIds, ...IN_USE });
    const held = new Set(present.map((item) => likeness(item.unitId, item)));
    const copies = [];
    for (const unitId of unitIds) {
      const unit = await loadManaged(ctx, "units", unitId);
      const missing = originals.filter(({ item }) => !held.has(likeness(unitId, item)));
      copies.push(...missing.flatMap((original) => copiesOf(original, unit, seed)));
      if (copies.length > MAX_COPIES) throw refused(`too_many_copies:${MAX_COPIES}`);
    }

    const made = { id: copies.map(({ row }) => row.id) };
    for (const table of ["items", "tasks", "documents", "tombstones"]) {
      if ((await ctx.db.find(table, made)).length) throw refused("id_taken");
    }
    const author = { createdBy: ctx.viewer.user.id };
    for (const { table, row } of copies)
      insert(ctx, table, { ...row, ...(table === "items" && author) });
    return source;
  },
);
