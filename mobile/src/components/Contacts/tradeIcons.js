const TRADE_ICONS = {
  plumber: "pipe-wrench",
  electrician: "flash-outline",
  hvac: "hvac",
  appliances: "washing-machine",
  roofer: "home-roof",
  builder: "hard-hat",
  handyman: "hammer-screwdriver",
  painter: "format-paint",
  gardener: "flower-outline",
  pool: "pool",
  pests: "bug-outline",
  cleaner: "broom",
  locksmith: "key-outline",
  inspector: "clipboard-search-outline",
  insurer: "shield-home-outline",
  landlord: "office-building-outline",
  supplier: "store-outline",
};

export const getTradeIcon = (trade) => TRADE_ICONS[trade] ?? "account-wrench-outline";
