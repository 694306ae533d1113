import { loadAdministered, loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { edit, insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { customer } from "../../../records/business.js";
import { id } from "../../../schema/fieldRules.js";

export const addCustomer = creating(
  "customers",
  customer.extend({ businessId: id }),
  async (ctx, input) => {
    const { scope } = await loadManaged(ctx, "businesses", input.businessId);
    return insert(ctx, "customers", { ...input, scope });
  },
);

export const editCustomer = changing("customers", customer.partial(), (ctx, row, changes) => {
  const edited = edit(ctx, "customers", row, changes);
  if (edited.email !== row.email) ctx.emit("customerEmailChanged", { customerId: row.id });
  return edited;
});

export const deleteCustomer = changing(
  "customers",
  noInput,
  async (ctx, row) => {
    const jobs = await ctx.db.find("jobs", { customerId: row.id });
    const sites = await ctx.db.find("properties", { customerId: row.id });
    const items = await ctx.db.find("items", { propertyId: sites.map((site) => site.id) });
    if (jobs.length || items.length) throw refused("customer_in_use");
    await purge(ctx, "customers", [row]);
  },
  loadAdministered,
);
