import { ENTITIES } from "../../../schema/registry.js";
import { anyText, checked, textOf, yesOrNo } from "../cells.js";
import { price } from "../prices.js";
import { isForeignAmount } from "./amounts.js";
import { BUSINESS } from "./commonFields.js";
import { getPriceKey, PRICE_TYPE } from "./recordTypes.js";

const TITLES = {
  description: `name (item service task part), item|service|task|part|work :text, title,
    description (item service task part work)`,
  kind: "type (item service), category",
  unitPrice: `sale price|rate (each unit), price|rate (each unit main), price|rate * :number,
    amount|value|total :number, cost (each unit), * :money`,
  currency: "currency",
  taxable: "tax :boolean",
};

const LABOUR =
  /servic|labou?r|hour|visit|call|diagnos|inspect|install|repair|replac|tune|clean|arbeit|خدمة/i;
const PART = /part|product|material|inventory|equipment|قطع/i;

/** The row's own word counts first, then its column's title, then its description. */
const getLineKind = (row) => {
  const { kind = "", description } = row.values;
  if (PART.test(kind)) return "part";
  const { concepts } = row.getColumn("description");
  const listsWork = !concepts.has("item") && ["service", "task"].some((one) => concepts.has(one));
  return LABOUR.test(kind) || listsWork || LABOUR.test(description) ? "labour" : "part";
};

/** In a price list, 0 is a price. An estimate is none, since a job would charge it exactly. */
const readUnitPrice = (cell, context) => {
  const result = textOf(cell) === "0" ? { value: "0.00" } : price(cell, context);
  return result.precision ? { error: "invalid_amount" } : result;
};

/** A price has no notes to keep a misfit in, so any misfit leaves its row out. */
const findFault = (row, { currency }) => {
  const { description, unitPrice } = row.values;
  if (row.problems.length) return row.problems[0].code;
  if (!description) return "import_no_name";
  if (!unitPrice) return "import_no_price";
  if (isForeignAmount(row, "unitPrice", currency)) return `import_other_currency:${currency}`;
  return checked(ENTITIES.linePrices.fields.description.rule, description).error;
};

const toRecord = (row, context) => {
  const fault = findFault(row, context);
  if (fault) return { fault };
  const { description, unitPrice, taxable } = row.values;
  const record = { kind: getLineKind(row), description, unitPrice, taxable };
  if (context.seenKeys.has(getPriceKey(record))) return { fault: "import_repeated_price" };
  context.seenKeys.add(getPriceKey(record));
  return { record };
};

export const priceList = {
  type: PRICE_TYPE,
  place: { ...BUSINESS, capability: "administer" },
  loadPlace: async (db, id) => ({ currency: (await db.get("businesses", id)).currency }),
  titles: TITLES,
  neutralConcepts: [],
  fallbacks: [{ fields: ["description"], titles: "item|part (id number), * :text" }],
  repeatableFields: [],
  readers: {
    description: anyText,
    kind: anyText,
    unitPrice: readUnitPrice,
    currency: anyText,
    taxable: yesOrNo,
  },
  createContext: () => ({ seenKeys: new Set() }),
  toRecord,
  likenesses: ({ description, kind }) => [{ name: description, kind }],
};
