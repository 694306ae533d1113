/** How a person holds a property, as its fields say it. */
export const TENURES = {
  own: { kind: "home", rented: false },
  rent: { kind: "home", rented: true },
  landlord: { kind: "rental", rented: false },
};

export const tenureOf = ({ kind, rented }) =>
  kind === "rental" ? "landlord" : rented ? "rent" : "own";

/** Returns the options with which `t` uses a renter's words for a home that is rented. */
export const getTenureContext = (property) => (property?.rented ? { context: "renter" } : {});
