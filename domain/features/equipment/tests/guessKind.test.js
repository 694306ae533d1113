import { CATEGORIES, TYPES } from "../catalog/equipment.js";
import { guessKind } from "../catalog/guessKind.js";
import { KIND_WORDS } from "../catalog/kindWords.js";

test.each([
  ["Kitchen fridge", "appliance", "refrigerator"],
  ["BOSCH DISH-WASHER 800", "appliance", "dishwasher"],
  ["Smoke detectors (hall)", "fixture", "smoke_alarm"],
  ["Garage water heater", "water_heater", null],
  ["Rinnai tankless water heater", "water_heater", "tankless_heater"],
  ["Heat pump dryer", "appliance", "dryer"],
  ["Microwave oven", "appliance", "microwave"],
  ["Hair dryer", "appliance", null],
  ["Pressure washer", "other", null],
  ["Dehumidifier", "hvac", null],
  ["Kühlschrank Küche", "appliance", "refrigerator"],
  ["Ku\u0308hlschrank", "appliance", "refrigerator"],
  ["Pompe a chaleur", "hvac", "heat_pump"],
  ["Ballon d’eau chaude", "water_heater", "tank_heater"],
  ["Lavadora", "appliance", "washer"],
  ["غسالة الصحون", "appliance", "dishwasher"],
  ["الثلاجه", "appliance", "refrigerator"],
  ["مولّد كهرباء", "other", "generator"],
])("%s is %s, %s", (name, category, type) => {
  expect(guessKind(name)).toEqual({ category, type });
});

test.each(["", "Sofa", "Tape measure", "Furnace filter", "Toilet seat", "constructor"])(
  "“%s” suggests nothing",
  (name) => expect(guessKind(name)).toBeNull(),
);

test("every type and category has words", () => {
  expect(Object.keys(KIND_WORDS)).toEqual([...Object.keys(TYPES), ...CATEGORIES]);
});
