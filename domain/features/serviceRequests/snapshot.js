// A request's snapshot is all that its recipient learns, beside its description and photos.
import { z } from "zod";
import { date, email, optional, text } from "../../schema/fieldRules.js";
import { copiedName, createPrecisionRule } from "../../schema/fieldTypes.js";
import { CATEGORIES, TYPES } from "../equipment/catalog/equipment.js";

export const MAX_SNAPSHOT_ENTRIES = 20;
export const MAX_SNAPSHOT_WARRANTIES = 10;

const warranty = z.strictObject({
  coversWork: z.boolean(),
  lifetime: z.boolean(),
  endDate: optional(date),
  precision: createPrecisionRule(["endDate"]),
});

const entry = z.strictObject({
  date,
  summary: text(500),
  precision: createPrecisionRule(["date"]),
});

const age = z.strictObject({
  years: z.int32().nonnegative(),
  months: z.int32().nonnegative(),
  estimated: z.boolean(),
});

const equipment = z.strictObject({
  name: text(80),
  category: z.enum(CATEGORIES),
  type: optional(z.enum(Object.keys(TYPES))),
  brand: optional(text(80)),
  model: optional(text(40)),
  serial: optional(text(40)),
  age: optional(age),
  warranties: z.array(warranty).max(MAX_SNAPSHOT_WARRANTIES),
  history: z.array(entry).max(MAX_SNAPSHOT_ENTRIES, `too_many:${MAX_SNAPSHOT_ENTRIES}`),
});

export const SNAPSHOT_RULES = {
  preferredTimes: optional(text(200)),
  senderName: copiedName,
  senderEmail: email,
  senderPhone: optional(text(40)),
  address: optional(text(200)),
  unitLabel: optional(text(80)),
  equipment: optional(equipment),
};

export const pickSnapshot = (request) =>
  Object.fromEntries(Object.keys(SNAPSHOT_RULES).map((name) => [name, request[name]]));
