import { ENTITIES } from "../schema/registry.js";
import { maintainerAudience, tenancyAudience } from "./audiences.js";
import { listRoles } from "./roles.js";

const MAINTAINER_ROLES = listRoles(({ reader }) => reader === "maintainer");

const findTenants = async (db, entity, row) => {
  const tenancies = await db.find("tenancies", { ...entity.getTenancyFilter(row), endDate: null });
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

const findGuestsAs = async (db, reader, table, row) => {
  const entity = ENTITIES[table];
  if (!row || !entity.policies[reader]?.filter(row)) return [];
  // A row of an item is shown only to those who see the item.
  if (entity.parents.itemId && row.itemId && reader !== "addressee") {
    return findGuestsAs(db, reader, "items", await db.get("items", row.itemId));
  }
  return GUEST_FINDERS[reader](db, entity, row);
};

/** Returns those who see `row` without seeing its whole scope, as `{ audience, reader }`. */
export const findGuests = async (db, table, row) => {
  const guests = [];
  for (const reader of Object.keys(GUEST_FINDERS)) {
    for (const guest of await findGuestsAs(db, reader, table, row)) {
      guests.push({ ...guest, reader });
    }
  }
  return guests;
};
