export const TRADES = [
  "plumber",
  "electrician",
  "hvac",
  "appliances",
  "roofer",
  "builder",
  "handyman",
  "painter",
  "gardener",
  "pool",
  "pests",
  "cleaner",
  "locksmith",
  "inspector",
  "insurer",
  "landlord",
  "supplier",
  "other",
];

const CATEGORY_TRADES = { appliance: "appliances", hvac: "hvac", water_heater: "plumber" };

/** Returns the trade that repairs `item`, or undefined if that is not certain. */
export const getItemTrade = ({ category }) => CATEGORY_TRADES[category];
