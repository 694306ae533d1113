import Big from "big.js";
import { buildPrecision } from "../../../utils/precision.js";
import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { normalizeSerial } from "../../equipment/serials.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { anyText, checked, jsonBy } from "../cells.js";
import { isWeak } from "../columns/patterns.js";
import { price, readQuantity } from "../prices.js";
import { CATEGORY_WORDS } from "../rows/headings.js";
import { isRoomName } from "../rows/roomNames.js";
import { readUnit } from "../units.js";
import { warrantiesOf } from "../warranties.js";
import { getAmount } from "./amounts.js";
import { COMMON_READERS, COMMON_TITLES, PROPERTY } from "./commonFields.js";
import {
  createItemCaches,
  fillBrandAndModel,
  getItemName,
  getKind,
  getLastService,
  ITEM_DATE_FIELDS,
  ITEM_READERS,
  ITEM_RULES,
  ITEM_TITLES,
  readKind,
} from "./itemFields.js";
import { isDoubtfulName, namesHolders } from "./itemNames.js";
import { ITEM_TRAITS, ITEM_TYPE } from "./recordTypes.js";
import { getRetiredDate, readRetirement } from "./retirement.js";

const TITLES = {
  ...ITEM_TITLES,
  ...COMMON_TITLES,
  name: `item name (description full main), name (description full main), item :text, title,
    item description`,
  category: "category (type main)",
  type: "type",
  brand: `${ITEM_TITLES.brand}, vendor|company :brand ?, * :brand`,
  serial: `${ITEM_TITLES.serial}, service id`,
  room: `room (place number building work), place (current site home building work install),
    folder (main), room|place * :text, room|place (id number from description notes assigned building main) * :code|text ?,
    building|site|work (number) :text|code|number ?, * :room`,
  unitId: "unit label, unit|apartment (number id)",
  purchaseDate: `${ITEM_TITLES.purchaseDate}, order|delivery date (vendor purchase), date ?, * :date`,
  manufactureDate: `${ITEM_TITLES.manufactureDate}, year :year ?`,
  price: `purchase|paid price|cost|value|amount (each unit estimate),
    price|cost (each unit estimate value), paid :number,
    value|price|cost (each unit estimate current) :number, order price|cost|value|amount :number,
    amount|purchase :money, price|cost (purchase paid each unit) * :number,
    price|cost|value (purchase paid each unit tax order sale current notes) * :number ?,
    amount|rate (purchase paid each unit order sale current notes) * :number ?,
    * :money`,
  totalPrice: `total price|cost|value|amount|paid (purchase estimate current) :number,
    total (purchase estimate current) :money, total (purchase) :number ?`,
  quantity: `quantity (total current unit count), count (total number) :number,
    quantity (install purchase order total current unit) :number`,
  currency: "currency",
  vendor: "vendor (purchase from), purchase from|place (vendor), purchase :text",
  warrantyEnd: `${ITEM_TITLES.warrantyEnd}, end (date) ?`,
  warrantyStart: `${ITEM_TITLES.warrantyStart}, start (date) :date ?`,
  warrantyYears: `${ITEM_TITLES.warrantyYears}, year (length) :number !year ?`,
  warrantyMonths: `${ITEM_TITLES.warrantyMonths}, month (length) :number ?`,
  provider: `${ITEM_TITLES.provider}, provider`,
  status: "status|state (current), condition (status current), status|state * :retired, * :retired",
  retired: "retire :boolean",
  retiredDate: "retire date|year, retire !boolean|money",
  precision: "precision :json",
  reference:
    "import id, item id|number (number), id (number), record number, plate (number), item :code",
};

/** A sheet with quantities and nothing about buying them is a count of stock. */
const isStockCount = (claims) => {
  const fields = claims.map(({ field }) => field);
  const hasPurchases = ["price", "totalPrice", "vendor"].some((field) => fields.includes(field));
  return fields.includes("quantity") && !hasPurchases;
};

const WARRANTY_LENGTH_FIELDS = ["warrantyYears", "warrantyMonths"];

/** "Start date" and "Months" suggest a warranty only together. */
const isIncompleteWarranty = (claim, claims) => {
  const hasClaim = (fields) => claims.some(({ field }) => fields.includes(field));
  if (claim.field === "warrantyStart") return !hasClaim(WARRANTY_LENGTH_FIELDS);
  return WARRANTY_LENGTH_FIELDS.includes(claim.field) && !hasClaim(["warrantyStart"]);
};

const listRefutedClaims = (claims, columns) =>
  claims.filter(
    (claim) =>
      (claim.field === "purchaseDate" && isWeak(claim) && isStockCount(claims)) ||
      (isWeak(claim) && isIncompleteWarranty(claim, claims)) ||
      (claim.field === "name" && namesHolders(claim.column, columns)),
  );

const getTraits = (values) => {
  const traits = {};
  for (const field of ITEM_TRAITS) traits[field] = values[field] ?? null;
  return traits;
};

/** What a thing is worth only estimates what it cost. */
const isValuation = ({ concepts }) =>
  ["estimate", "current"].some((concept) => concepts.has(concept)) ||
  (concepts.has("value") && !["purchase", "paid"].some((concept) => concepts.has(concept)));

