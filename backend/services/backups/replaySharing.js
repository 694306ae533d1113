import { filterGrants, listGrants } from "@tendbook/domain/access/disclosures.js";
import { overwrite } from "@tendbook/domain/commands/rows.js";
import { substituteOfferedItem } from "@tendbook/domain/features/handovers/commands/offeredItems.js";
import { revokeLink } from "@tendbook/domain/features/links/publicLinks.js";
import { substituteLinkedItem } from "@tendbook/domain/features/sharing/commands/linkedItems.js";
import { trashRecord } from "@tendbook/domain/features/trash/commands/trashRecord.js";

export const revokeShareLink = async ({ db, now }, { id }) => {
  const link = await db.get("shareLinks", id);
  if (link && !link.revokedAt) db.put("shareLinks", { ...link, revokedAt: now });
};

/** A link that was used is withdrawn, since the backup lacks the answer that it was given. */
export const replayPublicLink = async (ctx, { id, isEnded }) => {
  const link = await ctx.db.get("publicLinks", id);
  if (!link) ctx.db.put("tombstones", { id });
  else if (isEnded) await revokeLink(ctx, link);
};

export const revokeCalendarLink = async ({ db }, { id }) => {
  if (await db.get("calendarLinks", id)) db.remove("calendarLinks", id);
};

/** Closes an offer that ended or was readdressed. One that was accepted can be accepted again. */
export const replayOffer = async ({ db, journalKey }, { id, status, emailHash }) => {
  const offer = await db.get("handovers", id);
  const isEnded = ["withdrawn", "declined"].includes(status);
  // The tombstone keeps a device from replaying the offer.
  if (!offer && isEnded) db.put("tombstones", { id });
  if (offer?.status !== "offered") return;
  if (isEnded) db.put("handovers", { ...offer, status });
  else if (journalKey.hash(offer.buyerEmail) !== emailHash) {
    db.put("handovers", { ...offer, status: "withdrawn" });
  }
};

/** Writes an unshared item too: the edit's time keeps a device from replaying an earlier share. */
const unshareItem = (ctx, item) =>
  ctx.db.put("items", overwrite(ctx, item, { sharedWithTenant: false }));

export const replayItemSharing = async (ctx, { id, sharedWithTenant, isTrashed }) => {
  const stored = await ctx.db.get("items", id);
  if (!stored) return;
  const item = sharedWithTenant ? stored : unshareItem(ctx, stored);
  if (isTrashed && !item.deletedAt) ctx.db.put("items", { ...item, deletedAt: ctx.now });
};

/** The backup may lack the item's destination, so the item only leaves its old place's outsiders. */
export const replayItemMove = async (ctx, { id, scope, unitId }) => {
  const item = await ctx.db.get("items", id);
  if (!item || (item.scope === scope && item.unitId === unitId)) return;
  unshareItem(ctx, item);
  if (item.scope === scope) return;
  await substituteLinkedItem(ctx, item, []);
  await substituteOfferedItem(ctx, item, []);
};

export const replayRecordTrash = async (ctx, { table, id, isTrashed }) => {
  const row = await ctx.db.get(table, id);
  if (row && isTrashed) await trashRecord(ctx, table, row);
};

export const replayDocumentType = async (ctx, { id, type }) => {
  const document = await ctx.db.get("documents", id);
  if (document && document.type !== type)
    ctx.db.put("documents", overwrite(ctx, document, { type }));
};

/** A text that has since been unticked, reworded or edited waits for an owner again. */
export const replayConsents = async ({ db, journalKey }, { table, id, grantHashes }) => {
  const row = await db.get(table, id);
  const isCurrent = (grant) => grantHashes.includes(journalKey.hash(grant));
  if (row && !listGrants(table, row).every(isCurrent)) db.put(table, filterGrants(row, isCurrent));
};
