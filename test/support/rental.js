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
