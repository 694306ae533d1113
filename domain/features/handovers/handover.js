import { refused } from "../../errors/refusal.js";
import { ENTITIES, listTables } from "../../schema/registry.js";
import { selectRecordsInSlices } from "../../schema/selectRecords.js";
import { findAll } from "../../store/queries.js";
import { groupBy } from "../../utils/lists.js";
import { buildRootQueries, loadDisclosures } from "../sharing/listDisclosures.js";
import { getHandoverShare } from "../sharing/recipients.js";

export const canBeSold = ({ businessId, rented }) => !businessId && !rented;

/** An offer stands only while the person who made it still owns the home. */
export const checkOpen = async (db, { status, scope, sellerId }) => {
  const seller = { userId: sellerId, scope, role: "owner", status: "active" };
  const stands = status === "offered" && (await db.find("memberships", seller)).length > 0;
  if (!stands) throw refused("handover_closed");
};

const HANDED_OVER_TABLES = listTables(({ policies }) => policies.handover);

/** Returns the seller's rows, by table, from which the buyer's are selected. */
export const loadOfferedRecords = (db, { scope, itemIds }) => {
  const queries = Object.fromEntries(HANDED_OVER_TABLES.map((table) => [table, { scope }]));
  return findAll(db, { ...queries, items: { id: itemIds, scope } });
};

/** Returns the texts and photos of an offer that need the seller's consent. */
export const loadOfferDisclosures = async (db, handover) => {
  const roots = await findAll(db, buildRootQueries(handover.propertyId));
  return loadDisclosures(db, roots, getHandoverShare(handover));
};

/** Returns the rows that the buyer would get today, by table, under the seller's ids. */
export const loadBuyerRecords = async (db, handover, language) => {
  const { recipient, ...choices } = getHandoverShare(handover);
  const records = await loadOfferedRecords(db, handover);
  return selectRecordsInSlices(db, records, recipient, { ...choices, language });
};

const COUNTED_TABLES = HANDED_OVER_TABLES.filter((table) => ENTITIES[table].parents.itemId);

const countOrigins = (entries) => {
  const groups = [...groupBy(entries, ({ origin }) => origin ?? "owner")];
  return Object.fromEntries(groups.map(([origin, group]) => [origin, group.length]));
};

/** What both sides see before a handover: each item, and how much else comes along. */
export const previewOf = (rows) => ({
  items: rows.items.map(({ id, name, category, type, brand, model, room }) => ({
    id,
    name,
    category,
    type,
    brand,
    model,
    room,
  })),
  counts: Object.fromEntries(COUNTED_TABLES.map((table) => [table, rows[table].length])),
  origins: countOrigins(rows.serviceRecords),
});
