import { z } from "zod";
import { id } from "../../schema/fieldRules.js";
import { KINDS } from "./kinds.js";
import { ENCODINGS } from "./limits.js";

const fromJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

/** The form fields that may come with a spreadsheet. */
export const importOptions = z.object({
  kind: z.enum(Object.keys(KINDS)).default("equipment"),
  propertyId: id.optional(),
  businessId: id.optional(),
  sheet: z.string().optional(),
  encoding: z.enum(ENCODINGS).optional(),
  titled: z.stringbool().default(true),
  mapping: z.preprocess(fromJson, z.record(z.string(), z.string().nullable())).default({}),
  notes: z.stringbool().default(false),
  revive: z.stringbool().default(false),
  dateOrder: z.enum(["dmy", "mdy"]).optional(),
  decimalMark: z.enum(["point", "comma"]).optional(),
  warrantyUnit: z.enum(["years", "months"]).optional(),
});
