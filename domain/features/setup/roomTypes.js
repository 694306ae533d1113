import { TYPE_GROUPS } from "../equipment/catalog/types.js";

const ROOM_GROUPS = ["kitchen", "laundry", "bathroom"];

/** Returns the key of the room that `type` is grouped under, if its group is a room. */
export const getUsualRoom = (type) => ROOM_GROUPS.find((group) => type in TYPE_GROUPS[group]);

/** The rooms of a walk through a house, each with the types whose labels are usually found there. */
export const LABELLED_TYPES_BY_ROOM = {
  kitchen: ["refrigerator", "dishwasher", "range", "microwave", "oven", "range_hood"],
  laundry: ["washer", "dryer", "tank_heater", "freezer"],
  basement: ["furnace", "tank_heater", "boiler", "sump_pump", "water_softener", "dehumidifier"],
  garage: ["garage_door", "tank_heater", "freezer", "ev_charger", "electrical_panel"],
  bathroom: ["tank_heater", "exhaust_fan", "washer", "toilet"],
  livingRoom: ["television", "mini_split", "thermostat", "router", "smoke_alarm"],
  bedroom: ["mini_split", "smoke_alarm", "television", "ceiling_fan"],
  garden: ["central_air", "heat_pump", "generator", "pool_pump", "grill", "lawn_mower"],
};

export const COMMON_LABELLED_TYPES = [
  "refrigerator",
  "dishwasher",
  "range",
  "washer",
  "dryer",
  "tank_heater",
  "furnace",
  "air_conditioner",
];
