import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { checkLink, createRow, mergeFields } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { TYPES } from "../catalog/equipment.js";
import { guessKind } from "../catalog/guessKind.js";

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

/** An omitted `type` is guessed from the name. A null one is the user's choice of none. */
const resolveKind = ({ name, category, type }) => {
  const kind = type === undefined ? guessKind(name) : { type, category: TYPES[type]?.category };
  return { category: category ?? kind?.category ?? "other", type: kind?.type };
};

export const addItem = withDisclosures(
  defineCreateCommand({
    table: "items",
    capability: "edit",
    input: ENTITIES.items.inputSchema.extend({ propertyId: id }),
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "properties", input.propertyId);
      const row = {
        ...createRow(ctx, "items", input),
        scope,
        ...resolveKind(input),
        createdBy: ctx.viewer.user.id,
      };
      return ctx.db.put("items", await consistent(ctx, row));
    },
  }),
);

export const editItem = withDisclosures(
  defineUpdateCommand({
    table: "items",
    capability: "edit",
    input: ENTITIES.items.inputSchema.partial(),
    run: async (ctx, row, changes) => {
      const category = changes.category ?? TYPES[changes.type]?.category;
      // A share must not undo a later unshare, although its editor saw that same value.
      const seen = changes.sharedWithTenant ? { ...ctx.seen, sharedWithTenant: null } : ctx.seen;
      const edited = mergeFields({ ...ctx, seen }, row, { ...changes, category });
      return ctx.db.put("items", await consistent(ctx, edited));
    },
  }),
);
