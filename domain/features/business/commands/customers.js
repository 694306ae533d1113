import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { hasContents } from "../../equipment/recordTables.js";

export const addCustomer = defineCreateCommand({
  table: "customers",
  capability: "edit",
  input: ENTITIES.customers.inputSchema.extend({ businessId: id }),
  run: async (ctx, input) => {
    const { scope } = await loadPermitted(ctx, "businesses", input.businessId);
    return insert(ctx, "customers", { ...input, scope });
  },
});

export const editCustomer = defineUpdateCommand({
  table: "customers",
  capability: "edit",
  input: ENTITIES.customers.inputSchema.partial(),
  run: (ctx, row, changes) => {
    const edited = edit(ctx, "customers", row, changes);
    if (edited.email !== row.email) ctx.emit("customerEmailChanged", { customerId: row.id });
    return edited;
  },
});

export const deleteCustomer = defineUpdateCommand({
  table: "customers",
  capability: "administer",
  run: async (ctx, row) => {
    const jobs = await ctx.db.find("jobs", { customerId: row.id });
    const sites = await ctx.db.find("properties", { customerId: row.id });
    const siteIds = sites.map((site) => site.id);
    if (jobs.length || (await hasContents(ctx.db, siteIds))) throw refused("customer_in_use");
    await purge(ctx, "customers", [row]);
  },
});
