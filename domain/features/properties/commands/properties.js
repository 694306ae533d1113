import { propertyAudience } from "../../../access/audiences.js";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert, purge, purgeScope } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { passOnContacts } from "../../contacts/commands/keepContact.js";
import { hasContents } from "../../equipment/recordTables.js";
import {
  checkNoEvidence,
  checkNotLastRentedHome,
  hasTenants,
} from "../../rentals/commands/custody.js";
import { findLandlordIds } from "../../rentals/commands/mails.js";
import { ensureRentedHomes } from "../../rentals/commands/rentedHome.js";
import { addFounder } from "./workspaces.js";

const addOwnProperty = (ctx, input) => {
  const owned = { scope: propertyAudience(input.id), ownerId: ctx.viewer.user.id };
  const row = insert(ctx, "properties", { ...input, ...owned });
  return addFounder(ctx, row, { scopeType: "property", role: "owner" });
};

const addCustomerSite = async (ctx, input) => {
  if (!input.customerId) throw invalidField("customerId", "required");
  const { scope, businessId } = await loadPermitted(ctx, "customers", input.customerId);
  if (input.businessId && input.businessId !== businessId) throw notFound();
  const { currency } = await ctx.db.get("businesses", businessId);
  return insert(ctx, "properties", { ...input, scope, businessId, currency });
};

export const addProperty = defineCreateCommand({
  table: "properties",
  capability: "edit",
  input: ENTITIES.properties.inputSchema.extend({
    businessId: optional(id),
    customerId: optional(id),
  }),
  run: (ctx, input) =>
    (input.businessId || input.customerId ? addCustomerSite : addOwnProperty)(ctx, input),
});

export const editProperty = defineUpdateCommand({
  table: "properties",
  capability: "edit",
  input: ENTITIES.properties.inputSchema.partial(),
  run: async (ctx, row, changes) => {
    const edited = edit(ctx, "properties", row, changes);
    if (edited.kind !== row.kind)
      await ensureRentedHomes(ctx, await findLandlordIds(ctx.db, row.scope));
    return edited;
  },
});

export const deleteProperty = defineUpdateCommand({
  table: "properties",
  capability: "administer",
  run: async (ctx, row) => {
    if (await hasContents(ctx.db, row.id)) throw refused("property_not_empty");
    await checkNoEvidence(ctx, { propertyId: row.id });
    if (await hasTenants(ctx.db, { scope: row.scope })) throw refused("building_occupied");
    await checkNotLastRentedHome(ctx, row);
    const ownerIds = await findLandlordIds(ctx.db, row.scope);
    await passOnContacts(ctx, row);
    await (row.businessId ? purge(ctx, "properties", [row]) : purgeScope(ctx, row.scope));
    await ensureRentedHomes(ctx, ownerIds);
  },
});
