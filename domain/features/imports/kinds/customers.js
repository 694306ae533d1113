import { ENTITIES } from "../../../schema/registry.js";
import { normalizeSerial } from "../../equipment/serials.js";
import { anyText, checked, codeBy, isFilled, lineOf, textOf } from "../cells.js";
import { conflictsWithFirst } from "../rows/repeats.js";
import { warrantiesOf } from "../warranties.js";
import { addAddressKeys, ADDRESS_FIELDS, ADDRESS_TITLES, readAddresses } from "./addresses.js";
import { BUSINESS, COMMON_READERS, COMMON_TITLES } from "./commonFields.js";
import {
  createItemCaches,
  fillBrandAndModel,
  getItemName,
  getKind,
  getLastService,
  ITEM_DATE_FIELDS,
  ITEM_READERS,
  ITEM_TITLES,
} from "./itemFields.js";
import { CUSTOMER_TYPE } from "./recordTypes.js";

const RULES = ENTITIES.customers.inputSchema.shape;

const WHOSE = "home work company billing site delivery other account vendor";

const TITLES = {
  name: `customer name (full), name, customer :text, full name, first last name,
    contact name, contact :text`,
  firstName: "first name, first :text",
  middleName: "middle (name)",
  lastName: "last|surname name, last|surname :text",
  companyName: "company (name) :text, account|vendor name",
  email: `email (address id), email (address id ${WHOSE}), email * :email,
    contact|address (notes) :email, * :email`,
  phone: `phone (number), mobile (phone number), phone|mobile (number address ${WHOSE}),
    phone|mobile * :phone|number, phone|mobile ** :phone, contact (number notes) :phone|number, number|home|work :phone,
    number :digits ?,
    * :phone`,
  ...ADDRESS_TITLES,
  itemName: "item (name type description) :text, unit type, unit|type :equipment, * :equipment",
  ...ITEM_TITLES,
  room: "item|unit place|room",
  ...COMMON_TITLES,
  reference:
    "customer|account id, customer|account number (id) !phone, id (number), customer :code|number",
};

const NAME_FIELDS = ["firstName", "middleName", "name", "lastName"];

const ITEM_FIELDS = ["brand", "model", "serial", "room", ...ITEM_DATE_FIELDS];

const readEmail = (cell) => {
  const addresses = lineOf(cell).match(/[^\s<>,;:]+/g) ?? [];
  const [first, ...others] = addresses.filter((word) => word.includes("@"));
  const text = others.length ? first : lineOf(cell).replace(/^mailto:|^[^<@]*<|>$/gi, "");
  return { ...checked(RULES.email, text), hasMore: others.length > 0 };
};

/** A label such as "Mobile:" also starts a number. */
const PHONE_SEPARATOR = /[,;/|\n]|:::|\p{L}{1,12}:/u;

const isWholeNumber = (text) => text.replace(/\D/g, "").length >= 7;

const readPhone = (cell) => {
  const numbers = textOf(cell).split(PHONE_SEPARATOR).filter(isFilled);
  const isList = typeof cell === "string" && numbers.length > 0 && numbers.every(isWholeNumber);
  return {
    ...codeBy(RULES.phone)(isList ? numbers[0] : cell),
    hasMore: isList && numbers.length > 1,
  };
};

/** Returns the first value of `field`. A customer has one, so any others go into the notes. */
const getFirstValue = (row, field) => {
  for (const column of row.listColumns([field])) {
    const { value, hasMore } = row.getResult(column);
    const isExtra = value && (hasMore || value !== row.values[field]);
    if (isExtra) row.flagColumn(column, `import_extra_${field}`, "noted");
  }
  return row.values[field] ?? null;
};

/** "Name" beside "First name" may be the surname. "Customer" beside "First name" is not. */
const isHalfOfName = (row) => {
  const halves = row.listColumns(["firstName", "lastName"]);
  const subjects = [...row.getColumn("name").concepts].filter((concept) => concept !== "name");
  return halves.length < 2 && subjects.every((concept) => halves[0]?.concepts.has(concept));
};

const isContactPerson = ({ concepts }) => concepts.has("contact") && !concepts.has("customer");

const getName = (row) => {
  const { name = "", companyName } = row.values;
  if (companyName && row.listColumns(NAME_FIELDS).every(isContactPerson)) {
    row.note(...NAME_FIELDS);
    return row.fit(RULES.name, companyName, ["companyName"]);
  }
  // Beside a column of first names or last names, "Name" holds the other half or the whole.
  const isLacking = (field) =>
    field === "name" || !` ${name.replaceAll(",", "")} `.includes(` ${row.values[field]} `);
  const fields = NAME_FIELDS.filter(isLacking);
  const isComplete = name && !isHalfOfName(row);
  const whole = (isComplete ? name : row.join(fields, " ")) || companyName;
  if (isComplete) row.note(...fields.filter((field) => field !== "name"));
  if (whole !== companyName) row.note("companyName");
  return whole && row.fit(RULES.name, whole, [...fields, "companyName"]);
};

