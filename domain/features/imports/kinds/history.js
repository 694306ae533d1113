import { ENTITIES } from "../../../schema/registry.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { squash } from "../../search/search.js";
import { anyText, jsonBy, textBy, wordList } from "../cells.js";
import { pastDate } from "../dates.js";
import { price } from "../prices.js";
import { getAmount } from "./amounts.js";
import { COMMON_READERS, COMMON_TITLES, PROPERTY } from "./commonFields.js";
import { createItemFinder } from "./itemFinder.js";
import { getDefaultSummary, ITEM_READERS, ITEM_RULES, ITEM_TITLES } from "./itemFields.js";
import { ENTRY_TYPE } from "./recordTypes.js";

const RULES = ENTITIES.serviceRecords.inputSchema.shape;

const TITLES = {
  date: `done date (work task), date (work task last), last service|done, done|service :date,
    year|month :date|year, date * :date, * :date`,
  summary: `work|task (done name description) :text, done (item description) :text,
    service (name description) :text, description (issue)`,
  kind: "type|category (work task issue)",
  itemName:
    "item (name description place), item type, unit, name ?, title ?, place :equipment, * :equipment",
  itemTag: "item|unit id|number (number), item (id number) * :code ?",
  brand: ITEM_TITLES.brand,
  model: "model (number item)",
  serial: "serial (number item) !count",
  room: "room (place number), place",
  cost: `total (price cost amount) :number, cost|price|rate (paid estimate work task),
    amount|paid :number, * :currency`,
  currency: "currency",
  provider: "provider|vendor|company (name), by (done work)",
  status: "status (work task), done :boolean",
  precision: "precision",
  ...COMMON_TITLES,
  reference: "id (number work order task), order number (work)",
};

const OPEN_STATUSES = wordList(`pending, scheduled, planned, open, to do, due, overdue, upcoming,
  not started, in progress, cancelled, canceled, no, false, offen, geplant, pendiente`);

/** The words that tell the kind of work, the surest first. A "replaced filter" is maintenance. */
const KIND_PATTERNS = [
  [
    "repair",
    /repair|fix|correctiv|breakdown|unplanned|unscheduled|emergenc|r[eé]para|إصلاح|تصليح/i,
  ],
  ["maintenance", /maint|prevent|routine|annual|scheduled|wartung|entretien|mantenimiento|صيانة/i],
];
const WORK_PATTERNS = [
  ["repair", /broke|leak|fault|fail/i],
  ["maintenance", /inspect|clean|flush|tune|filter|batter|\boil\b/i],
  ["repair", /replac/i],
];

const findKind = (patterns, text) => patterns.find(([, pattern]) => pattern.test(text))?.[0];

/** The row's own word for the work counts first, then a fault that it names, then its summary. */
const getServiceKind = (row, summary) => {
  const { kind = "" } = row.values;
  const namesFault = row
    .listColumns([null, "summary", "notes"])
    .some(({ concepts, shapes }) => concepts.has("issue") && shapes.includes("text"));
  return (
    findKind([...KIND_PATTERNS, ...WORK_PATTERNS], kind) ??
    findKind(KIND_PATTERNS, summary) ??
    (namesFault ? "repair" : (findKind(WORK_PATTERNS, summary) ?? "maintenance"))
  );
};

const getWrittenName = (row) => {
  const { itemName, itemTag, serial } = row.values;
  const heading = guessKind(row.role.heading ?? "")?.type ? row.role.heading : undefined;
  return itemName ?? (row.join(["brand", "model"], " ") || (itemTag ?? serial ?? heading));
};

/** Returns the `item` that the row is about, or null for work on the property as a whole. */
const findItem = (row, name, { findItems }) => {
  const { itemTag: tag, brand, model, serial, room } = row.values;
  const matches = name ? findItems({ name, tag, brand, model, serial, room }) : [];
  if (matches.length > 1) row.flag("itemName", "import_ambiguous_item", "unattached");
  if (matches.length === 1) return matches[0];
  row.note("itemName", "itemTag", "brand", "model", "serial", "room");
  return null;
};

const findFault = (row, today) => {
  const { date, status = "" } = row.values;
  if (OPEN_STATUSES.includes(squash(status))) return "import_not_done";
  if (!date) return row.getColumn("date") ? "import_not_a_date" : "import_no_date";
  return date > today ? "import_future_date" : null;
};

const toRecord = (row, context) => {
  const { date, kind = "", provider = null } = row.values;
  const summary = row.values.summary ?? (kind || getDefaultSummary(context.language));
  const fault = findFault(row, context.today);
  if (fault) return { fault };
  row.spare("status", ...(RULES.kind.safeParse(kind).success ? [] : ["kind"]));
  const writtenName = getWrittenName(row);
  const itemName = writtenName ? row.fit(ITEM_RULES.name, writtenName, ["itemName"]) : null;
  const record = {
    date,
    kind: getServiceKind(row, summary),
    summary: row.fit(RULES.summary, summary, ["summary"]),
    cost: getAmount(row, "cost", context),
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
  neutralConcepts: ["service", "record"],
  nameFields: ["summary"],
  fallbackTitles: "issue (type) *, type (work task), notes (work), title, category, * :text",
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
    currency: anyText,
    provider: textBy(RULES.provider),
    status: anyText,
    precision: jsonBy(RULES.precision),
    ...COMMON_READERS,
  },
  findSheetProblem: (entries) =>
    entries.length > 0 &&
    entries.every(({ record }) => !record.itemName) &&
    "import_no_item_column",
  createContext: ({ items = [], placeId }) => ({ findItems: createItemFinder(items, placeId) }),
  toRecord,
  // An entry's id derives from the name that the log uses, which outlasts a renamed item.
  likenesses: ({ summary: name, date, cost, provider, item, itemName = item?.name }) =>
    [itemName, item?.name].map((about) => ({ name, date, about: about ?? "-", cost, provider })),
  correctableTraits: ["name", "cost", "provider"],
};
