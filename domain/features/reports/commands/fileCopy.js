import { insert } from "../../../commands/rows.js";
import { newId } from "../../../utils/ids.js";
import { matchEquipment } from "../placements.js";
import { insertDeliveredItem } from "./deliveredItem.js";
import { findVisit, removeOutdatedRows, undeleteReceipt, writeFiledRows } from "./filedRows.js";

/** Maps each of the firm's item ids to an item id in `home`. Existing placements are kept. */
const placePieces = async (ctx, { delivery, home }, choices) => {
  const { equipment } = delivery.sheet;
  const items = await ctx.db.find("items", { propertyId: home.id });
  const deliveries = await ctx.db.find("deliveries", {
    scope: delivery.scope,
    propertyId: home.id,
  });
  const jobIds = deliveries.map(({ jobId }) => jobId);
  const serviceRecords = await ctx.db.find("serviceRecords", { jobId: jobIds, scope: home.scope });
  const matches = matchEquipment(equipment, { items, deliveries, serviceRecords });

  const placements = { ...delivery.placements };
  for (const piece of equipment.filter(({ itemId }) => !placements[itemId])) {
    const itemId = piece.itemId in choices ? choices[piece.itemId] : matches[piece.itemId]?.itemId;
    const item =
      items.find(({ id }) => id === itemId) ?? insertDeliveredItem(ctx, { delivery, home }, piece);
    placements[piece.itemId] = item.id;
  }
  return placements;
};

/**
 * Moves a delivery's sheet and PDF into a home's records, over those of any earlier edition, and
 * returns the delivery as claimed.
 */
export const fileCopy = async (ctx, delivery, home, choices = {}) => {
  const placed = { ...delivery, placements: await placePieces(ctx, { delivery, home }, choices) };
  await removeOutdatedRows(ctx, placed, home, await writeFiledRows(ctx, placed));
  const claim = { status: "claimed", sheet: null, pdf: null, propertyId: home.id };
  return ctx.db.put("deliveries", { ...placed, ...claim });
};

/**
 * Leaves a delivery waiting for the customer to place the pieces `pieceIds`. They get new
 * `filingIds`, because the ids of rows that were deleted cannot be used again.
 */
export const offerCopy = (ctx, delivery, pieceIds) => {
  const placements = Object.entries(delivery.placements ?? {}).filter(
    ([pieceId]) => !pieceIds.includes(pieceId),
  );
  const newFilingIds = Object.fromEntries(pieceIds.map((pieceId) => [pieceId, newId()]));
  return insert(ctx, "deliveries", {
    ...delivery,
    status: "waiting",
    placements: placements.length ? Object.fromEntries(placements) : null,
    filingIds: { ...delivery.filingIds, ...newFilingIds },
  });
};

/** Undeletes the receipts of the pieces that are still filed, and returns the other pieces' ids. */
const prepareRefiling = async (ctx, delivery) => {
  const deletedIds = [];
  for (const { itemId: pieceId } of delivery.sheet.equipment) {
    if (!delivery.placements?.[pieceId]) continue;
    const item = await ctx.db.get("items", (await findVisit(ctx, delivery, pieceId))?.itemId);
    if (!item || item.deletedAt) deletedIds.push(pieceId);
    else await undeleteReceipt(ctx, delivery, pieceId);
  }
  return deletedIds;
};

/**
 * Brings a filed copy up to a new edition. If that `isMailed`, a deleted PDF returns, and a piece
 * whose entry or item was deleted waits again.
 */
export const updateFiledCopy = async (ctx, delivery, home, { isMailed }) => {
  const deletedIds = isMailed ? await prepareRefiling(ctx, delivery) : [];
  if (delivery.status === "claimed" && !deletedIds.length) await fileCopy(ctx, delivery, home);
  else await writeFiledRows(ctx, offerCopy(ctx, delivery, deletedIds));
};
