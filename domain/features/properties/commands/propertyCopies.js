import { propertyAudience } from "../../../access/audiences.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { TABLES } from "../../../schema/registry.js";
import { derivedId } from "../../../utils/ids.js";
import { inspectionDigest } from "../../rentals/inspections.js";
import { addFounder } from "./workspaces.js";

/**
 * The id of the property that a user copies from `sourceId`, whether they hold it yet or not. An
 * id that is taken otherwise, as by a copy that they have since deleted, leads on to the next.
 */
export const idForCopy = async ({ db, viewer }, sourceId) => {
  const id = derivedId("copy", viewer.user.id, sourceId);
  if (viewer.audiences.includes(propertyAudience(id))) return id;
  const taken = (await db.get("properties", id)) ?? (await db.get("tombstones", id));
  return taken ? idForCopy({ db, viewer }, id) : id;
};

export const deriveCopyId = (seed, table, id) => derivedId("copied into", seed, table, id);

/** Makes `idOf(table, oldId)`. A link to a row left behind becomes null, or the new property. */
const createIdMapper = (rows, propertyId, seed) => {
  const copied = new Set(
    Object.entries(rows).flatMap(([table, list]) => list.map(({ id }) => `${table}/${id}`)),
  );
  return (table, id) => {
    if (table === "properties") return propertyId;
    return copied.has(`${table}/${id}`) ? deriveCopyId(seed, table, id) : null;
  };
};

/** What else changes in a copy when ids do, beside the parents and links that its table declares. */
const FOLLOWS_IDS = {
  tasks: ({ move }, idOf) => {
    const entryIds = move?.entryIds.flatMap((id) => idOf("serviceRecords", id) ?? []).sort();
    return { move: move && { ...move, entryIds } };
  },
  memberships: ({ scopeId }, idOf) => ({ scopeId: idOf("units", scopeId) }),
  inspections: (copy, idOf) => ({
    contentDigest: inspectionDigest(copy),
    checkIn: copy.checkIn && { ...copy.checkIn, id: idOf("inspections", copy.checkIn.id) },
  }),
};

const renumbered = (table, row, idOf) => {
  const copy = { ...row, id: idOf(table, row.id) };
  const { parents, links } = TABLES[table];
  for (const [field, other] of Object.entries({ ...parents, ...links })) {
    copy[field] = idOf(other, row[field]);
  }
  return { ...copy, ...FOLLOWS_IDS[table]?.(copy, idOf) };
};

/** Inserts `rows` (by table) into the property `propertyId`, under ids derived from `seed`. */
export const insertCopies = async (ctx, rows, { propertyId, seed = propertyId }) => {
  const scope = propertyAudience(propertyId);
  const idOf = createIdMapper(rows, propertyId, seed);
  for (const [table, originals] of Object.entries(rows)) {
    const copies = originals.map((row) => ({ ...renumbered(table, row, idOf), scope }));
    const clashes = await ctx.db.find(table, { id: copies.map(({ id }) => id) });
    if (clashes.length) throw refused("id_taken");
    for (const copy of copies) insert(ctx, table, copy);
  }
};

/** Adds one property and its `rows` (by table) under new ids, as the acting user's own. */
export const addCopy = async (ctx, propertyId, rows) => {
  await insertCopies(ctx, rows, { propertyId });
  const property = { ...(await ctx.db.get("properties", propertyId)), ownerId: ctx.viewer.user.id };
  ctx.db.put("properties", property);
  return addFounder(ctx, property, { scopeType: "property", role: "owner" });
};
