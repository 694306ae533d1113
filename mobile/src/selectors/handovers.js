/** A property's handover that has this status, as its owners see it. */
export const selectHandover = (view, propertyId, status) =>
  view.find("handovers", { propertyId, status })[0];

/** The homes that wait for this user to accept them. */
export const selectOffers = (view, { email }) =>
  view.find("handovers", { buyerEmail: email, status: "offered" });
