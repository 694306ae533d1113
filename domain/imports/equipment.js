import { CATEGORIES, TYPES } from "../catalog/equipment.js";
import { guessKind } from "../catalog/guessKind.js";
import { currency, id } from "../records/fields.js";
import { item, warranty } from "../records/household.js";
import { squash } from "../rules/search.js";
import { anyText, checked, codeBy, lineOf, textBy, yesOrNo } from "./cells.js";
import { pastDate } from "./dates.js";
import { EQUIPMENT_TITLES } from "./equipmentTitles.js";
import { hasOtherCurrency, price } from "./prices.js";
import { termIn, warrantiesOf } from "./warranties.js";

const TRAITS = [
  "name",
  "brand",
  "model",
  "serial",
  "room",
  "unitId",
  "purchaseDate",
  "installDate",
  "manufactureDate",
  "price",
];

const traitsOf = (values) =>
  Object.fromEntries(TRAITS.map((field) => [field, values[field] ?? null]));

/** One of Tendbook's own words is `stated`, and outranks what the name suggests. */
const kind = (cell) => {
  const word = lineOf(cell).toLowerCase().replace(/ /g, "_");
  if (Object.hasOwn(TYPES, word)) return { value: { ...TYPES[word], type: word, stated: true } };
  if (CATEGORIES.includes(word)) return { value: { category: word, stated: true } };
  return { value: guessKind(word) };
};

const kindOf = (row, name) => {
  const { values } = row;
  const clues = [values.type, guessKind(name), values.category].filter(Boolean);
  const { category = "other" } = clues.find(({ stated }) => stated) ?? clues[0] ?? {};
  const typed = clues.find((clue) => clue.type && clue.category === category);
  row.spare(...["type", "category"].filter((field) => !values[field]?.stated));
  return { category, type: typed?.type ?? null };
};

const labelKey = (label) => squash(label).replace(/^(unit|apartment|apt|flat)/, "");

const unit = (cell, { units }) => {
  const text = lineOf(cell);
  const found = units.find((one) => one.id === text || labelKey(one.label) === labelKey(text));
  // An exported unit's id means nothing in another building.
  if (found || checked(id, text).value) return { value: found?.id };
  return { error: "import_unknown_unit" };
};

/** A price in a currency other than `context.currency` is flagged and moved to the notes. */
const getPrice = (row, context) => {
  const { price = null, currency = context.currency } = row.values;
  if (!price || !context.currency) return price;
  const priceText = row.join(["price"]);
  if (currency === context.currency && !hasOtherCurrency(priceText, currency)) return price;
  row.flag("price", `import_other_currency:${context.currency}`, "noted");
  row.note("currency");
  return null;
};

/** Other apps let an item go without a name, and show its model instead. */
const nameOf = (row) => {
  const { name = row.join(["brand", "type", "model"], " ") } = row.values;
  if (!row.values.name) row.flag("name", "import_no_name", "named");
  return name && row.fit(item.shape.name, name, ["name"]);
};

const toRecord = (row, context) => {
  const name = nameOf(row);
  if (!name) return null;
  row.note("vendor");
  return {
    ...traitsOf({ ...row.values, name, price: getPrice(row, context) }),
    ...kindOf(row, name),
    warranties: warrantiesOf(row, context),
  };
};

export const equipment = {
  table: "items",
  place: { table: "properties", field: "propertyId" },
  commands: { add: "addItem", edit: "editItem", restore: "restoreItem" },
  // Any warranty that an item has already stands for the sheet's.
  part: { table: "warranties", field: "itemId", add: "addWarranty", keyOf: () => "warranty" },
  titles: EQUIPMENT_TITLES,
  lesserNames: "item description, description, beschreibung, descripción, type, category",
  readers: {
    name: anyText,
    category: kind,
    type: kind,
    brand: textBy(item.shape.brand),
    model: codeBy(item.shape.model),
    serial: codeBy(item.shape.serial),
    room: textBy(item.shape.room),
    unitId: unit,
    purchaseDate: pastDate,
    installDate: pastDate,
    manufactureDate: pastDate,
    price,
    currency: (cell) => ({ value: checked(currency, lineOf(cell)).value }),
    vendor: anyText,
    warrantyEnd: termIn(),
    warrantyTerm: termIn(),
    warrantyYears: termIn("years"),
    warrantyMonths: termIn("months"),
    lifetime: yesOrNo,
    warrantyStart: pastDate,
    provider: textBy(warranty.shape.provider),
  },
  toRecord,
  likenesses: (record) => [traitsOf(record)],
};
