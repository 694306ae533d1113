/** A new user with a home and a furnace in it. */
export const newHousehold = async (server, who) => {
  const owner = await server.signIn(who);
  const home = await owner.create("/properties", { name: "Alder Street" });
  const item = await owner.create("/items", {
    propertyId: home.id,
    name: "Furnace",
    category: "hvac",
  });
  const addCoOwner = async () => {
    const partner = await server.signIn();
    const membership = await owner.admit(partner, {
      scopeType: "property",
      scopeId: home.id,
      role: "owner",
    });
    return { ...partner, membership };
  };
  return { owner, home, item, addCoOwner };
};
