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

/**
 * What a search reads in each table, in the order in which equal matches are listed. `names` are
 * fields that are found by any part, and `prose` are found by their words. `describeType` words a
 * row's type, `listNestedTexts(row)` gives the prose inside its lists, and `select(rows)` leaves out
 * those that are not listed.
 */
export const SOURCES = {
  customers: { names: ["name", "phone", "email"], prose: ["notes"] },
  properties: {
    names: ["name", "address"],
    select: (rows) => rows.filter(({ customerId }) => customerId),
  },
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
    describeType: ({ type }, language) => translate(language, `documentTypes.${type}`),
  },
  serviceRecords: { names: ["provider"], prose: ["summary", "notes"] },
  problems: {
    names: ["room", "reporterName", "provider"],
    prose: ["description", "resolution", "notes"],
  },
  units: { names: ["label"], describeType: ({ label }, language) => formatUnit(label, language) },
  inspections: {
    names: ["buildingName", "unitLabel"],
    prose: ["tenantComments", "keys"],
    listNestedTexts: ({ tenantNames, rooms }) => [
      ...tenantNames,
      ...rooms.filter(({ note }) => note).map(({ room, note }) => `${room}: ${note}`),
    ],
  },
  claims: { names: ["reference"], prose: ["fault", "notes"] },
  jobs: { names: ["invoiceNumber"], prose: ["problem", "notes"] },
  jobWork: { prose: ["summary"] },
  // The other notes are in their job's `notes`.
  jobNotes: { prose: ["text"], select: (rows) => rows.filter(({ internal }) => internal) },
  jobLines: { names: ["description"] },
  quotes: { names: ["number"] },
};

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
    const { names = [], prose = [], describeType, listNestedTexts } = SOURCES[table];
    return (row) => [
      ...names.map((field) => row[field]),
      ...prose.map((field) => ({ prose: row[field] })),
      ...(listNestedTexts?.(row) ?? []).map((text) => ({ prose: text })),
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
  const rows = omitTrashedItemRows(view, view.find(table, where));
  return SOURCES[table].select?.(rows) ?? rows;
};
