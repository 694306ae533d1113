export const CATEGORIES = ["appliance", "hvac", "water_heater", "fixture", "other"];

/** Typical intervals in days. An item's own manual overrides them. */
export const TASK_INTERVALS = {
  replaceFilter: 90,
  checkUp: 365,
  clearOutdoorUnit: 365,
  flushTank: 365,
  testReliefValve: 365,
  inspectAnode: 1095,
  descale: 365,
  cleaningCycle: 30,
  replaceHoses: 1825,
  cleanVent: 365,
  replaceWaterFilter: 180,
  vacuumCoils: 365,
  cleanFilter: 30,
  testAlarm: 30,
  changeBattery: 365,
  replaceAlarm: 3650,
  testOutlet: 30,
  checkGauge: 30,
  inspectChimney: 365,
  inspectSeptic: 1095,
  testPump: 90,
  checkLeaks: 365,
  cleanAndInspect: 365,
};

const CATEGORY_TASKS = {
  appliance: ["cleanAndInspect"],
  hvac: ["replaceFilter", "checkUp", "clearOutdoorUnit"],
  water_heater: ["flushTank", "testReliefValve", "inspectAnode"],
  fixture: ["checkLeaks"],
  other: ["cleanAndInspect"],
};

/** `life` is the typical range in years. A type without `tasks` takes its category's. */
export const TYPES = {
  refrigerator: {
    category: "appliance",
    life: [9, 13],
    tasks: ["replaceWaterFilter", "vacuumCoils"],
  },
  freezer: { category: "appliance", life: [10, 20], tasks: ["vacuumCoils"] },
  dishwasher: { category: "appliance", life: [9, 9], tasks: ["cleanFilter"] },
  washer: { category: "appliance", life: [5, 15], tasks: ["cleaningCycle", "replaceHoses"] },
  dryer: { category: "appliance", life: [13, 13], tasks: ["cleanVent"] },
  electric_range: { category: "appliance", life: [13, 15] },
  gas_range: { category: "appliance", life: [15, 17] },
  microwave: { category: "appliance", life: [9, 9] },
  range_hood: { category: "appliance", life: [14, 14], tasks: ["cleanFilter"] },
  waste_disposer: { category: "appliance", life: [12, 12] },
  furnace: { category: "hvac", life: [15, 25], tasks: ["replaceFilter", "checkUp"] },
  central_air: { category: "hvac", life: [7, 15] },
  heat_pump: { category: "hvac", life: [16, 16] },
  window_unit: { category: "hvac", life: [5, 7], tasks: ["cleanFilter"] },
  boiler: { category: "hvac", life: [20, 40], tasks: ["checkUp", "testReliefValve"] },
  humidifier: { category: "hvac", life: [8, 8], tasks: ["replaceFilter", "descale"] },
  chimney: { category: "hvac", tasks: ["inspectChimney"] },
  tank_heater: { category: "water_heater", life: [6, 12] },
  tankless_heater: { category: "water_heater", life: [20, 20], tasks: ["descale"] },
  faucet: { category: "fixture", life: [15, 20] },
  toilet: { category: "fixture" },
  gfci_outlet: { category: "fixture", tasks: ["testOutlet"] },
  smoke_alarm: {
    category: "fixture",
    life: [10, 10],
    tasks: ["testAlarm", "changeBattery", "replaceAlarm"],
  },
  co_alarm: { category: "fixture", tasks: ["testAlarm", "changeBattery"] },
  sump_pump: { category: "other", life: [7, 7], tasks: ["testPump"] },
  well_pump: { category: "other", life: [15, 15], tasks: ["checkUp"] },
  water_softener: { category: "other" },
  septic_tank: { category: "other", tasks: ["inspectSeptic"] },
  fire_extinguisher: { category: "other", tasks: ["checkGauge"] },
  garage_door: { category: "other" },
  generator: { category: "other", tasks: ["checkUp"] },
};

/** Suggested tasks as `{ key, intervalDays }`. The app words each key in the user's language. */
export const suggestTasks = ({ category, type }) =>
  (TYPES[type]?.tasks ?? CATEGORY_TASKS[category]).map((key) => ({
    key,
    intervalDays: TASK_INTERVALS[key],
  }));
