import { propertyAudience } from "../../../access/audiences.js";
import { copyRecords } from "../../../schema/copyRecords.js";
import { derivedId } from "../../../utils/ids.js";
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

/** Copies `records` into the property `propertyId`, under ids derived from `seed`. */
export const copyIntoProperty = (ctx, records, { propertyId, seed = propertyId, ...options }) =>
  copyRecords(ctx, records, {
    ...options,
    scope: propertyAudience(propertyId),
    deriveId: (table, id) => deriveCopyId(seed, table, id),
    targetIds: { properties: propertyId },
  });

/** Copies one property and its `records` as the acting user's own, with the id `propertyId`. */
export const copyProperty = async (ctx, records, options) => {
  await copyIntoProperty(ctx, records, options);
  const copy = await ctx.db.get("properties", options.propertyId);
  const property = ctx.db.put("properties", { ...copy, ownerId: ctx.viewer.user.id });
  return addFounder(ctx, property, { scopeType: "property", role: "owner" });
};
