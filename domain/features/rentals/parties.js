import { tenancyAudience, userAudience } from "../../access/audiences.js";
import { maskAmounts } from "../sharing/masking.js";

// All that a tenant ever gets of a landlord's records, by any route.

const tenantsWhere = async (db, where) =>
  (await db.find("tenancies", { ...where, endDate: null })).map(({ id }) => tenancyAudience(id));

const tenantsOfTenancy = (db, { tenancyId }) =>
  tenancyId ? tenantsWhere(db, { id: tenancyId }) : [];

/** An item with no unit serves the whole building. */
const tenantsOfItem = (db, item) => {
  if (!item?.sharedWithTenant || item.deletedAt || item.retiredDate) return [];
  return tenantsWhere(db, item.unitId ? { unitId: item.unitId } : { propertyId: item.propertyId });
};

const withItsItem = (isShown) => async (db, row) =>
  isShown(row) ? tenantsOfItem(db, await db.get("items", row.itemId)) : [];

/** The viewer's membership of the unit's open tenancy, if they rent it. */
export const membershipAt = (viewer, unitId) =>
  viewer.memberships.find(
    ({ role, status, scopeId }) => role === "tenant" && status === "active" && scopeId === unitId,
  );

/** What the viewer is today to an inspection's unit: "landlord", "tenant" or null. */
export const partyTo = (viewer, { unitId, scope }) => {
  if (unitId && viewer.scopes.includes(scope)) return "landlord";
  return membershipAt(viewer, unitId) ? "tenant" : null;
};

/** A tenant's report is theirs alone to take back, and a landlord's repair any owner's. */
export const mayWithdraw = (viewer, { tenancyId, reportedBy, scope }) =>
  tenancyId ? reportedBy === viewer.user.id : viewer.scopes.includes(scope);

export default {
  properties: {
    audiences: (db, { id, businessId }) => (businessId ? [] : tenantsWhere(db, { propertyId: id })),
    fields: ["createdAt", "name", "address", "kind"],
  },
  units: {
    audiences: (db, { id }) => tenantsWhere(db, { unitId: id }),
    fields: "all",
  },
  tenancies: {
    audiences: (db, { id, endDate }) => (endDate ? [] : [tenancyAudience(id)]),
    fields: "all",
    // The property takes its children along: the unit, the problems and the shared items.
    reveals: async (db, { id, propertyId }) => {
      const rowsOf = async (table, where) =>
        (await db.find(table, where)).map((row) => ({ table, row }));
      return [
        ...(await rowsOf("properties", { id: propertyId })),
        ...(await rowsOf("inspections", { tenancyId: id })),
      ];
    },
  },
  items: {
    audiences: tenantsOfItem,
    fields: [
      "createdAt",
      "propertyId",
      "unitId",
      "category",
      "type",
      "name",
      "brand",
      "model",
      "serial",
      "room",
      "purchaseDate",
      "installDate",
      "manufactureDate",
      "sharedWithTenant",
    ],
  },
  documents: {
    audiences: withItsItem(({ type }) => type === "manual"),
    fields: ["createdAt", "itemId", "type", "name", "mediaKey", "mime", "sizeBytes"],
  },
  tasks: {
    audiences: withItsItem(({ active }) => active),
    fields: [
      "createdAt",
      "itemId",
      "title",
      "intervalDays",
      "intervalMonths",
      "leadDays",
      "active",
      "nextDueDate",
      "lastDoneDate",
    ],
    masks: { title: maskAmounts },
  },
  serviceRecords: {
    audiences: withItsItem(() => true),
    fields: ["createdAt", "itemId", "taskId", "date", "kind", "summary"],
    masks: { summary: maskAmounts },
  },
  problems: {
    audiences: tenantsOfTenancy,
    fields: [
      "createdAt",
      "propertyId",
      "unitId",
      "tenancyId",
      "itemId",
      "room",
      "description",
      "photoKeys",
      "reportedBy",
      "reporterName",
      "status",
      "resolvedDate",
      "resolution",
    ],
    masks: { resolution: maskAmounts },
  },
  inspections: {
    audiences: async (db, inspection) => [
      ...(await tenantsOfTenancy(db, inspection)),
      ...inspection.keeperIds.map(userAudience),
    ],
    fields: "all",
  },
};
