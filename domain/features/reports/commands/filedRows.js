import { isPermitted } from "../../../access/permissions.js";
import { insert, purge } from "../../../commands/rows.js";
import { unique } from "../../../utils/lists.js";
import { removeJobWarranties, writeJobWarranty } from "../../business/commands/warrantyRows.js";
import { listJobWarranties } from "../../business/jobWarranties.js";
import { refreshSchedule } from "../../maintenance/commands/schedule.js";
import { toCompactKey } from "../../search/search.js";
import { amendTrashedRecord } from "../../trash/commands/amendTrashedRecord.js";
import { restoreIncomingLinks } from "../../trash/commands/links.js";
import { deriveFiledId, deriveRecordId } from "../placements.js";
import { entriesFor, NO_COST } from "../serviceEntries.js";

// The service records, receipts and warranties that a delivery keeps in the records of `ctx.viewer`.

/** Returns a placed piece's first service record, wherever it is now, or null if it was deleted. */
export const findVisit = (ctx, delivery, pieceId) =>
  ctx.db.get("serviceRecords", deriveRecordId(delivery, pieceId, 0));

const findEditableVisits = async (ctx, delivery) => {
  const visits = [];
  for (const pieceId in delivery.placements) visits.push(await findVisit(ctx, delivery, pieceId));
  return visits.filter((visit) => visit && isPermitted(ctx.viewer, "edit", visit));
};

/**
 * Returns the row `id` as it stands, or a new one on the item `itemId`. Returns null if the
 * customer deleted it, or may no longer edit it.
 */
const loadWritableRow = async (ctx, table, id, itemId) => {
  if (await ctx.db.get("tombstones", id)) return null;
  const existing = await ctx.db.get(table, id);
  const item = await ctx.db.get("items", itemId);
  const row = existing ?? (item && { id, itemId, scope: item.scope });
  return row && isPermitted(ctx.viewer, "edit", row) ? row : null;
};

/** A task that the firm did completes the customer's own task of the same name. */
const findOwnTaskId = async (ctx, itemId, firmTask) => {
  const tasks = firmTask ? await ctx.db.find("tasks", { itemId }) : [];
  return tasks.find(({ title }) => toCompactKey(title) === toCompactKey(firmTask.title))?.id;
};

/** All that a filed entry keeps of its earlier self, so that the firm's mark covers nothing else. */
const pickOwnerValues = ({ id, scope, itemId, propertyId, createdAt, consents }) => ({
  id,
  scope,
  itemId,
  propertyId,
  createdAt,
  consents,
});

const writeServiceRecords = async (ctx, delivery, piece, itemId) => {
  const { jobId, sheet } = delivery;
  const entries = entriesFor(sheet, piece).map((entry) => ({
    ...entry,
    ...(sheet.voided && NO_COST),
  }));
  const ids = entries.map((_, index) => deriveRecordId(delivery, piece.itemId, index));
  const visit = await findVisit(ctx, delivery, piece.itemId);
  for (const [index, { taskId: firmTaskId, origin: firmOrigin, ...entry }] of entries.entries()) {
    await amendTrashedRecord(ctx, ids[index], entry);
    const row = await loadWritableRow(ctx, "serviceRecords", ids[index], itemId);
    if (!row) continue;
    const firmTask = piece.tasksDone.find(({ id }) => id === firmTaskId);
    const taskId = await findOwnTaskId(ctx, row.itemId, firmTask);
    // A move to other equipment clears the origin for good, also for entries that follow the visit.
    const { origin = visit ? visit.origin : firmOrigin } = row;
    insert(ctx, "serviceRecords", { ...pickOwnerValues(row), ...entry, jobId, taskId, origin });
    for (const id of unique([row.taskId, taskId])) await refreshSchedule(ctx, id);
  }
  return ids;
};

/** Pieces that were placed on one item share one receipt. */
const deriveReceiptId = (delivery, pieceId) => {
  const { jobId, placements } = delivery;
  const placedId = placements[pieceId];
  const pieceIds = Object.keys(placements).filter((otherId) => placements[otherId] === placedId);
  return deriveFiledId(delivery, pieceIds.sort()[0], "deliveredReceipt", jobId, placedId);
};

