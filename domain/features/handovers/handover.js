import { refused } from "../../errors/refusal.js";
import { maskAmounts } from "../sharing/masking.js";

/** What a buyer gets only if the seller chooses it. */
export const EXTRAS = ["costs", "receipts", "notes", "jobReports"];

/**
 * The tables that go with a home. A buyer gets each row's `always` fields, and those of the chosen
 * extras. Whatever is not named here, such as a tenancy or an inspection, never reaches them.
 */
const PASSED_ON = {
  properties: { always: ["name", "address", "kind", "rented", "currency"] },
  units: { always: ["propertyId", "label"] },
  items: {
    always: [
      "propertyId",
      "unitId",
      "category",
      "type",
      "name",
      "brand",
      "model",
      "serial",
      "room",
      "purchaseDate",
      "installDate",
      "manufactureDate",
      "retiredDate",
      "sharedWithTenant",
    ],
    costs: ["price", "currency"],
    notes: ["notes"],
  },
  documents: { always: ["itemId", "type", "name", "mediaKey", "mime", "sizeBytes"] },
  warranties: { always: ["itemId", "provider", "startDate", "endDate", "lifetime", "documentId"] },
  tasks: {
    always: [
      "itemId",
      "title",
      "intervalDays",
      "intervalMonths",
      "leadDays",
      "supplies",
      "active",
      "firstDueDate",
      "move",
      "nextDueDate",
      "lastDoneDate",
    ],
  },
  serviceRecords: {
    always: ["itemId", "taskId", "date", "kind", "summary", "provider", "photoKeys"],
    costs: ["cost", "currency"],
    notes: ["notes"],
  },
};

const ITEM_PARTS = ["documents", "warranties", "tasks", "serviceRecords"];

export const canBeSold = ({ businessId, rented }) => !businessId && !rented;

/** An offer stands only while the person who made it still owns the home. */
export const checkOpen = async (db, { status, scope, sellerId }) => {
  const seller = { userId: sellerId, scope, role: "owner", status: "active" };
  const stands = status === "offered" && (await db.find("memberships", seller)).length > 0;
  if (!stands) throw refused("handover_closed");
};

const extraOf = ({ type, jobId }) => (jobId ? "jobReports" : type === "receipt" && "receipts");

/** Free-text fields in which the seller may have typed a price. */
const FREE_TEXT_FIELDS = {
  items: ["name", "notes"],
  documents: ["name"],
  warranties: ["provider"],
  tasks: ["title", "supplies"],
  serviceRecords: ["summary", "provider", "notes"],
};

/** The mask is one character, so the result never exceeds the field's length limit. */
const removeAmounts = (text) => maskAmounts(text)?.replaceAll("•••", "…") ?? null;

const removeAmountsFromFileName = (name) => {
  if (!name) return null;
  const stem = name.replace(/(?<=.)\.[a-z]{3,4}$/i, "");
  return removeAmounts(stem) + name.slice(stem.length);
};

const toBuyerRow = (table, row, extras) => {
  const fields = ["always", ...extras].flatMap((group) => PASSED_ON[table][group] ?? []);
  const maskedFields = extras.includes("costs") ? [] : (FREE_TEXT_FIELDS[table] ?? []);
  const mask = table === "documents" ? removeAmountsFromFileName : removeAmounts;
  const getValue = (field) => (maskedFields.includes(field) ? mask(row[field]) : row[field]);
  return Object.fromEntries(
    ["id", "createdAt", ...fields].map((field) => [field, getValue(field)]),
  );
};

/** The rows that a buyer would get today, by table, under the seller's ids. */
export const rowsForBuyer = async (db, { scope, itemIds, extras }) => {
  const items = await db.find("items", { id: itemIds, scope, deletedAt: null });
  const found = {
    properties: await db.find("properties", { scope }),
    units: await db.find("units", { scope }),
    // What their own tenants will see is for the buyer to choose.
    items: items.map((item) => ({ ...item, sharedWithTenant: false })),
  };
  for (const table of ITEM_PARTS) {
    found[table] = await db.find(table, { itemId: items.map(({ id }) => id) });
  }
  found.documents = found.documents.filter((one) => !extraOf(one) || extras.includes(extraOf(one)));
  return Object.fromEntries(
    Object.entries(found).map(([table, rows]) => [
      table,
      rows.map((row) => toBuyerRow(table, row, extras)),
    ]),
  );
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
  counts: Object.fromEntries(ITEM_PARTS.map((table) => [table, rows[table].length])),
});
