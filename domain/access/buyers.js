import { addressAudience } from "./audiences.js";

export default {
  handovers: {
    audiences: (db, { status, buyerEmail }) =>
      status === "offered" ? [addressAudience(buyerEmail)] : [],
    fields: [
      "createdAt",
      "propertyName",
      "address",
      "sellerName",
      "buyerEmail",
      "extras",
      "status",
    ],
  },
};
