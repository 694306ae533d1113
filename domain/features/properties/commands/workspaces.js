import { loadPermitted } from "../../../access/permissions.js";
import { insert } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { derivedId } from "../../../utils/ids.js";

/** Makes the acting user the first member of a property or business that they just created. */
export const addFounder = (ctx, workspace, { scopeType, role }) => {
  const { user } = ctx.viewer;
  insert(ctx, "memberships", {
    id: derivedId("founder", workspace.scope),
    scope: workspace.scope,
    scopeType,
    scopeId: workspace.id,
    scopeName: workspace.name,
    role,
    status: "active",
    userId: user.id,
    inviteEmail: user.email,
    displayName: user.displayName,
  });
  return workspace;
};

/** Loads a property that the viewer manages, and rejects a customer's site. */
export const loadOwnProperty = async (ctx, propertyId) => {
  const property = await loadPermitted(ctx, "properties", propertyId);
  if (property.businessId) throw invalidField("propertyId", "invalid_value");
  return property;
};

/** The currency of amounts entered at a property. A customer's site follows its business. */
export const currencyAt = async (db, propertyId) => {
  const property = await db.get("properties", propertyId);
  return ((await db.get("businesses", property.businessId)) ?? property).currency;
};

/** An amount keeps the currency that it was entered in, whatever the property uses later. */
export const findRecordCurrency = async (db, record) => {
  const item = await db.get("items", record.itemId);
  return record.currency ?? currencyAt(db, (item ?? record).propertyId);
};
