export default {
  // An offer of a home's records to its buyer, who cannot see the property and so is told its name.
  handovers: {
    fields: [
      "propertyId",
      "propertyName",
      "address",
      "sellerId",
      "sellerName",
      "buyerEmail",
      "itemIds",
      "extras",
      "status",
    ],
    parents: { propertyId: "properties", sellerId: "users" },
  },
};
