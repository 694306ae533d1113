import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { mapInSlices, yieldIfDue } from "../../../utils/timeSlices.js";
import { locateRow } from "./deletedSince.js";
import { findStoredFiles } from "./files.js";
import { createIdMap, createIdMaps } from "./idMap.js";
import { findMissingPapers } from "./papers.js";
import { RESTORED_TABLES } from "./rows.js";
import { derivePlainId, deriveRowId, locateWorkspace } from "./workspaces.js";

/** Stands for null in an id map. */
const NO_ID = "00000000-0000-0000-0000-000000000000";

/** Maps exported ids to ids in the account. Only those that `derivePlainId` gets wrong are stored. */
const createIdMapper = (workspaceIds) => {
  const exceptions = createIdMaps(RESTORED_TABLES);
  const isExcluded = (table, id) => exceptions[table].get(id) === NO_ID;
  return {
    isExcluded,
    setId: (workspace, table, id, targetId) => {
      if (targetId === derivePlainId(workspace, table, id)) return;
      exceptions[table].set(id, targetId ?? NO_ID);
    },
    /** Returns null for a row that is not in `workspace`, or that nothing may refer to. */
    mapId: (workspace, table, id) => {
      if (workspaceIds[table]?.get(id) !== workspace.id || isExcluded(table, id)) return null;
      return exceptions[table].get(id) ?? derivePlainId(workspace, table, id);
    },
  };
};

/** A row stays behind if its entity's policy says so, if its parent does, or if it was trashed already. */
const isRestorable = (plan, table, { workspace, row, isTrashed }) => {
  const { parents, policies } = ENTITIES[table];
  const isExcluded = ([field, parent]) => plan.isExcluded(parent, row[field]);
  if (workspace.isHeld && isTrashed) return false;
  return policies.restore.filter(row) && !Object.entries(parents).some(isExcluded);
};

/** Sets the id of each of `entries` in `plan`, and notes those that a held workspace lacks. */
const planEntries = async ({ db, prefetch }, plan, table, entries) => {
  const originalIds = await mapInSlices(entries, (entry) =>
    isRestorable(plan, table, entry) ? deriveRowId(entry.workspace, table, entry.row) : null,
  );
  await prefetch(
    table,
    originalIds.filter((id, index) => entries[index].workspace.isHeld),
  );
  for (const [index, { workspace, row }] of entries.entries()) {
    const originalId = originalIds[index];
    const mapId = (name, id) => plan.mapId(workspace, name, id);
    const search = { db, scope: workspace.scope, returnedIds: plan.returnedIds, mapId };
    const { id, isDeleted } =
      originalId && workspace.isHeld
        ? await locateRow(search, table, row, originalId)
        : { id: originalId };
    plan.setId(workspace, table, row.id, id);
    if (isDeleted) plan.returnedIds[table].set(row.id);
    await yieldIfDue();
  }
};

const noteUnstoredFiles = async (ctx, plan, table, rows) => {
  const keys = rows.flatMap((row) => listFiles(table, row));
  const storedFiles = await findStoredFiles(ctx, keys);
  for (const key of keys.filter((one) => !storedFiles.has(one))) {
    plan.unstoredKeys.set(key);
    plan.hasUnstoredFiles = true;
  }
};

/** Yields a table's entries in batches, each with its located `workspace`, if the viewer may write it. */
export async function* readEntries({ read, workspaces }, table) {
  for await (const entries of read(table)) {
    yield entries
      .map(({ workspaceId, row, isTrashed }) => ({
        workspace: workspaces.get(workspaceId),
        row,
        isTrashed,
      }))
      .filter(({ workspace }) => workspace.isWritable);
  }
}

export const isInserted = (plan, table, { workspace, row }) =>
  workspace.isHeld ? plan.returnedIds[table].has(row.id) : !plan.isExcluded(table, row.id);

/**
 * Compares an export's `contents` with the viewer's account, and writes nothing. Returns them with
 * the `workspaces` located, `mapId(workspace, table, exportedId)`, the `returnedIds[table]` that a
 * held workspace has deleted since, and the `unstoredKeys` of the files that the new rows need.
 * `runBatch(edit)` calls `edit` with a command's context, on a draft of its own.
 */
export const planRestore = async (runBatch, contents) => {
  const plan = {
    ...contents,
    ...createIdMapper(contents.workspaceIds),
    workspaces: new Map(),
    returnedIds: createIdMaps(RESTORED_TABLES),
    unstoredKeys: createIdMap(),
    hasUnstoredFiles: false,
  };
  await runBatch(async (ctx) => {
    for (const [id, exported] of contents.workspaces) {
      const workspace = await locateWorkspace(ctx, exported);
      const isWritable = !workspace.isHeld || isPermitted(ctx.viewer, "administer", workspace);
      plan.workspaces.set(id, { ...workspace, isWritable });
    }
  });
  for await (const papers of plan.read("papers")) {
    await runBatch(async (ctx) =>
      noteUnstoredFiles(ctx, plan, "papers", await findMissingPapers(ctx.db, papers)),
    );
  }
  for (const table of RESTORED_TABLES) {
    for await (const entries of readEntries(plan, table)) {
      await runBatch(async (ctx) => {
        await planEntries(ctx, plan, table, entries);
        const rows = entries
          .filter((entry) => isInserted(plan, table, entry))
          .map(({ row }) => row);
        await noteUnstoredFiles(ctx, plan, table, rows);
      });
    }
  }
  return plan;
};
