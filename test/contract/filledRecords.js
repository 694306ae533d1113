// Stores rows of every entity, with every field filled. `records` are lists of rows by table.
import { writeRecords } from "@tendbook/backend/sync/unitOfWork.js";
import { listFieldValues, setDecision } from "@tendbook/domain/access/disclosures.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { makePhoto } from "../support/files.js";
import { createValueGenerator } from "./generateValues.js";
import { buildVariants } from "./variants.js";

const requiresBusiness = (table) => {
  const { parents, fields } = ENTITIES[table];
  const requiredFields = Object.keys(parents).filter(
    (name) => !fields[name].rule.safeParse(null).success,
  );
  return table === "businesses" || requiredFields.some((name) => requiresBusiness(parents[name]));
};

export const ITEM_TABLES = ["items", ...listTables(({ parents }) => parents.itemId)].filter(
  (table) => !requiresBusiness(table),
);

const HOME_TABLES = listTables().filter((table) => table !== "users" && !requiresBusiness(table));

const FIRM_TABLES = listTables().filter(
  (table) =>
    [table, ...Object.values(ENTITIES[table].references)].some(requiresBusiness) ||
    ITEM_TABLES.includes(table),
);

const ADVICE = "Give the row valid values in test/contract/variants.js.";

const generateField = (table, name, { ids, generateValue }) => {
  const { fields, references } = ENTITIES[table];
  if (references[name]) return ids[references[name]] ?? null;
  const { rule, default: defaultValue, mapIds } = fields[name];
  const value = generateValue(rule, defaultValue);
  if (value === undefined)
    throw new Error(`No generated value passes the rule of ${table}.${name}. ${ADVICE}`);
  return mapIds ? mapIds(value, (target) => ids[target]) : value;
};

/** Gives `row` one consent, for a link that does not exist, so that no outsider gains from it. */
const fillConsents = (table, row) => {
  const recipient = `link:${newId()}`;
  const [field] = ENTITIES[table].disclosureFields;
  const [value] = listFieldValues(row, field);
  return setDecision({ ...row, consents: null }, { recipient, field, value }, true);
};

const generateRow = (table, variant, context) => {
  const { parents } = ENTITIES[table];
  // A record belongs to the item, unless its variant has no `itemId`.
  const isItemRecord = parents.itemId && parents.propertyId && variant.itemId !== null;
  const row = { ...(isItemRecord && { propertyId: null }), ...variant };
  for (const name of Object.keys(ENTITIES[table].fields)) {
    if (!(name in row)) row[name] = generateField(table, name, context);
  }
  return row.consents ? fillConsents(table, row) : row;
};

/** A row that refers to no table but "users" is in its user's own scope. */
const isUserScoped = (table) =>
  table !== "businesses" &&
  Object.values(ENTITIES[table].references).every((target) => target === "users");

export const listRows = (records) =>
  Object.entries(records).flatMap(([table, rows]) => rows.map((row) => ({ table, row })));

const saveRecords = async (server, records) => {
  const putRows = ({ db }) => listRows(records).forEach(({ table, row }) => db.put(table, row));
  await writeRecords(server.parts, [], putRows).catch((cause) => {
    throw new Error(`A generated row was not stored: ${cause.message}. ${ADVICE}`, { cause });
  });
};

/** Stores rows of `tables` in the scope of `root`, which is an existing row of `rootTable`. */
const fillScope = async (server, account, { rootTable, root, tables }) => {
  const ids = Object.fromEntries(tables.map((table) => [table, newId()]));
  Object.assign(ids, { users: account.user.id, [rootTable]: root.id });
  const photo = await makePhoto();
  // The server would replace a document that has `pageKeys` by a PDF while the test runs.
  const variants = buildVariants(ids, {
    mime: "image/jpeg",
    sizeBytes: photo.length,
    pageKeys: [],
  });
  const context = { ids, generateValue: createValueGenerator() };
  const isVariantFilled = ({ itemId }) => itemId !== null || tables.includes("properties");

  const records = {};
  for (const table of tables) {
    records[table] = (variants[table] ?? [{}]).filter(isVariantFilled).map((variant, index) => ({
      id: index === 0 ? ids[table] : newId(),
      scope: isUserScoped(table) ? account.user.scope : root.scope,
      ...generateRow(table, variant, context),
    }));
  }
  for (const key of listRows(records).flatMap(({ table, row }) => listFiles(table, row))) {
    await account.sendFile("/media", photo).field("id", key).expect(201);
  }
  await saveRecords(server, records);
  return records;
};

/** Gives `owner` a building with rows of every table that needs no business, and returns them. */
export const createFilledHome = async (server, owner) => {
  const root = await owner.create("/properties", { name: "Building" });
  return fillScope(server, owner, { rootTable: "properties", root, tables: HOME_TABLES });
};

/** Gives `admin` a firm with rows of all other tables and a customer's equipment, and returns them. */
export const createFilledFirm = async (server, admin) => {
  const root = await admin.create("/businesses", { name: "Firm" });
  return fillScope(server, admin, { rootTable: "businesses", root, tables: FIRM_TABLES });
};

/** Gives the existing `property` items with rows of every table under them, and returns them. */
export const createFilledItems = (server, account, property) =>
  fillScope(server, account, { rootTable: "properties", root: property, tables: ITEM_TABLES });

export const fillUser = (server, account) =>
  fillScope(server, account, { rootTable: "users", root: account.user, tables: ["users"] });
