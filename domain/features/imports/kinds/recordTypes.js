import { normalizeSerial } from "../../equipment/serials.js";
import { toCompactKey } from "../../search/search.js";

const toOperations = (name) => (input) => [{ name, input }];

const joinKey = (...values) => values.map((value) => toCompactKey(value ?? "")).join("/");

/** Returns a key only if each of `values` is given. */
const joinFullKey = (...values) => (values.every(Boolean) ? joinKey(...values) : "");

/**
 * How the records of a `table` are saved:
 *
 * - `add(input)` and `edit(input)` return the operations.
 * - `parts` are the types of its children. A record lists them under their table's name, and each
 *   names it in `parentField`. A part's id derives from its parent's and from `getIdKey(record)`.
 * - `matchKeys`: each returns a key that a record shares only with its saved self, or "".
 * - `getMergeKey(record)`: parts on several rows that share one are a single part.
 * - `fillableFields` are filled in where the saved record has none. A difference in one of them,
 *   or in one of the `confirmedFields`, is a change for the user to decide on.
 */
const defineType = (type) => ({
  parts: [],
  matchKeys: [],
  fillableFields: [],
  confirmedFields: [],
  getMergeKey: type.getIdKey,
  ...type,
});

const getWarrantyEnd = ({ endDate }) => endDate ?? "lifetime";

const warranties = defineType({
  table: "warranties",
  parentField: "itemId",
  add: toOperations("addWarranty"),
  edit: toOperations("editWarranty"),
  getIdKey: () => "warranty",
  getMergeKey: (warranty) => joinKey(getWarrantyEnd(warranty), warranty.coverage),
  // Any warranty that an item has already stands for the sheet's.
  matchKeys: [getWarrantyEnd, () => "warranty"],
  confirmedFields: ["endDate", "lifetime"],
});

/** Whoever imports an entry did not thereby do its work. */
const logEntry = (input) => [{ name: "logService", input: { ...input, doneBy: null } }];

const itemEntries = defineType({
  table: "serviceRecords",
  parentField: "itemId",
  add: logEntry,
  getIdKey: ({ date, summary }) => joinKey("entry", date, summary),
  matchKeys: [({ date }) => date],
});

/** `archivePath` names the file to store before the operation runs. */
const documents = defineType({
  table: "documents",
  parentField: "itemId",
  add: ({ archivePath, ...input }) => [{ name: "addDocument", input, archivePath }],
  getIdKey: ({ archivePath }) => archivePath,
});

const saveItemWith =
  (name) =>
  ({ retiredDate, ...input }) => [
    { name, input },
    ...(retiredDate ? [{ name: "retireItem", input: { id: input.id, retiredDate } }] : []),
  ];

const getSerialKey = ({ serial }) => normalizeSerial(serial);

export const ITEM_TRAITS = [
  ...["name", "brand", "model", "serial", "room", "unitId"],
  ...["purchaseDate", "installDate", "manufactureDate", "price"],
];

export const ITEM_TYPE = defineType({
  table: "items",
  add: saveItemWith("addItem"),
  edit: saveItemWith("editItem"),
  restore: toOperations("restoreItem"),
  parts: [warranties, itemEntries, documents],
  matchKeys: [getSerialKey],
  fillableFields: [...ITEM_TRAITS, "notes"],
  confirmedFields: ["retiredDate"],
});

const siteItems = {
  ...ITEM_TYPE,
  parentField: "propertyId",
  getIdKey: (item) => getSerialKey(item) || joinKey(item.name, item.model),
  getMergeKey: getSerialKey,
  matchKeys: [getSerialKey, ({ name, model }) => joinKey(name, model), ({ name }) => joinKey(name)],
  /** Two serials are two items, however alike they are otherwise. */
  canMatch: (item, saved) =>
    !getSerialKey(item) || !getSerialKey(saved) || getSerialKey(item) === getSerialKey(saved),
};

const getSiteKey = ({ name, address }) => toCompactKey(address ?? name);

const sites = defineType({
  table: "properties",
  parentField: "customerId",
  add: toOperations("addProperty"),
  edit: toOperations("editProperty"),
  parts: [siteItems, { ...itemEntries, parentField: "propertyId" }],
  getIdKey: getSiteKey,
  // "12/3 Elm St" is not "1/23 Elm St".
  getMergeKey: (site) => `${getSiteKey(site)}/${site.address?.match(/\d+/g)}`,
  // A site with a corrected address is known by its street, which names it, or by its equipment.
  matchKeys: [
    getSiteKey,
    ({ name }) => joinKey(name),
    ({ items = [] }) => items.map(getSerialKey).sort().at(-1),
  ],
  fillableFields: ["name", "address"],
});

export const CUSTOMER_TYPE = defineType({
  table: "customers",
  add: toOperations("addCustomer"),
  edit: toOperations("editCustomer"),
  parts: [sites],
  matchKeys: [
    ({ name, email }) => joinFullKey(name, email),
    ({ name, phone }) => joinFullKey(name, phone),
  ],
  fillableFields: ["name", "email", "phone", "billingAddress", "notes"],
});

export const ENTRY_TYPE = defineType({
  table: "serviceRecords",
  add: ({ item, itemName, propertyId, ...entry }) => {
    if (!item) return logEntry({ ...entry, propertyId });
    const { isNew, ...values } = item;
    const additions = isNew ? ITEM_TYPE.add({ ...values, propertyId }) : [];
    return [...additions, ...logEntry({ ...entry, itemId: item.id })];
  },
  edit: toOperations("editService"),
  fillableFields: ["date", "summary", "cost", "provider", "notes"],
});

export const getPriceKey = ({ kind, description }) => `${kind}/${description.toLowerCase()}`;

export const PRICE_TYPE = defineType({
  table: "linePrices",
  // A price's id derives from its kind and description.
  add: ({ id, ...input }) => [{ name: "savePrice", input }],
  edit: toOperations("editPrice"),
  matchKeys: [getPriceKey],
  confirmedFields: ["unitPrice", "taxable"],
});
