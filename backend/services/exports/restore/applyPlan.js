import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { trashRecord } from "@tendbook/domain/features/trash/commands/trashRecord.js";
import { buildCopy, insertCopies } from "@tendbook/domain/schema/copyRecords.js";
import { listFiles, listPictureFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { entryOf, splitIntoBatches, unique } from "@tendbook/domain/utils/lists.js";
import { yieldIfDue } from "../../../utils/timeSlices.js";
import { OFFERED_TABLES } from "./deletedSince.js";
import { findStoredFiles, toOwnId } from "./files.js";
import { findMissingPapers, restorePapers } from "./papers.js";
import { isInserted, readEntries } from "./plan.js";
import { RESTORED_TABLES } from "./rows.js";
import { addMissingTenancies } from "./tenancies.js";
import { findRootValues, finishWorkspace } from "./workspaces.js";
import { damaged } from "./zipReader.js";

const CHANGES_PER_BATCH = 50;

/** Returns the stored files of `rows` by key, and refuses a PDF where only a picture belongs. */
const loadFiles = async (ctx, table, rows) => {
  const keys = rows.flatMap((row) => listFiles(table, row));
  const storedFiles = await findStoredFiles(ctx, keys);
  const isPdf = (key) => storedFiles.get(key).mime === PDF;
  if (rows.some((row) => listPictureFiles(table, row).some(isPdf))) throw damaged();
  return storedFiles;
};

/** Builds the copy of an entry's row under the `restore` policies. */
const buildRestoredRow = (
  { viewer: { user }, now },
  plan,
  table,
  { workspace, row },
  storedFiles,
) => {
  const mapId = (name, id) => plan.mapId(workspace, name, id);
  const copy = buildCopy(table, row, mapId, {
    recipient: "restore",
    scope: workspace.scope,
    isSold: Boolean(workspace.soldAt),
    isItemRetired: plan.retiredItemIds.has,
    exportedAt: plan.exportedAt,
    storedFiles,
    now,
    user,
  });
  const mapExternalId = (id) => {
    if (plan.workspaceIds.jobs.get(id) === workspace.id) return mapId("jobs", id);
    return id === user.id ? id : toOwnId(user, id);
  };
  for (const [name, { isExternalId }] of Object.entries(ENTITIES[table].fields)) {
    if (isExternalId) copy[name] &&= mapExternalId(copy[name]);
  }
  return copy;
};

/** Adjusts the `copy` of a row that a held workspace has deleted, and adds it to `outcome`. */
const returnDeleted = (ctx, { plan, outcome }, table, row, copy) => {
  if (!OFFERED_TABLES.includes(table)) return outcome.reinstatedIds.push(copy.id);
  if (table === "items") copy.deletedAt = ctx.now;
  // Its job would remove an entry whose id it did not derive.
  copy.jobId &&= toOwnId(ctx.viewer.user, copy.jobId);
  // An item in the trash takes its records along.
  if (plan.returnedIds.items.has(row.itemId)) return;
  outcome.offeredIds.push(copy.id);
  outcome.addToTrash(table, copy.id);
};

const insertEntries = async (ctx, { plan, outcome }, table, entries) => {
  const rows = entries.map(({ row }) => row);
  const storedFiles = await loadFiles(ctx, table, rows);
  const copies = [];
  for (const entry of entries) {
    const { workspace, isTrashed } = entry;
    const copy = buildRestoredRow(ctx, plan, table, entry, storedFiles);
    if (workspace.isHeld) returnDeleted(ctx, { plan, outcome }, table, entry.row, copy);
    else if (isTrashed) outcome.addToTrash(table, copy.id);
    const isRoot = table === workspace.table && copy.id === workspace.targetId;
    if (isRoot) Object.assign(copy, await findRootValues(ctx, workspace));
    const lacksTenancy = table === "inspections" && copy.unitId && !copy.tenancyId;
    if (lacksTenancy) outcome.unitIdsWithoutTenancy.add(copy.unitId);
    copies.push({ table, row: copy });
    await yieldIfDue();
  }
  await insertCopies(ctx, copies);
  // Who sees a row depends on its item or its job, which an earlier batch has saved.
  for (const [field, parent] of Object.entries(ENTITIES[table].parents)) {
    if (!["items", "jobs"].includes(parent)) continue;
    await ctx.prefetch(parent, unique(copies.map(({ row }) => row[field])));
  }
};

const trashRecords = async (ctx, table, ids) => {
  await ctx.prefetch(table, ids);
  for (const id of ids) {
    await trashRecord({ ...ctx, receivedAt: ctx.now }, table, await ctx.db.get(table, id));
  }
};

const insertRows = async (runBatch, plan, outcome) => {
  for await (const batch of plan.read("papers")) {
    await runBatch(async (ctx) => {
      const papers = await findMissingPapers(ctx.db, batch);
      await restorePapers(ctx, papers, await loadFiles(ctx, "papers", papers));
    });
  }
  for (const table of RESTORED_TABLES) {
    for await (const batch of readEntries(plan, table)) {
      const entries = batch.filter((entry) => isInserted(plan, table, entry));
      await runBatch((ctx) => insertEntries(ctx, { plan, outcome }, table, entries));
    }
  }
};

const createOutcome = () => {
  const trashedIds = new Map();
  return {
    offeredIds: [],
    reinstatedIds: [],
    unitIdsWithoutTenancy: new Set(),
    trashedIds,
    /** An item is trashed by its `deletedAt` alone. */
    addToTrash: (table, id) =>
      RECORD_TABLES.includes(table) && entryOf(trashedIds, table, () => []).push(id),
  };
};

/**
 * Writes what `planRestore` found, a batch at a time. Returns the ids of the new workspaces, the
 * `offeredIds` that the trash now lists, and the `reinstatedIds` of the rows that have no trash.
 */
export const applyPlan = async (runBatch, plan) => {
  const outcome = createOutcome();
  await insertRows(runBatch, plan, outcome);
  for (const unitId of outcome.unitIdsWithoutTenancy) {
    await runBatch((ctx) => addMissingTenancies(ctx, unitId));
  }
  // Only now, since a trashed record lists the rows that link to it.
  for (const [table, ids] of outcome.trashedIds) {
    for (const batch of splitIntoBatches(ids, CHANGES_PER_BATCH)) {
      await runBatch((ctx) => trashRecords(ctx, table, batch));
    }
  }
  const added = [...plan.workspaces.values()].filter(({ isHeld }) => !isHeld);
  for (const batch of splitIntoBatches(added, CHANGES_PER_BATCH)) {
    await runBatch(async (ctx) => {
      for (const workspace of batch) await finishWorkspace(ctx, workspace);
    });
  }
  const listAddedIds = (table) =>
    added.filter((workspace) => workspace.table === table).map(({ targetId }) => targetId);
  return {
    propertyIds: listAddedIds("properties"),
    businessIds: listAddedIds("businesses"),
    alreadyHere: plan.workspaces.size - added.length,
    offeredIds: outcome.offeredIds,
    reinstatedIds: outcome.reinstatedIds,
  };
};
