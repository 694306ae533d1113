import { ENTITIES } from "../../schema/registry.js";
import { entryOf, groupBy } from "../../utils/lists.js";
import { buildAddressBook } from "../contacts/addressBook.js";
import { TRADE_NAMES } from "../contacts/tradeNames.js";
import { isTaskCompleted } from "../maintenance/taskState.js";
import { formatUnit } from "../rentals/formatUnit.js";
import { getFactWording } from "../sharing/factWording.js";

const translations = new Map();

/** i18next takes longer over one word than a row takes to index. */
const translate = (language, key) =>
  entryOf(translations, `${language} ${key}`, () => getFactWording(language)(key));

const selectContacts = (rows) =>
  [...groupBy(rows, ({ scope }) => scope).values()].flatMap((contacts) =>
    buildAddressBook({ contacts, serviceRecords: [] }),
  );

/** A former tenant keeps their membership, but no longer sees its unit. */
const selectTenants = (rows, view) => rows.filter(({ scopeId }) => view.get("units", scopeId));

const listPointTexts = (points) =>
  points.map(({ label, value, unit, note }) => {
    const answer = [[value, value && unit].filter(Boolean).join(" "), note].filter(Boolean);
    return answer.length ? `${label}: ${answer.join(", ")}` : label;
  });

const listRoomNotes = (rooms) =>
  rooms.filter(({ note }) => note).map(({ room, note }) => `${room}: ${note}`);

const listReadingTexts = ({ seller, text }) => [seller[0], text];

const listQuoteTexts = ({ problem, note, lines }) => [
  problem,
  note,
  ...lines.map(({ description }) => description),
];

/**
 * What a search reads in each table, in the order in which equal matches are listed. `names` are
 * fields that are found by any part, and `prose` are found by their words. `nested` maps a field
 * that is a list or an object to a function that lists the prose inside it. `file` is the field of a
 * file whose text is searched. `describeType` words a row's type. A row is listed only if it
 * matches `where`, which the server queries by, and `select(rows, view)` keeps it.
 */
export const SOURCES = {
  customers: { names: ["name", "phone", "email"], prose: ["billingAddress", "notes"] },
  properties: { names: ["name", "address", "landlordName", "emergencyPhone"] },
  items: {
    names: ["name", "brand", "model", "serial", "room"],
    prose: ["notes"],
    describeType: ({ type }, language) => type && translate(language, `types.${type}`),
    select: (rows) => rows.filter(({ deletedAt }) => !deletedAt),
  },
  itemDetails: { names: ["label", "value"] },
  tasks: {
    names: ["supplies"],
    prose: ["title"],
    // Its work is found in the history.
    select: (rows) => rows.filter((task) => !isTaskCompleted(task)),
  },
  contacts: {
    names: ["name", "phone", "email"],
    describeType: ({ trade }, language) => TRADE_NAMES[language]?.[trade],
    select: selectContacts,
  },
  warranties: {
    names: ["provider", "policyNumber", "phone"],
    prose: ["coverage"],
    describeType: (row, language) => translate(language, "documentTypes.warranty"),
  },
  documents: {
    names: ["name", "seller"],
    file: "mediaKey",
    describeType: ({ type }, language) => translate(language, `documentTypes.${type}`),
  },
  papers: {
    nested: { files: (files) => files.map(({ name }) => name), reading: listReadingTexts },
  },
  serviceRequests: {
    names: ["recipientName", "email"],
    prose: ["description", "preferredTimes"],
    nested: { submission: ({ provider, summary, notes }) => [provider, summary, notes] },
  },
  units: { names: ["label"], describeType: ({ label }, language) => formatUnit(label, language) },
  tenancies: { names: ["name"] },
  memberships: { names: ["displayName", "inviteEmail"], select: selectTenants },
  problems: {
    names: ["room", "reporterName", "provider"],
    prose: ["description", "resolution", "notes"],
  },
  problemSteps: { names: ["visitorName"], prose: ["text"] },
  inspections: {
    names: ["buildingName", "unitLabel"],
    prose: ["tenantComments", "keys", "otherMeters"],
    nested: { tenantNames: (names) => names, rooms: listRoomNotes },
  },
  claims: { names: ["reference"], prose: ["fault", "notes"] },
  jobs: { names: ["invoiceNumber"], prose: ["problem", "notes"] },
  jobWork: { prose: ["summary"] },
  // The other notes are in their job's `notes`.
  jobNotes: { prose: ["text"], where: { internal: true } },
  jobLines: { names: ["description"] },
  // A job has only the number of its valid invoice.
  invoices: { names: ["number"], where: { voidedAt: { not: null } } },
  quotes: { names: ["number"], prose: ["declineReason"], nested: { content: listQuoteTexts } },
  linePrices: { names: ["description"] },
  checklists: { names: ["name"], nested: { points: listPointTexts } },
  jobChecklists: {
    names: ["name"],
    nested: { points: listPointTexts },
    select: (rows) => rows.filter(({ removed }) => !removed),
  },
  // A device indexes in this order, and a firm's history is by far its largest table.
  serviceRecords: {
    names: ["provider"],
    prose: ["summary", "notes"],
    nested: { readings: listPointTexts },
    file: "billKey",
  },
};

export const listSearchedFields = (table) => {
  const { names = [], prose = [], nested = {}, file = [] } = SOURCES[table];
  return [...names, ...prose, ...Object.keys(nested)].concat(file);
};

/** Returns the prose inside the lists and objects of a `row`. A guest's view may lack some. */
export const listNestedTexts = (table, row) =>
  Object.entries(SOURCES[table].nested ?? {})
    .flatMap(([field, listTexts]) => (row[field] ? listTexts(row[field]) : []))
    .filter(Boolean);

/** Returns the `where` of each table, for a search of everything or of the item `itemId`. */
export const buildSearchQueries = (itemId) => {
  const tables = Object.keys(SOURCES);
  if (!itemId) return Object.fromEntries(tables.map((table) => [table, {}]));
  const childTables = tables.filter((table) => ENTITIES[table].fields.itemId);
  return {
    items: { id: itemId },
    ...Object.fromEntries(childTables.map((table) => [table, { itemId }])),
  };
};

const fieldReaders = new Map();

/** Returns the `getFields` of `table` for `createSearchEntries`: one function for each language. */
export const getFieldReader = (table, language) =>
  entryOf(fieldReaders, `${table} ${language}`, () => {
    const { names = [], prose = [], describeType } = SOURCES[table];
    return (row) => [
      ...names.map((field) => row[field]),
      ...prose.map((field) => ({ prose: row[field] })),
      ...listNestedTexts(table, row).map((text) => ({ prose: text })),
      { prose: describeType?.(row, language) },
    ];
  });

const omitTrashedItemRows = (view, rows) => {
  if (!rows.some(({ itemId }) => itemId)) return rows;
  const trashedIds = new Set(view.find("items", { deletedAt: { not: null } }).map(({ id }) => id));
  return trashedIds.size ? rows.filter(({ itemId }) => !trashedIds.has(itemId)) : rows;
};

/** Returns the rows of `table` that a search covers. Those of an item in the trash are left out. */
export const selectSearchRows = (view, table, where) => {
  const rows = omitTrashedItemRows(view, view.find(table, { ...where, ...SOURCES[table].where }));
  return SOURCES[table].select?.(rows, view) ?? rows;
};
