import { makePhoto } from "./files.js";

export const uploadPhoto = async (account) => account.upload(await makePhoto());

/** What invites someone to rent a unit, but for their address. */
export const tenantOf = (unit) => ({ scopeType: "unit", scopeId: unit.id, role: "tenant" });

/**
 * A new landlord with a building, a unit and its accepted `tenant`. Of the unit's two items,
 * `shared` is shared with the tenant and `unshared` is not.
 */
export const newRental = async (server) => {
  const landlord = await server.signIn();
  const building = await landlord.create("/properties", {
    name: "Maple Court",
    address: "40 Maple Street",
    kind: "rental",
  });
  const addUnit = (label) => landlord.create("/units", { propertyId: building.id, label });
  const unit = await addUnit("101");
  const addItem = (fields) =>
    landlord.create("/items", { propertyId: building.id, unitId: unit.id, ...fields });
  const addTenant = async (rented = unit) => {
    const account = await server.signIn();
    return { ...account, membership: await landlord.admit(account, tenantOf(rented)) };
  };
  return {
    landlord,
    building,
    unit,
    shared: await addItem({ name: "Dishwasher", price: "649.00", sharedWithTenant: true }),
    unshared: await addItem({ name: "Water heater" }),
    tenant: await addTenant(),
    addUnit,
    addItem,
    addTenant,
  };
};

/** Has both parties sign an inspection, each on their own device, and gives the locked result. */
export const signBoth = async ({ landlord, tenant }, { id }) => {
  await landlord.update(`/inspections/${id}`, { landlordSig: await uploadPhoto(landlord) });
  return tenant.update(`/inspections/${id}`, { tenantSig: await uploadPhoto(tenant) });
};

/** Every row that a new device of this account would fetch, as text to search. */
export const everythingSyncedTo = async (account) => {
  const { feeds } = await account.create("/sync");
  return JSON.stringify(Object.values(feeds).map(({ rows }) => rows));
};

/** Like `newRental`, with a `maintainer`, and a name for each of the three. */
export const newStaffedRental = async (server) => {
  const rental = await newRental(server);
  const { landlord, tenant, building } = rental;
  const account = await server.signIn();
  await landlord.push("editProfile", { displayName: "Lena" });
  await tenant.push("editProfile", { displayName: "Tomás" });
  await account.push("editProfile", { displayName: "Hal" });
  const role = { scopeType: "property", scopeId: building.id, role: "maintainer" };
  return { ...rental, maintainer: { ...account, membership: await landlord.admit(account, role) } };
};
