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

const TYPES_BY_TRADE = {
  plumber: [
    "water_softener",
    "sump_pump",
    "water_main",
    "water_filter",
    "outdoor_faucet",
    "well_pump",
    "water_pump",
    "water_tank",
    "toilet",
    "shower",
    "bathtub",
    "sink",
    "faucet",
  ],
  electrician: [
    "ceiling_fan",
    "exhaust_fan",
    "electrical_panel",
    "gfci_outlet",
    "inverter",
    "ev_charger",
    "lighting",
  ],
  roofer: ["roof", "shingle_roof", "gutters", "skylight"],
  pool: ["pool", "pool_pump", "pool_heater", "hot_tub"],
};

/** Returns the trade that repairs `item`, or undefined if that is not certain. */
export const getItemTrade = ({ type, category }) =>
  TRADES.find((trade) => TYPES_BY_TRADE[trade]?.includes(type)) ?? CATEGORY_TRADES[category];
