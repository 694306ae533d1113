import { ENTITIES, listTables } from "../schema/registry.js";
import { findAll, mergeRecords } from "../store/queries.js";
import { matcher } from "../store/where.js";
import { maintainerAudience, tenancyAudience } from "./audiences.js";
import { listRoles } from "./roles.js";

const MAINTAINER_ROLES = listRoles(({ reader }) => reader === "maintainer");

const TENANCY_TABLES = listTables((entity) => entity.getTenancyFilter && entity.fields.tenancyId);

const findTenants = async (db, entity, row, onlyTenancies) => {
  const where = { ...entity.getTenancyFilter(row), endDate: null };
  const tenancies = onlyTenancies?.filter(matcher(where)) ?? (await db.find("tenancies", where));
  return tenancies.map(({ id }) => ({ audience: tenancyAudience(id) }));
};

const findMaintainers = async (db, entity, { scope }) => {
  const members = await db.find("memberships", { role: MAINTAINER_ROLES, scope, status: "active" });
  return members.map(({ id, userId }) => ({ audience: maintainerAudience(id), userId }));
};

/** The readers that have accounts, and so a feed. */
const GUEST_FINDERS = {
  tenant: findTenants,
  maintainer: findMaintainers,
  addressee: (db, entity, row) => entity.findAddressees(db, row),
};

const findGuestsAs = async (db, reader, table, row, onlyTenancies) => {
  const entity = ENTITIES[table];
  if (!row || !entity.policies[reader]?.filter(row)) return [];
  // A row of an item is shown only to those who see the item.
  if (entity.parents.itemId && row.itemId && reader !== "addressee") {
    return findGuestsAs(db, reader, "items", await db.get("items", row.itemId), onlyTenancies);
  }
  return GUEST_FINDERS[reader](db, entity, row, onlyTenancies);
};

/**
 * Returns those who see `row` without seeing its whole scope, as `{ audience, reader }`. With
 * `onlyTenancies`, it leaves out the tenants of all other tenancies.
 */
export const findGuests = async (db, table, row, onlyTenancies) => {
  const guests = [];
  for (const reader of Object.keys(GUEST_FINDERS)) {
    for (const guest of await findGuestsAs(db, reader, table, row, onlyTenancies)) {
      guests.push({ ...guest, reader });
    }
  }
  return guests;
};

/** The inverse of `getTenancyFilter`: the rows, by table, whose filter may match `tenancies`. */
export const findTenancyRows = async (db, tenancies) => {
  const listIds = (field) => tenancies.map((tenancy) => tenancy[field]);
  const [tenancyId, unitId, propertyId] = ["id", "unitId", "propertyId"].map(listIds);
  const records = await findAll(db, {
    properties: { id: propertyId },
    units: { id: unitId },
    items: { unitId },
    ...Object.fromEntries(TENANCY_TABLES.map((table) => [table, { tenancyId }])),
  });
  return mergeRecords(records, { items: await db.find("items", { propertyId, unitId: null }) });
};
