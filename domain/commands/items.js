import { loadAdministered, loadManaged } from "../access/rights.js";
import { TYPES } from "../catalog/equipment.js";
import { refused } from "../errors/refusal.js";
import { id } from "../records/fields.js";
import { item } from "../records/household.js";
import { trashCutoff } from "../rules/trash.js";
import { changing, creating, noInput } from "./define.js";
import { checkLink, createRow, merged, purge } from "./rows.js";
import { currencyAt } from "./workspaces.js";

/** Settles the fields that depend on others, which two merged edits may have set apart. */
const consistent = async (ctx, row) => {
  const unitId = await checkLink(ctx, {
    table: "units",
    field: "unitId",
    row,
    sharing: "propertyId",
  });
  return {
    ...row,
    type: TYPES[row.type]?.category === row.category ? row.type : null,
    unitId,
    // An item whose unit is gone must not pass to every tenant of the building.
    sharedWithTenant: row.sharedWithTenant && unitId === (row.unitId ?? null),
    currency: row.price ? (row.currency ?? (await currencyAt(ctx.db, row.propertyId))) : null,
  };
};

export const addItem = creating("items", item.extend({ propertyId: id }), async (ctx, input) => {
  const { scope } = await loadManaged(ctx, "properties", input.propertyId);
  const row = {
    ...createRow(ctx, "items", input),
    scope,
    category: input.category ?? TYPES[input.type]?.category ?? "other",
    sharedWithTenant: input.sharedWithTenant ?? false,
    createdBy: ctx.viewer.user.id,
  };
  return ctx.db.put("items", await consistent(ctx, row));
});

export const editItem = changing("items", item.partial(), async (ctx, row, changes) => {
  const category = changes.category ?? TYPES[changes.type]?.category;
  return ctx.db.put("items", await consistent(ctx, merged(ctx, row, { ...changes, category })));
});

export const trashItem = changing("items", noInput, (ctx, row) =>
  // The 30 days start when the others can see it, however long this device was offline.
  ctx.db.put("items", { ...row, deletedAt: row.deletedAt ?? ctx.receivedAt }),
);

export const restoreItem = changing("items", noInput, (ctx, row) => {
  if (row.deletedAt && row.deletedAt < trashCutoff(ctx.now)) throw refused("trash_expired");
  return ctx.db.put("items", { ...row, deletedAt: null });
});

export const purgeItem = changing(
  "items",
  noInput,
  (ctx, row) => {
    if (!row.deletedAt) throw refused("not_in_trash");
    return purge(ctx, "items", [row]);
  },
  loadAdministered,
);
