import { propertyAudience } from "../../../access/audiences.js";
import { loadAdministered, loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { edit, insert, purge, purgeScope } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { property } from "../../../records/household.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { checkNothingSigned } from "../../rentals/commands/custody.js";
import { addFounder, DEFAULT_CURRENCY } from "./workspaces.js";

const DEFAULTS = { kind: "home", rented: false, currency: DEFAULT_CURRENCY };

const addOwnProperty = (ctx, input) => {
  const owned = { scope: propertyAudience(input.id), ownerId: ctx.viewer.user.id };
  const row = insert(ctx, "properties", { ...DEFAULTS, ...input, ...owned });
  return addFounder(ctx, row, { scopeType: "property", role: "owner" });
};

const addCustomerSite = async (ctx, input) => {
  if (!input.customerId) throw invalidField("customerId", "required");
  const { scope, businessId } = await loadManaged(ctx, "customers", input.customerId);
  if (input.businessId && input.businessId !== businessId) throw notFound();
  const { currency } = await ctx.db.get("businesses", businessId);
  return insert(ctx, "properties", { ...DEFAULTS, ...input, scope, businessId, currency });
};

export const addProperty = creating(
  "properties",
  property.extend({ businessId: optional(id), customerId: optional(id) }),
  (ctx, input) =>
    (input.businessId || input.customerId ? addCustomerSite : addOwnProperty)(ctx, input),
);

export const editProperty = changing("properties", property.partial(), (ctx, row, changes) =>
  edit(ctx, "properties", row, changes),
);

export const deleteProperty = changing(
  "properties",
  noInput,
  async (ctx, row) => {
    const items = await ctx.db.find("items", { propertyId: row.id });
    if (items.length) throw refused("property_not_empty");
    await checkNothingSigned(ctx, { propertyId: row.id });
    const openTenancies = await ctx.db.find("tenancies", { propertyId: row.id, endDate: null });
    if (openTenancies.length) throw refused("building_occupied");
    await (row.businessId ? purge(ctx, "properties", [row]) : purgeScope(ctx, row.scope));
  },
  loadAdministered,
);
