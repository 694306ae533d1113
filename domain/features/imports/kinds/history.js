import Big from "big.js";
import { ENTITIES } from "../../../schema/registry.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { anyText, checked, fitted, isSameText, jsonBy, textBy } from "../cells.js";
import { pastDate } from "../dates.js";
import { price } from "../prices.js";
import { conflictsWithFirst } from "../rows/repeats.js";
import { getAmount } from "./amounts.js";
import { COMMON_READERS, COMMON_TITLES, PROPERTY } from "./commonFields.js";
import { createItemFinder } from "./itemFinder.js";
import { getDefaultSummary, ITEM_READERS, ITEM_RULES } from "./itemFields.js";
import { ENTRY_TYPE } from "./recordTypes.js";
import { getServiceKind, readWorkStatus } from "./workWords.js";

const RULES = ENTITIES.serviceRecords.inputSchema.shape;

const TITLES = {
  date: `done date|created (work task), service|work|task date, date (work task last paid),
    last service|done, done|service :date,
    end (date) :date, start (date) :date, date * :date, year|month :date|year ?,
    created|issue|order (date work) * :date ?, * :date`,
  summary: `work|task (done name description) :text, done (item description) :text,
    service (name description) :text, description (issue work order), work|task notes :text,
    work|task (done description) * :text, item (description) :work ?`,
  kind: "type|category (work task order), issue type|category",
  itemName: `item (name description place component) !number, item type|category, unit ?, name ?,
    place :equipment, * :equipment`,
  itemTag:
    "item|unit id|number (number), plate (item number), item :number, item (id number) * :code ?",
  brand: "brand (item name) *",
  model: "model (number item name brand) *",
  serial: "serial (number item) * !ordinal",
  room: "room (place number name), place (name item building), building|site (name) :text ?",
  cost: `total (price cost amount paid order) :number, cost|price (paid work task amount),
    cost|price|rate (estimate work task), amount|paid (order) :number, cost|price (total) * :number,
    total (amount paid order) * :money ?, * :currency`,
  costShare: `part|labour|other cost|price|amount (total paid), part|labour (total) :money`,
  currency: "currency",
  provider: `provider|vendor|company (name team assigned), by (done work), team (name),
    provider|vendor id, provider|vendor (name type) * :text ?, team id ?, assigned (to team) ?`,
  status: "status|state (work task order done issue), done :boolean",
  precision: "precision :json",
  ...COMMON_TITLES,
  reference: `id (number work order task), order|record number (work), work order :code,
    record :code|number`,
};

const ITEM_FIELDS = ["brand", "model", "serial", "room"];

const getWrittenName = (row) => {
  const { itemName, itemTag, serial } = row.values;
  const heading = guessKind(row.role.heading ?? "")?.type ? row.role.heading : undefined;
  return itemName ?? (row.join(["brand", "model"], " ") || (itemTag ?? serial ?? heading));
};

/** Flags a column in which the rows about one new item disagree, since they may be about several. */
const flagConflicts = (row, item) => {
  const itemValues = { ...item, itemName: item.name };
  for (const column of row.listColumns(["itemName", ...ITEM_FIELDS])) {
    const [value, itemValue] = [row.values[column.field], itemValues[column.field]];
    const isConflict = value && itemValue && !isSameText(value, itemValue);
    if (isConflict) row.flagColumn(column, "import_rows_disagree", "noted");
  }
};

/** Flags the room column if it alone makes two new items of one name, which may have been moved. */
const flagSplitByRoom = (row, { name, room, serial }, { firstTexts }) => {
  const column = row.getColumn("room");
  const key = [name, serial, row.values.itemTag];
  if (column && room && conflictsWithFirst(firstTexts, key, room)) {
    row.flagColumn(column, "import_split_by_room", "guessed");
  }
};

/** Returns the `item` that the row is about, or null for work on the property as a whole. */
const findItem = (row, name, context) => {
  const { itemTag: tag, brand, model, serial, room } = row.values;
  const tagNote = tag && tag !== name ? row.getColumn("itemTag").label + tag : undefined;
  const notes = tagNote && fitted(ITEM_RULES.notes, tagNote).value;
  const matches = name ? context.findItems({ name, tag, brand, model, serial, room, notes }) : [];
  if (matches.length > 1) row.flag("itemName", "import_ambiguous_item", "unattached");
  const item = matches.length === 1 ? matches[0] : null;
  // What the row says and its item does not is kept in the entry's notes.
  row.note(...ITEM_FIELDS.filter((field) => !isSameText(row.values[field], item?.[field])));
  if (!isSameText(name, item?.name)) row.note("itemName", "itemTag");
  if (tagNote && !item?.notes?.split("\n").includes(tagNote)) row.note("itemTag");
  if (!item?.isNew) return item && { id: item.id, name: item.name };
  flagConflicts(row, item);
  flagSplitByRoom(row, item, context);
  return item;
};