/** Undoes the deletion of a placed piece's receipt, so that `writeFiledRows` writes it again. */
export const undeleteReceipt = async (ctx, delivery, pieceId) => {
  const { db } = ctx;
  const id = deriveReceiptId(delivery, pieceId);
  const isEditable = isPermitted(ctx.viewer, "edit", await findVisit(ctx, delivery, pieceId));
  if (!isEditable || !(await db.get("tombstones", id))) return;
  db.remove("tombstones", id);
  const trashed = await db.get("trashedRecords", id);
  if (!trashed) return;
  db.remove("trashedRecords", id);
  await restoreIncomingLinks(db, trashed.referrers, trashed);
};

const writeReceipt = async (ctx, delivery, piece, itemId) => {
  const { jobId, pdf } = delivery;
  const id = deriveReceiptId(delivery, piece.itemId);
  await amendTrashedRecord(ctx, id, pdf);
  const row = await loadWritableRow(ctx, "documents", id, itemId);
  if (row) insert(ctx, "documents", { ...row, ...pdf, jobId, type: "receipt" });
  return id;
};

const writeWarranties = async (ctx, delivery, piece, itemId) => {
  const { jobId, sheet, placements } = delivery;
  const ids = [];
  for (const values of listJobWarranties(sheet, piece)) {
    const segments = [jobId, piece.itemId, placements[piece.itemId], values.coversWork];
    const id = deriveFiledId(delivery, piece.itemId, "deliveredJobWarranty", ...segments);
    ids.push(id);
    await amendTrashedRecord(ctx, id, values);
    const row = await loadWritableRow(ctx, "warranties", id, itemId);
    if (row) await writeJobWarranty(ctx, { ...row, jobId }, values);
  }
  return ids;
};

/** Writes the rows of each placed piece over those of an earlier edition, and returns their ids. */
export const writeFiledRows = async (ctx, delivery) => {
  const { sheet, placements } = delivery;
  const ids = [];
  for (const piece of sheet.equipment.filter(({ itemId }) => placements?.[itemId])) {
    const visit = await findVisit(ctx, delivery, piece.itemId);
    const itemId = visit?.itemId ?? placements[piece.itemId];
    ids.push(...(await writeServiceRecords(ctx, delivery, piece, itemId)));
    ids.push(await writeReceipt(ctx, delivery, piece, itemId));
    ids.push(...(await writeWarranties(ctx, delivery, piece, itemId)));
  }
  return ids;
};

/** Removes what earlier editions filed, in `home` or wherever it was moved, but for `currentIds`. */
export const removeOutdatedRows = async (ctx, delivery, home, currentIds) => {
  const visits = await findEditableVisits(ctx, delivery);
  const scopes = unique([home, ...visits].map(({ scope }) => scope));
  const isOutdated = ({ id }) => !currentIds.includes(id);
  const findOutdated = async (table) =>
    (await ctx.db.find(table, { jobId: delivery.jobId, scope: scopes })).filter(isOutdated);
  const trashedRecords = await ctx.db.find("trashedRecords", { scope: scopes });
  const isOfJob = ({ values }) => values.jobId === delivery.jobId;
  await purge(ctx, "trashedRecords", trashedRecords.filter(isOfJob).filter(isOutdated));
  await purge(ctx, "documents", await findOutdated("documents"));
  await removeJobWarranties(ctx, await findOutdated("warranties"));
  for (const { id, taskId } of await findOutdated("serviceRecords")) {
    ctx.db.remove("serviceRecords", id);
    await refreshSchedule(ctx, taskId);
  }
};

export const clearFiledCosts = async (ctx, delivery) => {
  for (const visit of await findEditableVisits(ctx, delivery)) {
    ctx.db.put("serviceRecords", { ...visit, ...NO_COST });
  }
  for (const pieceId in delivery.placements) {
    await amendTrashedRecord(ctx, deriveRecordId(delivery, pieceId, 0), NO_COST);
  }
};
