import { loadManaged } from "../../../access/permissions.js";
import { changing, creating } from "../../../commands/define.js";
import { checkLink, createRow, merged } from "../../../commands/rows.js";
import { item } from "../../../records/household.js";
import { id } from "../../../schema/fieldRules.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { TYPES } from "../catalog/equipment.js";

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
