/** Offers `home` with `item` to a new account. `fields` override the offer's. */
export const offerHome = async (server, { owner, home, item }, fields) => {
  const buyer = await server.signIn();
  const terms = { propertyId: home.id, itemIds: [item.id], buyerEmail: buyer.user.email };
  const { id } = await owner.create("/handovers", { ...terms, ...fields });
  return { buyer, terms, path: `/handovers/${id}` };
};

export const sellHome = async (server, seller, fields) => {
  const { buyer, path } = await offerHome(server, seller, fields);
  return { buyer, path, bought: await buyer.create(`${path}/accept`) };
};
