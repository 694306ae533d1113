import { listRolesWith } from "../../../access/roles.js";
import { insert } from "../../../commands/rows.js";
import { derivedId } from "../../../utils/ids.js";
import { sortedBy, unique } from "../../../utils/lists.js";
import { DETAIL_FIELDS } from "../addressBook.js";
import { getNameKey, listNameKeys, MAX_FORMER_NAMES } from "../names.js";

const TABLE = "contacts";

/** Gives `property` the contact `source`. One that it has under that name only gains what it lacks. */
export const keepContact = async (ctx, { id: propertyId, scope }, source) => {
  const { db } = ctx;
  const rows = await db.find(TABLE, { propertyId, removedAt: null });
  const existing = rows.find((row) => listNameKeys(row).includes(getNameKey(source.name)));
  const formerNames = [existing, source].flatMap((contact) => contact?.formerNames ?? []);
  const values = { formerNames: unique(formerNames).slice(0, MAX_FORMER_NAMES) };
  for (const field of DETAIL_FIELDS) values[field] = existing?.[field] ?? source[field] ?? null;
  // A firm that has closed may have started again under the same name.
  values.firmId = source.firmId ?? values.firmId;
  if (existing) return db.put(TABLE, { ...existing, ...values });

  const id = derivedId("contact", propertyId, source.id);
  const wasDeleted = (await db.get(TABLE, id)) ?? (await db.get("tombstones", id));
  if (!wasDeleted) insert(ctx, TABLE, { ...values, id, scope, propertyId, name: source.name });
};

/** Makes the firm that sent `delivery` a contact of `home`. */
export const addFirmContact = (ctx, delivery, home) =>
  keepContact(ctx, home, { ...delivery.sheet.firm, id: delivery.id, firmId: delivery.businessId });

const listReaderIds = async (db, { scope }) => {
  const where = { scope, role: listRolesWith("readAll"), status: "active" };
  return (await db.find("memberships", where)).map(({ userId }) => userId);
};

/** Returns the owner's oldest other building that only readers of `source` can read. */
const findSuccessorBuilding = async (db, source) => {
  const readerIds = await listReaderIds(db, source);
  const where = { id: { not: source.id }, ownerId: source.ownerId, kind: "rental", soldAt: null };
  const buildings = await db.find("properties", where);
  for (const building of sortedBy(buildings, ({ createdAt, id }) => createdAt + id)) {
    if ((await listReaderIds(db, building)).every((id) => readerIds.includes(id))) return building;
  }
  return null;
};

/** A building's contacts serve all its owner's buildings, so they outlast its sale or deletion. */
export const passOnContacts = async (ctx, property) => {
  if (property.kind !== "rental" || !property.ownerId || property.soldAt) return;
  const contacts = await ctx.db.find(TABLE, { propertyId: property.id, removedAt: null });
  const target = contacts.length > 0 && (await findSuccessorBuilding(ctx.db, property));
  if (!target) return;
  for (const contact of contacts) await keepContact(ctx, target, contact);
};
