// Finds the firm's own records of a request's sender, home and item. Only the server can.
import { addressAudience, propertyAudience } from "../../../access/audiences.js";
import { isPermitted } from "../../../access/permissions.js";
import { derivedId } from "../../../utils/ids.js";
import { sortedBy, unique } from "../../../utils/lists.js";
import { findOwners } from "../../members/members.js";
import { deriveRecordId, matchEquipment } from "../../reports/placements.js";
import { toCompactKey } from "../../search/search.js";
import { isItemInUse } from "../../visits/servicesDue.js";

export const deriveSiteId = (customer, home) => derivedId("requestedSite", customer.id, home.id);

/** Returns the firm's reports to the viewer, and those filed in the viewer's homes, newest first. */
export const findFirmDeliveries = async ({ db, viewer }, businessId) => {
  const propertyId = viewer.memberships
    .map(({ scopeId }) => scopeId)
    .filter((id) => isPermitted(viewer, "edit", { scope: propertyAudience(id) }));
  const deliveries = [
    ...(await db.find("deliveries", { businessId, scope: addressAudience(viewer.user.email) })),
    ...(await db.find("deliveries", { businessId, propertyId })),
  ];
  return sortedBy(deliveries, ({ createdAt }) => createdAt).reverse();
};

/** Maps each of the firm's items that `deliveries` filed to the item that has its entry now. */
const mapPlacements = async (db, deliveries) => {
  const itemIds = new Map();
  for (const delivery of deliveries) {
    for (const [pieceId, placedId] of Object.entries(delivery.placements ?? {})) {
      const visit = await db.get("serviceRecords", deriveRecordId(delivery, pieceId, 0));
      if (!itemIds.has(pieceId)) itemIds.set(pieceId, visit?.itemId ?? placedId);
    }
  }
  return itemIds;
};

/**
 * The report will be mailed to the customer, so that must be an owner of `home`, under their
 * current address or a former one. Returns undefined if the firm has no such customer.
 */
export const findCustomer = async ({ db, viewer }, { home, deliveries, businessId }) => {
  const owners = await findOwners(db, home.scope);
  const ownerScopes = owners.map(({ inviteEmail }) => addressAudience(inviteEmail));
  const homeFirst = sortedBy(deliveries, ({ propertyId }) => (propertyId === home.id ? 0 : 1));
  for (const { customerId, scope, formerScopes } of homeFirst) {
    const customer = ownerScopes.includes(scope) && (await db.get("customers", customerId));
    const addressScopes = [scope, ...(formerScopes ?? [])];
    if (customer && addressScopes.includes(addressAudience(customer.email))) return customer;
  }
  return (await db.find("customers", { businessId, email: viewer.user.email }))[0];
};

/** Returns the sites of `customer` that stand for `home`, the likeliest first. */
export const findSites = async (db, { home, deliveries, customer, request }) => {
  const sites = await db.find("properties", { customerId: customer.id });
  const listReportedSiteIds = async (propertyId) => {
    const filed = deliveries.filter((delivery) => delivery.propertyId === propertyId);
    const jobs = await Promise.all(filed.map(({ jobId }) => db.get("jobs", jobId)));
    return jobs.map((job) => job?.propertyId);
  };
  const hasSameAddress = ({ address }) =>
    toCompactKey(address ?? "") === toCompactKey(request.address);
  const siteIds = [
    ...(request.address ? sites.filter(hasSameAddress).map(({ id }) => id) : []),
    ...(await listReportedSiteIds(home.id)),
    deriveSiteId(customer, home),
    // With no address to go by, a report that is in no home yet is the only clue.
    ...(request.address ? [] : await listReportedSiteIds(null)),
  ];
  return unique(siteIds).flatMap((siteId) => sites.filter(({ id }) => id === siteId));
};

/** Returns the firm's item at `sites` that is the request's, or undefined. */
export const findFirmItem = async (db, { deliveries, sites, request }) => {
  const { scope, businessId, itemId, equipment } = request;
  const homeItemIds = await mapPlacements(db, deliveries);
  for (const earlier of await db.find("serviceRequests", { scope, businessId })) {
    if (!homeItemIds.has(earlier.firmItemId)) homeItemIds.set(earlier.firmItemId, earlier.itemId);
  }
  const siteItems = await db.find("items", { propertyId: sites.map(({ id }) => id) });
  const items = siteItems.filter(isItemInUse);
  const knownItem = items.find(({ id }) => homeItemIds.get(id) === itemId);
  if (knownItem) return knownItem;

  // Two units can have the same model, so one that is known to be another item is no candidate.
  const candidates = items.filter(({ id }) => !homeItemIds.has(id));
  const records = { items: candidates, deliveries: [], serviceRecords: [] };
  const match = matchEquipment([{ ...equipment, itemId }], records)[itemId];
  return candidates.find(({ id }) => id === match?.itemId);
};
