import { insert, purge } from "../../../commands/rows.js";
import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { refreshSchedule } from "../../maintenance/commands/schedule.js";
import { squash } from "../../search/search.js";
import { findMatch } from "../placements.js";
import { entriesFor } from "../serviceEntries.js";
import { deriveRecordId, insertDeliveredItem } from "./deliveredItem.js";

/** Maps each of the firm's item ids to an item id in `home`. Existing placements are kept. */
const placePieces = async (ctx, { delivery, home }, choices) => {
  const items = await ctx.db.find("items", { propertyId: home.id });
  const earlier = await ctx.db.find("deliveries", { scope: delivery.scope, propertyId: home.id });
  const findItem = (piece) =>
    piece.itemId in choices
      ? items.find(({ id }) => id === choices[piece.itemId])
      : findMatch(piece, items, earlier);

  const placements = { ...delivery.placements };
  for (const piece of delivery.sheet.equipment) {
    if (placements[piece.itemId]) continue;
    const item = findItem(piece) ?? insertDeliveredItem(ctx, { delivery, home }, piece);
    placements[piece.itemId] = item.id;
  }
  return placements;
};

/** A task that the firm did completes the home's own task of the same name. */
const recordsOf = async (ctx, { jobId, sheet }, piece, { id: itemId, scope }) => {
  const tasks = await ctx.db.find("tasks", { itemId });
  const ownTaskId = (firmTaskId) => {
    const done = piece.tasksDone.find(({ id }) => id === firmTaskId);
    return done && tasks.find(({ title }) => squash(title) === squash(done.title))?.id;
  };
  return entriesFor(sheet, piece).map((entry, index) => ({
    ...entry,
    ...(sheet.voided && { cost: null, currency: null }),
    id: deriveRecordId({ jobId, piece, itemId }, index),
    scope,
    jobId,
    itemId,
    taskId: ownTaskId(entry.taskId),
  }));
};

/** What the customer deleted stays deleted. */
const writeUnlessDeleted = async (ctx, table, row) => {
  if (await ctx.db.get("tombstones", row.id)) return;
  insert(ctx, table, { ...(await ctx.db.get(table, row.id)), ...row });
};

const missingFrom = (rows, earlier) =>
  earlier.filter(({ id }) => !rows.some((row) => row.id === id));

const replaceRecords = async (ctx, where, records) => {
  const earlier = await ctx.db.find("serviceRecords", where);
  for (const { id } of missingFrom(records, earlier)) ctx.db.remove("serviceRecords", id);
  for (const record of records) await writeUnlessDeleted(ctx, "serviceRecords", record);
  for (const taskId of unique([...earlier, ...records].map((record) => record.taskId))) {
    await refreshSchedule(ctx, taskId);
  }
};

const replaceReceipts = async (ctx, where, pdf, itemIds) => {
  const receipts = itemIds.map((itemId) => {
    const id = derivedId("deliveredReceipt", where.jobId, itemId);
    return { ...pdf, ...where, id, itemId, type: "receipt" };
  });
  await purge(ctx, "documents", missingFrom(receipts, await ctx.db.find("documents", where)));
  for (const receipt of receipts) await writeUnlessDeleted(ctx, "documents", receipt);
};

/**
 * Moves a delivery's sheet and PDF into a home's records, over those of any earlier edition, and
 * returns the delivery as claimed.
 */
export const fileCopy = async (ctx, delivery, home, choices = {}) => {
  const { jobId, sheet, pdf } = delivery;
  const placements = await placePieces(ctx, { delivery, home }, choices);
  const records = [];
  for (const piece of sheet.equipment) {
    const item = await ctx.db.get("items", placements[piece.itemId]);
    if (item?.scope === home.scope) records.push(...(await recordsOf(ctx, delivery, piece, item)));
  }
  const where = { jobId, scope: home.scope };
  await replaceRecords(ctx, where, records);
  await replaceReceipts(ctx, where, pdf, unique(records.map(({ itemId }) => itemId)));
  const filed = { status: "claimed", sheet: null, pdf: null, propertyId: home.id, placements };
  return ctx.db.put("deliveries", { ...delivery, ...filed });
};
