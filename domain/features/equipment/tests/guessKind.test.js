import { TYPES } from "../catalog/equipment.js";
import { guessKind } from "../catalog/guessKind.js";
import arabicNames from "../catalog/names/ar.js";
import englishNames from "../catalog/names/en.js";
import { KIND_WORDS } from "../catalog/words/kinds.js";

test.each([
  ["Stove", "range"],
  ["A/C", "air_conditioner"],
  ["Roof", "roof"],
  ["Kitchen fridge", "refrigerator"],
  ["Fridge with ice maker", "refrigerator"],
  ["BOSCH DISH-WASHER 800", "dishwasher"],
  ["Smoke detectors (hall)", "smoke_alarm"],
  ["Garage water heater", "tank_heater"],
  ["Water heater (tankless)", "tankless_heater"],
  ["Rinnai tankless water heater", "tankless_heater"],
  ["Heat pump dryer", "dryer"],
  ["Pool heat pump", "pool_heater"],
  ["Wood burning stove", "wood_stove"],
  ["Microwave oven", "microwave"],
  ["Over-the-range microwave", "microwave"],
  ["Pressure washer", "pressure_washer"],
  ["Dehumidifier, crawl space", "dehumidifier"],
  ["Mom's old freezer", "freezer"],
  ["Kühlschrank Küche", "refrigerator"],
  ["Ku\u0308hlschrank", "refrigerator"],
  ["Pompe a chaleur", "heat_pump"],
  ["Ballon d’eau chaude", "tank_heater"],
  ["Lavadora", "washer"],
  ["غسالة الصحون", "dishwasher"],
  ["الثلاجه", "refrigerator"],
  ["مكيف الصالة", "air_conditioner"],
  ["الألواح الشمسية", "solar_panels"],
])("%s has the type %s", (name, type) => {
  expect(guessKind(name)).toEqual({ category: TYPES[type].category, type });
});

test.each([
  ["Hair dryer", "appliance"],
  ["Toaster oven", "appliance"],
  ["HVAC system", "hvac"],
  ["Signal generator", "other"],
  ["Rigol arbitrary waveform generator", "other"],
  ["Function Generator", "other"],
])("%s has only the category %s", (name, category) => {
  expect(guessKind(name)).toEqual({ category, type: null });
});

test.each(["", "Sofa", "Tape measure", "Garage heater", "constructor"])(
  "“%s” suggests nothing",
  (name) => expect(guessKind(name)).toBeNull(),
);

test.each([
  "Furnace filter",
  "Filter for fridge",
  "Fridge water filter",
  "Toilet seat",
  "Pool table",
  "Roof rack",
  "AC adapter",
  "Oven thermostat",
  "Secadora de pelo",
  "ريموت المكيف",
  "غسالة سيارات",
])("“%s” suggests nothing, since the type only qualifies another noun", (name) =>
  expect(guessKind(name)).toBeNull(),
);

test.each(["Dutch oven", "Tape deck", "Control panel", "Fabric softener", "Fire sprinklers"])(
  "“%s” suggests nothing, since its modifier makes it something else",
  (name) => expect(guessKind(name)).toBeNull(),
);

test.each([
  ["everyday phrase", KIND_WORDS],
  ["English name", englishNames.types],
  ["Arabic name", arabicNames.types],
])("each %s is guessed as its own kind", (_label, phrasesByKind) => {
  const mismatches = Object.entries(phrasesByKind).flatMap(([kind, phrases]) =>
    phrases.split(",").filter((phrase) => {
      const guess = guessKind(phrase);
      return (guess?.type ?? guess?.category) !== kind;
    }),
  );
  expect(mismatches).toEqual([]);
});