/** Returns what all of the row's pieces cost, which the user is asked to confirm. */
const multiplyPrice = (row, amount, { ask }) => {
  const { quantity, totalPrice } = row.values;
  const { title, concepts } = row.getColumn("price");
  const each = checked(ITEM_RULES.price, new Big(amount).times(quantity).toFixed(2));
  const readings = { each, total: { value: amount } };
  const isPerPiece = totalPrice || concepts.has("each") || concepts.has("unit");
  const question = { key: "priceBasis", column: title, example: row.join(["price"]), readings };
  const { value = null, error } = isPerPiece
    ? each
    : readings[ask({ ...question, answer: "each" })];
  if (error) row.flag("price", error, "noted");
  if (value !== amount) row.note("price");
  return value;
};

/** Returns the `price` of the whole row, and its `precision`. */
const getPrice = (row, context) => {
  const { quantity = 1 } = row.values;
  const field = row.values.price ? "price" : "totalPrice";
  if (quantity !== 1) row.note("quantity");
  if (field === "price") row.spare("totalPrice");
  const amount = getAmount(row, field, context);
  if (!amount) return {};
  const column = row.getColumn(field);
  return {
    price: field === "price" && quantity > 1 ? multiplyPrice(row, amount, context) : amount,
    precision: isValuation(column) ? "estimate" : row.getResult(column).precision,
  };
};

const getRoom = ({ values, role: { heading, roomAbove } }, { ask }) => {
  if (!values.room && roomAbove) {
    const readings = { above: checked(ITEM_RULES.room, roomAbove), none: {} };
    return readings[
      ask({ key: "blankRoom", column: null, example: roomAbove, readings, answer: "above" })
    ].value;
  }
  if (values.room || !heading) return values.room;
  const isKind = readKind(heading).value?.type && !isRoomName(heading);
  return isKind || splitWords(heading).some((word) => CATEGORY_WORDS.includes(word))
    ? null
    : heading;
};

const getPrecision = (row, price) => {
  const dates = row.getPrecision([...ITEM_DATE_FIELDS, "retiredDate"]);
  return price ? buildPrecision({ ...dates, price }) : dates;
};

const flagRepeatedSerial = (row, { seenSerials }) => {
  const serial = normalizeSerial(row.values.serial);
  if (serial && seenSerials.has(serial)) row.flag("serial", "import_repeated_serial", "kept");
  seenSerials.add(serial);
};

const toRecord = (row, context) => {
  const name = getItemName(row, "name");
  if (!name) return { fault: "import_no_name" };
  if (!row.values.name && context.mappedFields.has("name"))
    row.flag("name", "import_no_name", "named");
  fillBrandAndModel(row);
  flagRepeatedSerial(row, context);
  row.note("vendor");
  const { price = null, precision } = getPrice(row, context);
  const retiredDate = getRetiredDate(row, context);
  const record = Object.assign(getTraits(row.values), getKind(row, name, context.kindsByName));
  record.name = name;
  record.price = price;
  record.room = getRoom(row, context) ?? null;
  record.precision = row.values.precision ?? getPrecision(row, price && precision);
  record.warranties = warrantiesOf(row, context);
  if (retiredDate) record.retiredDate = retiredDate;
  return { record: Object.assign(record, getLastService(row, context), row.source.parts) };
};

export const equipment = {
  type: ITEM_TYPE,
  place: PROPERTY,
  loadPlace: async (db, propertyId) => ({
    units: await db.find("units", { propertyId }),
    currency: await currencyAt(db, propertyId),
  }),
  titles: TITLES,
  neutralConcepts: ["item", "record", "name"],
  fallbacks: [
    {
      fields: ["name"],
      titles: `component|part name|description :text, description, label :text, component :text,
        item type, type :equipment, item !json|number, unit|part :text, item notes :text, description * :text,
        item type (main) * :text, type ?, category ?, name * :text,
        category|type (main description) * :text ?, * :equipment, item id|number (number) !ordinal ?,
        * :text !room|brand, * :text`,
      namingFields: ["brand", "brandModel", "model"],
    },
  ],
  repeatableFields: ["notes", "status"],
  hasRoomHeadings: true,
  flagsBareRows: true,
  isDoubtfulName,
  listRefutedClaims,
  readers: {
    name: anyText,
    category: readKind,
    type: readKind,
    ...ITEM_READERS,
    unitId: readUnit,
    price,
    totalPrice: price,
    quantity: readQuantity,
    currency: anyText,
    vendor: anyText,
    status: anyText,
    retired: readRetirement,
    retiredDate: readRetirement,
    precision: jsonBy(ITEM_RULES.precision),
    ...COMMON_READERS,
  },
  createContext: () => ({ ...createItemCaches(), seenSerials: new Set() }),
  findSheetProblem: (entries, mappedFields) =>
    entries.length > 0 && !mappedFields.has("name") && "import_named_by_model",
  toRecord,
  likenesses: (record) => [getTraits(record)],
  correctableTraits: ITEM_TRAITS,
};