const toItem = (row, name, context) => {
  fillBrandAndModel(row);
  return {
    name,
    ...Object.fromEntries(ITEM_FIELDS.map((field) => [field, row.values[field] ?? null])),
    ...getKind(row, name, context.kindsByName),
    precision: row.getPrecision(ITEM_DATE_FIELDS),
    warranties: warrantiesOf(row, context),
    ...getLastService(row, context),
  };
};

/** Returns what the row says is at its first site: `{ items }`, `{ serviceRecords }` or nothing. */
const getSiteParts = (row, hasSite, context) => {
  const columns = row.listColumns(Object.keys(ITEM_READERS));
  const name = (columns.length || row.values.itemName) && getItemName(row, "itemName");
  if (name) return { items: [toItem(row, name, context)] };
  for (const column of columns.filter(({ field }) => !hasSite || field !== "lastServiceDate")) {
    row.flagColumn(column, "import_no_equipment", "noted");
  }
  return hasSite && getLastService(row, context);
};

/** Every service of an item is kept, so only these can conflict between its rows. */
const MERGED_ITEM_FIELDS = ["itemName", ...Object.keys(ITEM_READERS)].filter(
  (field) => field !== "lastServiceDate",
);

/** Flags the cells that a merge with the customer's earlier rows would drop. */
const flagConflicts = (row, { name, email, phone }, billing, { firstTexts }) => {
  const serial = normalizeSerial(row.values.serial);
  const columns = (serial ? row.listColumns(MERGED_ITEM_FIELDS) : []).filter((column) =>
    conflictsWithFirst(firstTexts, [name, serial, column.index], row.getText(column)),
  );
  if (billing && conflictsWithFirst(firstTexts, [name, email, phone], billing.address)) {
    columns.push(...billing.columns);
  }
  for (const column of columns) row.flagColumn(column, "import_rows_disagree", "noted");
};

const toRecord = (row, context) => {
  const name = getName(row);
  if (!name) return { fault: "import_no_name" };
  const { sites, billing } = readAddresses(row);
  const parts = getSiteParts(row, sites.length > 0, context);
  const [firstSite = { name, address: null }, ...otherSites] = sites;
  const record = {
    name,
    email: getFirstValue(row, "email"),
    phone: getFirstValue(row, "phone"),
    ...(billing && { billingAddress: billing.address }),
    properties: parts ? [{ ...firstSite, ...parts }, ...otherSites] : sites,
  };
  flagConflicts(row, record, billing, context);
  return { record };
};

const getRepeatKey = ({ tag, record: { name, email, phone, properties } }) => {
  const identity = email || phone ? `${email} ${phone}` : (tag ?? properties[0]?.address);
  return identity && `${name}\n${identity}`;
};

/** An e-mail address or a phone number identifies a customer whatever their sites are. */
const listLikenesses = ({ name, email, phone, properties }) => {
  const addresses = properties.map(({ address }) => address);
  // This goes last, because the ids of earlier imports derive from the first likeness.
  if (email || phone || !addresses.length) addresses.push(null);
  return addresses.map((address) => ({ name, email, phone, address }));
};

export const customers = {
  type: CUSTOMER_TYPE,
  place: BUSINESS,
  loadPlace: () => ({}),
  titles: TITLES,
  neutralConcepts: ["customer", "contact", "main", "value"],
  fallbacks: [
    {
      fields: ["name", "firstName", "lastName", "companyName"],
      titles: `account :text, name (billing site to vendor building) * :text, name ** :text ?,
        (building site) * :text`,
    },
  ],
  repeatableFields: ["notes", "email", "phone", ...ADDRESS_FIELDS],
  readers: {
    name: anyText,
    firstName: anyText,
    middleName: anyText,
    lastName: anyText,
    companyName: anyText,
    email: readEmail,
    phone: readPhone,
    ...Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, anyText])),
    itemName: anyText,
    ...ITEM_READERS,
    ...COMMON_READERS,
  },
  createContext: () => ({ ...createItemCaches(), firstTexts: new Map() }),
  flagsBareRows: true,
  extendColumns: addAddressKeys,
  toRecord,
  getRepeatKey,
  likenesses: listLikenesses,
};
