import { ENTITIES } from "../../../schema/registry.js";
import { createWording } from "../../../templates/wording.js";
import { entryOf } from "../../../utils/lists.js";
import { CATEGORIES, TYPES } from "../../equipment/catalog/equipment.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { isBrand } from "../brands.js";
import { checked, codeBy, lineOf, textBy, yesOrNo } from "../cells.js";
import { pastDate } from "../dates.js";
import { termIn } from "../warranties.js";

// What a list of equipment and a list of customers with their equipment have in common.

export const ITEM_RULES = ENTITIES.items.inputSchema.shape;

const wording = createWording({ en: { service: "Service" }, ar: { service: "صيانة" } });

/** Returns how many of `words` are the brand. A lone word with a digit is a model. */
const countBrandWords = (words) =>
  [3, 2, 1].find((count) => isBrand(words.slice(0, count).join(""))) ??
  (words.length === 1 && /\d/.test(words[0]) ? 0 : 1);

const splitBrandAndModel = (text) => {
  const [, brand, model] = /^([^\d/]+?)\s*\/\s*(.{2,})$/.exec(text) ?? [];
  if (brand) return [brand, model];
  const words = text.split(" ");
  const count = countBrandWords(words);
  return [words.slice(0, count).join(" "), words.slice(count).join(" ")];
};

const readBrandAndModel = (cell) => {
  const { value: text, error } = codeBy(ITEM_RULES.brand)(cell);
  if (error) return { error };
  const [brand, model] = splitBrandAndModel(text);
  const result = checked(ITEM_RULES.model, model);
  return result.error ? result : { value: { brand: brand || null, model: result.value } };
};

export const ITEM_TITLES = {
  brand:
    "brand (vendor company), manufacture by, manufacture :text, brand * :text, brand id|notes :text ?",
  brandModel: "brand model (number type), brand type ?",
  model:
    "model number (part) *, model (id type unit description number), part number (brand), model *, type number :code ?, model notes|description * ?",
  serial:
    "serial (number id brand unit service) * !ordinal, serial model (number id), serial notes ?",
  purchaseDate: "purchase date|year|month (estimate) *, purchase !text|boolean|money",
  installDate: "install date|year|month (estimate) *, install !text|boolean|money",
  manufactureDate: "manufacture|brand date|year, model year, manufacture :date|year",
  warrantyEnd: "warranty end|to (date) *, warranty date",
  warrantyTerm: "warranty (length brand)",
  warrantyYears: "warranty year (length)",
  warrantyMonths: "warranty month (length)",
  warrantyDays: "warranty day (length)",
  lifetime: "lifetime warranty, lifetime :boolean",
  warrantyStart: "warranty start|from (date)",
  provider: "warranty provider|company|vendor",
  lastServiceDate:
    "last service|task (date done), service date, service :date, last inspection (date)",
};

/** What people write where a label gives no brand, model or serial. */
const ABSENT =
  /^(0|na|nan|nil|unk|[sn][/.] ?[ndam]\.?|k\. ?a\.|(no|not|sin|sem|sans|senza|ohne|n[aã]o) \p{L}+|unbekannt|inconnue?|desconocido|нет|б\/н|无|لا يوجد)$/iu;

const unlessAbsent = (read) => (cell) => (ABSENT.test(cell) ? { isNoted: true } : read(cell));

export const ITEM_READERS = {
  brand: unlessAbsent(textBy(ITEM_RULES.brand)),
  brandModel: unlessAbsent(readBrandAndModel),
  model: unlessAbsent(codeBy(ITEM_RULES.model)),
  serial: unlessAbsent(codeBy(ITEM_RULES.serial)),
  room: textBy(ITEM_RULES.room),
  purchaseDate: pastDate,
  installDate: pastDate,
  manufactureDate: pastDate,
  warrantyEnd: termIn(),
  warrantyTerm: termIn(),
  warrantyYears: termIn("years"),
  warrantyMonths: termIn("months"),
  warrantyDays: termIn("days"),
  lifetime: yesOrNo,
  warrantyStart: pastDate,
  provider: textBy(ENTITIES.warranties.inputSchema.shape.provider),
  lastServiceDate: pastDate,
};

export const ITEM_DATE_FIELDS = ["purchaseDate", "installDate", "manufactureDate"];

export const createItemCaches = () => ({ kindsByName: new Map(), datesByTerm: new Map() });

/** One of Tendbook's own words is `stated`, and outranks what the name suggests. */
export const readKind = (cell) => {
  const word = lineOf(cell).toLowerCase().replace(/ /g, "_");
  if (Object.hasOwn(TYPES, word)) return { value: { ...TYPES[word], type: word, stated: true } };
  if (CATEGORIES.includes(word)) return { value: { category: word, stated: true } };
  return { value: guessKind(word) };
};

/**
 * Returns the `{ category, type }` of an item. `kindsByName` caches the guesses of one sheet, in
 * which "Fan 1" and "Fan 2" share one.
 */
export const getKind = (row, name, kindsByName) => {
  const { values } = row;
  const guess = entryOf(kindsByName, name.replace(/ #?\d+$/, ""), () => guessKind(name));
  const clues = [values.type, guess, values.category].filter(Boolean);
  const { category = "other" } = clues.find(({ stated }) => stated) ?? clues[0] ?? {};
  const typed = clues.find((clue) => clue.type && clue.category === category);
  const isTaken = (clue) => clue?.stated && clue.category === category;
  row.spare(...["type", "category"].filter((field) => !isTaken(values[field])));
  return { category, type: typed?.type ?? null };
};

/** Fills the row's brand and model from a cell that holds both. */
export const fillBrandAndModel = (row) => {
  const { values } = row;
  if (!values.brandModel) return;
  if (values.brand || values.model) row.note("brandModel");
  values.brand ??= values.brandModel.brand;
  values.model ??= values.brandModel.model;
};

/** A brand alone names no item, so its category then joins it. */
const listNameParts = (row) =>
  row.values.brand && !row.join(["brandModel", "type", "model"])
    ? ["brand", "category"]
    : ["brand", "brandModel", "type", "model"];

/** Other apps let an item go without a name, and show its model instead. */
export const getItemName = (row, nameField) => {
  const name = row.values[nameField] ?? row.join(listNameParts(row), " ");
  return name && row.fit(ITEM_RULES.name, name, [nameField]);
};

/** The summary of work about which a sheet says no more than its date. */
export const getDefaultSummary = (language) => wording(language)("service");

/** Returns `{ serviceRecords }` with the row's last service, or undefined if it has none. */
export const getLastService = (row, { today, language }) => {
  const date = row.values.lastServiceDate;
  if (date > today) row.flag("lastServiceDate", "import_future_date", "noted");
  if (!date || date > today) return undefined;
  const precision = row.getPrecision(["lastServiceDate"]);
  const entry = { date, kind: "maintenance", summary: getDefaultSummary(language) };
  return {
    serviceRecords: [{ ...entry, precision: precision && { date: precision.lastServiceDate } }],
  };
};
