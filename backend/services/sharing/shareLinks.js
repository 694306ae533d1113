import { loadViewer } from "@tendbook/domain/access/audiences.js";
import { loadManaged } from "@tendbook/domain/access/permissions.js";
import { viewFor } from "@tendbook/domain/access/visibility.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import { linkShows, linkStatus, membershipsOver } from "@tendbook/domain/features/sharing/links.js";
import { publicItems } from "@tendbook/domain/features/sharing/publicItems.js";
import { dateIn, DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { hashToken, newToken } from "../../utils/tokens.js";
import { renderStickerSheet } from "../../views/stickerPage.js";
import { readAs } from "../records/lists.js";

const newAddress = ({ publicUrl }) => {
  const token = newToken();
  return { url: `${publicUrl}/public/share/${token}`, tokenHash: hashToken(token) };
};

const loadShareable = async (ctx, itemIds) => {
  await ctx.prefetch("items", itemIds);
  const items = [];
  for (const id of itemIds) items.push(await loadManaged(ctx, "items", id));
  if (items.some(({ deletedAt }) => deletedAt)) throw refused("item_in_trash");
  return items;
};

const addLink = async (ctx, { id = newId(), expiresInDays, ...link }) => {
  const { viewer, now } = ctx;
  const items = await loadShareable(ctx, link.itemIds);
  return insert(ctx, "shareLinks", {
    ...link,
    id,
    scope: viewer.user.scope,
    createdBy: viewer.user.id,
    membershipIds: unique(items.flatMap((item) => membershipsOver(viewer, item))),
    expiresAt: expiresInDays && shiftInstant(now, expiresInDays * DAY),
  });
};

const writeAs = (parts, { user, audiences }, work) =>
  writeRecords(parts, audiences, async (ledger) =>
    work({ ...ledger, viewer: await loadViewer(ledger.db, user) }),
  );

/** Returns the link with its `url`, which cannot be had again. */
export const createShareLink = (parts, viewer, input) =>
  writeAs(parts, viewer, async (ctx) => {
    // A repeat would give an old link, perhaps a revoked one, a new token.
    if (await ctx.db.get("shareLinks", input.id)) throw refused("id_taken");
    const { url, tokenHash } = newAddress(parts);
    const link = await addLink(ctx, { ...input, kind: "link", tokenHash });
    return { ...viewFor(link.scope, "shareLinks", link), url };
  });

/** Returns `{ item, property, unit }` for each of `itemIds`. */
const loadStickerItems = async (ctx, itemIds) => {
  const { db } = ctx;
  const rows = [];
  for (const item of await loadShareable({ ...ctx, prefetch: db.prefetch }, itemIds)) {
    const property = await db.get("properties", item.propertyId);
    rows.push({ item, property, unit: await db.get("units", item.unitId) });
  }
  return rows;
};

/** Returns a PDF with a new link per item. Links are saved only after printing succeeds. */
export const printStickers = async (parts, viewer, { itemIds, language }) => {
  const rows = await readAs(parts, viewer.user, (ctx) => loadStickerItems(ctx, itemIds));
  const stickers = rows.map((row) => ({ ...row, ...newAddress(parts) }));
  const pdf = await parts.printer.print(renderStickerSheet({ stickers, language }));
  await writeAs(parts, viewer, async (ctx) => {
    await ctx.prefetch("items", itemIds);
    for (const { item, tokenHash } of stickers) {
      await addLink(ctx, { kind: "sticker", itemIds: [item.id], tokenHash });
    }
  });
  return pdf;
};

/** What a token shows, as `{ asOf, items }`. Null, whatever the reason, when it shows nothing. */
export const openShareLink = ({ store, clock }, token) =>
  readSnapshot(store, async (db) => {
    const now = clock.now();
    const [link] = await db.find("shareLinks", { tokenHash: hashToken(token) });
    if (!link || linkStatus(link, now) !== "open") return null;

    const maker = await loadViewer(db, await db.get("users", link.createdBy));
    await db.prefetch("items", link.itemIds);
    const named = await Promise.all(link.itemIds.map((id) => db.get("items", id)));
    const items = named.filter((item) => item && linkShows(link, maker, item));
    if (!items.length) return null;

    const ofItems = { itemId: items.map(({ id }) => id) };
    const warranties = await db.find("warranties", ofItems);
    const serviceRecords = await db.find("serviceRecords", ofItems);
    const asOf = dateIn(now, maker.user.timeZone);
    return { asOf, items: publicItems({ items, warranties, serviceRecords }, asOf) };
  });
