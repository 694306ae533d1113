import { id } from "../../schema/fieldRules.js";
import { ENTITIES } from "../../schema/registry.js";
import { CATEGORIES, TYPES } from "../equipment/catalog/equipment.js";
import { guessKind } from "../equipment/catalog/guessKind.js";
import { squash } from "../search/search.js";
import { anyText, checked, codeBy, lineOf, textBy, yesOrNo } from "./cells.js";
import { hasOtherCurrency, hasOtherCurrencyInTitle } from "./currencies.js";
import { pastDate } from "./dates.js";
import { EQUIPMENT_TITLES } from "./equipmentTitles.js";
import { price } from "./prices.js";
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

const DIGIT_SEPARATOR = /(?<=\p{Nd})[^\p{L}\p{Nd}]+(?=\p{Nd})/u;

/** "Apt. 2b" is "2B", but a separator between digits counts: "1-11" is not "11-1". */
const normalizeLabel = (label) =>
  label
    .split(DIGIT_SEPARATOR)
    .map(squash)
    .join("-")
    .replace(/^(unit|apartment|apt|flat)/, "");

const findUnits = (units, text) => {
  const exactMatches = units.filter((unit) => unit.id === text || unit.label === text);
  if (exactMatches.length) return exactMatches;
  const label = normalizeLabel(text);
  return units.filter((unit) => normalizeLabel(unit.label) === label);
};

const readUnit = (cell, { units }) => {
  const text = lineOf(cell);
  const matches = findUnits(units, text);
  if (matches.length > 1) return { error: "import_ambiguous_unit" };
  // An exported unit's id means nothing in another building.
  if (matches.length || checked(id, text).value) return { value: matches[0]?.id };
  return { error: "import_unknown_unit" };
};

/** A price that is not in `currency` is flagged and moved to the notes. */
const getPrice = (row, { currency }) => {
  const { price = null } = row.values;
  if (!price || !currency) return price;
  const isForeign =
    hasOtherCurrencyInTitle(row.getTitle("price"), currency) ||
    ["price", "currency"].some((field) => hasOtherCurrency(row.join([field]), currency));
  if (!isForeign) return price;
  row.flag("price", `import_other_currency:${currency}`, "noted");
  row.note("currency");
  return null;
};

/** Other apps let an item go without a name, and show its model instead. */
const nameOf = (row) => {
  const { name = row.join(["brand", "type", "model"], " ") } = row.values;
  if (!row.values.name) row.flag("name", "import_no_name", "named");
  return name && row.fit(ENTITIES.items.inputSchema.shape.name, name, ["name"]);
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
    brand: textBy(ENTITIES.items.inputSchema.shape.brand),
    model: codeBy(ENTITIES.items.inputSchema.shape.model),
    serial: codeBy(ENTITIES.items.inputSchema.shape.serial),
    room: textBy(ENTITIES.items.inputSchema.shape.room),
    unitId: readUnit,
    purchaseDate: pastDate,
    installDate: pastDate,
    manufactureDate: pastDate,
    price,
    currency: anyText,
    vendor: anyText,
    warrantyEnd: termIn(),
    warrantyTerm: termIn(),
    warrantyYears: termIn("years"),
    warrantyMonths: termIn("months"),
    lifetime: yesOrNo,
    warrantyStart: pastDate,
    provider: textBy(ENTITIES.warranties.inputSchema.shape.provider),
  },
  toRecord,
  likenesses: (record) => [traitsOf(record)],
};
