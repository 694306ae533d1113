import { z } from "zod";
import { id } from "../../schema/fieldRules.js";
import { KINDS } from "./kinds/index.js";
import { ENCODINGS, MAX_CELL_LENGTH, MAX_COLUMNS } from "./limits.js";
import { DECISIONS } from "./statuses.js";

const fromJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

const json = (rule, defaultValue) => z.preprocess(fromJson, rule).default(defaultValue);

const numericKey = z.string().regex(/^\d{1,7}$/);
const columnIndex = numericKey.refine((index) => index < MAX_COLUMNS);
const rowNumbers = json(z.array(z.int()), []);

/** The form fields that may come with a spreadsheet. */
export const importOptions = z.object({
  kind: z.enum(Object.keys(KINDS)).default("equipment"),
  propertyId: id.optional(),
  businessId: id.optional(),
  sheet: z.string().optional(),
  encoding: z.enum(ENCODINGS).optional(),
  titled: z.stringbool().optional(),
  headerRow: numericKey.transform(Number).optional(),
  mapping: json(z.record(z.string(), z.string().nullable()), {}),
  corrections: json(
    z.record(numericKey, z.record(columnIndex, z.string().max(MAX_CELL_LENGTH))),
    {},
  ),
  skip: rowNumbers,
  include: rowNumbers,
  decisions: json(z.record(numericKey, z.enum(DECISIONS)), {}),
  update: z.stringbool().default(false),
  notes: z.stringbool().default(false),
  revive: z.stringbool().default(false),
  cells: z.stringbool().default(false),
  dateOrder: z.enum(["dmy", "mdy", "ymd"]).optional(),
  decimalMark: z.enum(["point", "comma"]).optional(),
  warrantyUnit: z.enum(["years", "months"]).optional(),
  blankRoom: z.enum(["above", "none"]).optional(),
  priceBasis: z.enum(["each", "total"]).optional(),
});
