import {
  getDecision,
  getDestination,
  listFieldValues,
  needsConsent,
} from "../../access/disclosures.js";
import { ENTITIES, listTables } from "../../schema/registry.js";
import { buildItemQueries, filterRecords, listFieldNames } from "../../schema/selectRecords.js";
import { findAll, mergeRecords } from "../../store/queries.js";
import { mapWithYields } from "../../utils/slices.js";
import { selectLinkRows } from "./publicItems.js";

// A disclosure is one typed text or history photo that one recipient would get:
// `{ table, row, field, value, recipient, decision }`. `decision` is undefined while it waits for
// an owner.

/** The tables that have disclosures, and rows that do not belong to an item. */
export const ROOT_TABLES = listTables(
  ({ disclosureFields, parents }) =>
    disclosureFields.length > 0 && (!parents.itemId || parents.propertyId),
);

export const isRoot = (table, row) => !(ENTITIES[table].parents.itemId && row.itemId);

/** A digit of any script, or an at sign: the text may hold an amount or a contact detail. */
const SENSITIVE_CHARACTER = /[\p{N}@﹫＠]/u;

export const isSensitiveText = (text) => SENSITIVE_CHARACTER.test(text);

/** True if the disclosure starts ticked. A photo never does, since it may show a bill. */
export const isShownByDefault = ({ table, field, value }) =>
  ENTITIES[table].fields[field].disclosure === "text" && !isSensitiveText(value);

const listRowDisclosures = ({ table, row }, share) => {
  const { recipient } = share;
  const { fields } = ENTITIES[table];
  return listFieldNames(table, getDestination(recipient), share)
    .filter((field) => fields[field].disclosure)
    .flatMap((field) => listFieldValues(row, field).map((value) => ({ field, value })))
    .filter(({ field, value }) => !fields[field].isFact?.(value))
    .map(({ field, value }) => {
      const decision = getDecision(row, recipient, field, value);
      return { table, row, field, value, recipient, decision };
    });
};

const listSharedRows = (records, share, today) => {
  if (!needsConsent(share.recipient, share)) return [];
  const destination = getDestination(share.recipient);
  const shown = destination === "link" && today ? selectLinkRows(records, today) : records;
  return Object.entries(filterRecords(shown, destination, share)).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row })),
  );
};

/**
 * Returns the disclosures that `share` makes of `records`. Given `today`, a link has only those
 * that its page shows on that day.
 */
export const listDisclosures = (records, share, today) =>
  listSharedRows(records, share, today).flatMap((entry) => listRowDisclosures(entry, share));

/** Returns those of `roots`, which are rows of `ROOT_TABLES` by table, that `share` includes. */
export const filterSharedRoots = ({ items = [], ...others }, share) => {
  const itemIds = share.itemIds && new Set(share.itemIds);
  const chosenItems = items.filter(({ id }) => !itemIds || itemIds.has(id));
  return filterRecords({ ...others, items: chosenItems }, getDestination(share.recipient), share);
};

/** Like `listDisclosures`, for `roots` and the rows of the items among them. */
export const loadDisclosures = async (db, roots, share, today) => {
  const shared = filterSharedRoots(roots, share);
  const itemRecords = shared.items.length ? await findAll(db, buildItemQueries(shared.items)) : {};
  const rows = listSharedRows(mergeRecords(shared, itemRecords), share, today);
  const listForRow = (entry) => listRowDisclosures(entry, share);
  return (await mapWithYields(rows, listForRow, db.yieldIfDue)).flat();
};

/** Returns the query, by table, for the roots of the property `propertyId`. */
export const buildRootQueries = (propertyId) =>
  Object.fromEntries(ROOT_TABLES.map((table) => [table, { propertyId }]));
