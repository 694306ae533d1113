import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { loadOwnProperty } from "../../properties/commands/workspaces.js";
import { trashItem } from "../../trash/commands/items.js";
import { checkNoEvidence, hasTenants } from "./custody.js";

export const addUnit = defineCreateCommand({
  table: "units",
  capability: "edit",
  input: ENTITIES.units.inputSchema.extend({ propertyId: id }),
  run: async (ctx, input) => {
    // A customer's site can have no tenants: they would be members of the business.
    const { scope } = await loadOwnProperty(ctx, input.propertyId);
    return insert(ctx, "units", { ...input, scope });
  },
});

export const editUnit = defineUpdateCommand({
  table: "units",
  capability: "edit",
  input: ENTITIES.units.inputSchema.partial(),
  run: (ctx, row, changes) => edit(ctx, "units", row, changes),
});

/** Its items go to the trash unshared: restored without a unit, they serve the whole building. */
export const deleteUnit = defineUpdateCommand({
  table: "units",
  capability: "delete",
  run: async (ctx, row) => {
    const inUnit = { unitId: row.id };
    await checkNoEvidence(ctx, inUnit);
    if (await hasTenants(ctx.db, { scope: row.scope, scopeId: row.id }))
      throw refused("unit_occupied");
    for (const item of await ctx.db.find("items", inUnit)) {
      ctx.db.put("items", {
        ...(await trashItem.run(ctx, { id: item.id })),
        sharedWithTenant: false,
      });
    }
    await purge(ctx, "inspections", await ctx.db.find("inspections", inUnit));
    await purge(ctx, "units", [row]);
  },
});
