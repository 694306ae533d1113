import { APPLIANCE_WORDS } from "./appliances.js";
import { BUILDING_WORDS } from "./building.js";
import { SYSTEM_WORDS } from "./systems.js";

const CATEGORY_WORDS = {
  appliance: `appliance, kettle, toaster, toaster oven, countertop oven, pizza oven, air fryer,
    air fryer oven, blender, stand mixer, food processor, slow cooker, rice cooker, pressure cooker,
    hair dryer, blow dryer, water dispenser, water cooler, sewing machine, apple tv, haushaltsgerät,
    électroménager, electrodoméstico, جهاز منزلي, مجفف شعر, براد ماء, قلاية`,
  hvac: `hvac, heating, cooling, heating and cooling, heizung, chauffage, calefacción, تدفئة`,
  water_heater: `calentador`,
  fixture: `fixture, plumbing, bidet, سطح مطبخ, تجهيزات`,
  other: `laptop, computer, printer, treadmill, leaf blower, chainsaw, tv unit, signal generator,
    waveform generator, wave generator, function generator, pulse generator, frequency generator,
    tone generator, noise generator, sweep generator, pattern generator, ozone generator,
    oxygen generator, nitrogen generator, hydrogen generator, chlorine generator, steam generator,
    smoke generator, fog generator`,
};

/**
 * What people call each type, or a category that has no closer type, in English and Arabic, and
 * for common equipment in German, French and Spanish. Case, accents and spaces do not count.
 */
export const KIND_WORDS = {
  ...APPLIANCE_WORDS,
  ...SYSTEM_WORDS,
  ...BUILDING_WORDS,
  ...CATEGORY_WORDS,
};

/** Words that have other meanings, and so count only with known modifiers: not a "tape deck". */
export const AMBIGUOUS_WORDS = `panel, breaker, deck, tap, well, spa, hood, pool, solar, condenser,
  inverter, gate, foundation, attic, insulation, tub, sink, shower, light, duct, sump, vac, combi,
  router, wifi, heating, cooling, cooker, disposal, herd, kamin`;

/** For a general type, the words anywhere in a name that select a more specific one. */
export const VARIANT_WORDS = {
  refrigerator: { wine_cooler: "wine, beverage" },
  range: {
    wood_stove: "wood, woodburning, pellet, حطب",
    gas_range: "gas, propane, غاز",
    electric_range: "electric, induction, كهربائي",
  },
  range_hood: { exhaust_fan: "bathroom, حمام" },
  exhaust_fan: { range_hood: "kitchen, مطبخ" },
  vacuum: { central_vacuum: "central, مركزية" },
  air_conditioner: {
    mini_split: "split, minisplit, ductless, سبليت, سبلت, اسبليت",
    central_air: "central, condenser, مركزي",
    window_unit: "window, شباك",
    portable_ac: "portable, متنقل",
    evaporative_cooler: "evaporative, صحراوي",
  },
  heat_pump: { pool_heater: "pool, مسبح", mini_split: "minisplit, mini, ductless" },
  chimney: { gas_fireplace: "gas, propane", space_heater: "electric" },
  radiator: { space_heater: "electric, portable" },
  tank_heater: {
    pool_heater: "pool, مسبح",
    tankless_heater: "tankless, demand, instant, instantaneous, فوري",
    solar_heater: "solar, شمسي",
  },
  water_pump: { pool_pump: "pool, مسبح", well_pump: "well, بئر" },
  water_filter: { pool_pump: "pool, مسبح" },
  faucet: { outdoor_faucet: "outdoor, outside, exterior, garden, backyard, خارجي, خارجية, حديقة" },
  roof: { shingle_roof: "asphalt" },
};