const findFault = (row, today) => {
  const { date, status } = row.values;
  if (status === false) return "import_not_done";
  if (!date) return row.getColumn("date") ? "import_not_a_date" : "import_no_date";
  return date > today ? "import_future_date" : null;
};

/** A log that has no total may have the cost in shares, such as parts and labour. */
const getCost = (row, context) => {
  row.note("costShare");
  if (row.getColumn("cost")) return getAmount(row, "cost", context);
  const shares = row.listColumns(["costShare"]).map((column) => row.getResult(column));
  if (shares.some(({ error }) => error) || !getAmount(row, "costShare", context)) return null;
  const total = shares.reduce((sum, { value = 0 }) => sum.plus(value), new Big(0));
  const { value = null, error } = checked(RULES.cost, total.toFixed(2));
  if (error) row.flag("costShare", error, "noted");
  return value;
};

const toRecord = (row, context) => {
  const { date, kind = "", provider = null } = row.values;
  const summary = row.values.summary ?? (kind || getDefaultSummary(context.language));
  const fault = findFault(row, context.today);
  if (fault) return { fault };
  if (row.getColumn("status") && !row.values.status) {
    row.flagColumn(row.getColumn("status"), "import_unknown_status", "noted");
  }
  row.spare("status", ...(RULES.kind.safeParse(kind).success ? [] : ["kind"]));
  const writtenName = getWrittenName(row);
  const itemName = writtenName ? row.fit(ITEM_RULES.name, writtenName, ["itemName"]) : null;
  const record = {
    date,
    kind: getServiceKind(row, summary),
    summary: row.fit(RULES.summary, summary, ["summary"]),
    cost: getCost(row, context),
    provider,
    precision: row.values.precision ?? row.getPrecision(["date", "cost"]),
    itemName,
    item: findItem(row, itemName, context),
  };
  return { record };
};

const loadPlace = async (db, propertyId) => {
  const items = await db.find("items", { propertyId });
  const currency = await currencyAt(db, propertyId);
  return { currency, items: items.filter(({ deletedAt }) => !deletedAt) };
};

const loadRows = async (db, propertyId) => {
  const items = new Map((await db.find("items", { propertyId })).map((item) => [item.id, item]));
  const entries = [
    ...(await db.find("serviceRecords", { propertyId })),
    ...(await db.find("serviceRecords", { itemId: [...items.keys()] })),
  ];
  return entries.map((entry) => ({ ...entry, item: items.get(entry.itemId) }));
};

export const history = {
  type: ENTRY_TYPE,
  place: PROPERTY,
  loadPlace,
  loadRows,
  titles: TITLES,
  neutralConcepts: ["service", "inspection", "record"],
  fallbacks: [
    { fields: ["date"], titles: "** :date" },
    {
      fields: ["itemName", "itemTag", "serial", "model"],
      titles: `name * :text ?, id|number * :code|number !distinct ?, component (name type id),
        part (name) :text ?`,
    },
    {
      fields: ["summary"],
      titles: `title (work task order issue), issue (type name notes created),
        service|work|task type (order) !workKind, type|notes|finding (work order provider) :work,
        ** :work, notes (work provider finding), cause|finding (issue), service|work|task type (order),
        type (order) :workKind, type (order) ?, category ?, issue (type) * :text, component ?,
        notes|description ** :text ?, * :text`,
    },
  ],
  repeatableFields: ["notes", "costShare"],
  readers: {
    date: pastDate,
    summary: anyText,
    kind: anyText,
    itemName: anyText,
    itemTag: anyText,
    brand: ITEM_READERS.brand,
    model: ITEM_READERS.model,
    serial: ITEM_READERS.serial,
    room: ITEM_READERS.room,
    cost: price,
    costShare: price,
    currency: anyText,
    provider: textBy(RULES.provider),
    status: readWorkStatus,
    precision: jsonBy(RULES.precision),
    ...COMMON_READERS,
  },
  findSheetProblem: (entries) =>
    entries.length > 0 &&
    entries.every(({ record }) => !record.itemName) &&
    "import_no_item_column",
  createContext: ({ items = [], placeId }) => ({
    findItems: createItemFinder(items, placeId),
    firstTexts: new Map(),
  }),
  toRecord,
  // An entry's id derives from the name that the log uses, which outlasts a renamed item.
  likenesses: ({ summary: name, date, cost, provider, item, itemName = item?.name }) =>
    [itemName, item?.name].map((about) => ({ name, date, about: about ?? "-", cost, provider })),
  correctableTraits: ["name", "cost", "provider"],
};
