export const CATEGORY_ICONS = {
  appliance: "fridge-outline",
  hvac: "hvac",
  water_heater: "water-boiler",
  fixture: "faucet",
  other: "toolbox-outline",
};

const TYPE_ICONS = {
  freezer: "snowflake",
  dishwasher: "dishwasher",
  washer: "washing-machine",
  dryer: "tumble-dryer",
  electric_range: "stove",
  gas_range: "gas-burner",
  microwave: "microwave",
  range_hood: "fan",
  waste_disposer: "delete-variant",
  furnace: "fire",
  window_unit: "air-conditioner",
  heat_pump: "heat-pump-outline",
  boiler: "radiator",
  humidifier: "air-humidifier",
  chimney: "fireplace",
  tankless_heater: "water-boiler-auto",
  toilet: "toilet",
  gfci_outlet: "power-socket-us",
  smoke_alarm: "smoke-detector-variant",
  co_alarm: "molecule-co",
  sump_pump: "pump",
  well_pump: "water-well-outline",
  water_softener: "water-check-outline",
  septic_tank: "storage-tank-outline",
  fire_extinguisher: "fire-extinguisher",
  garage_door: "garage-variant",
  generator: "generator-portable",
};

export const iconOfItem = ({ type, category }) => TYPE_ICONS[type] ?? CATEGORY_ICONS[category];

export const DOCUMENT_ICONS = {
  manual: "book-open-variant-outline",
  receipt: "receipt-text-outline",
  warranty: "shield-check-outline",
  photo: "image-outline",
};
