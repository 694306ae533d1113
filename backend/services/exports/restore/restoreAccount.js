import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { listFiles, listPictureFiles } from "@tendbook/domain/schema/files.js";
import pLimit from "p-limit";
import { writeRecords } from "../../../sync/unitOfWork.js";
import { storeFile } from "../../media/files.js";
import { loadSealer } from "../seals.js";
import { readContents } from "./contents.js";
import { findDeletedSince } from "./deletedSince.js";
import { findMissingPapers, restorePapers } from "./papers.js";
import { returnDeleted } from "./returnDeleted.js";
import { locateWorkspace, restoreWorkspace } from "./workspaces.js";
import { damaged, withExport } from "./zipReader.js";

const FILES_AT_ONCE = 3;

/** Sorts an export's workspaces into those that the viewer lacks and those that they hold. */
const planRestore = async (ctx, { workspaces, papers, trashedIds }) => {
  const plan = { added: [], held: [], papers: await findMissingPapers(ctx.db, papers) };
  for (const exported of workspaces) {
    const workspace = await locateWorkspace(ctx, exported);
    if (!workspace.isHeld) plan.added.push(workspace);
    else plan.held.push({ ...workspace, ...(await findDeletedSince(ctx, workspace, trashedIds)) });
  }
  return plan;
};

/** Returns each use of a file by the rows that `plan` inserts, as `{ key, table, row }`. */
const listFileUses = ({ added, held, papers }) =>
  [
    ...added.map(({ records }) => records),
    ...held.map(({ deletedRecords }) => deletedRecords),
    { papers },
  ]
    .flatMap(Object.entries)
    .flatMap(([table, rows]) =>
      rows.flatMap((row) => listFiles(table, row).map((key) => ({ key, table, row }))),
    );

/** Checks and keeps each of `files`, by key, as if it were uploaded. Adds its row to `storedFiles`. */
const storeFiles = (dependencies, user, files, storedFiles) => {
  const limit = pLimit(FILES_AT_ONCE);
  const store = async ([id, { name, stream }]) => {
    storedFiles.set(id, await storeFile(dependencies, user, { id, name, bytes: stream() }));
  };
  return Promise.all([...files].map((entry) => limit(store, entry))).finally(limit.clearQueue);
};

const applyPlan = async (ctx, { added, held, papers }, options) => {
  await restorePapers(ctx, papers, options);
  for (const workspace of added) await restoreWorkspace(ctx, workspace, options);
  const returned = [];
  for (const workspace of held) returned.push(await returnDeleted(ctx, workspace, options));
  const listAddedIds = (table) =>
    added.filter((workspace) => workspace.table === table).map(({ targetId }) => targetId);
  return {
    propertyIds: listAddedIds("properties"),
    businessIds: listAddedIds("businesses"),
    alreadyHere: held.length,
    offeredIds: returned.flatMap(({ offeredIds }) => offeredIds),
    reinstatedIds: returned.flatMap(({ reinstatedIds }) => reinstatedIds),
  };
};

/** Resolves to the restore's `summary`, or writes nothing and resolves to its `unstoredFiles`. */
const restoreRecords = async (dependencies, { user, audiences }, zip, storedFiles) => {
  const contents = await readContents(zip, user, await dependencies.store.read(loadSealer));
  const { files, trashedIds, exportedAt } = contents;
  const isMisplaced = ({ key, table, row }) =>
    storedFiles.get(key).mime === PDF && listPictureFiles(table, row).includes(key);

  return writeRecords(dependencies, audiences, async (unitOfWork) => {
    const { journal } = dependencies.media;
    const ctx = { ...unitOfWork, journal, viewer: await loadViewer(unitOfWork.db, user) };
    const plan = await planRestore(ctx, contents);
    const fileUses = listFileUses(plan);
    const unstoredKeys = fileUses.map(({ key }) => key).filter((key) => !storedFiles.has(key));
    if (unstoredKeys.length) {
      return { unstoredFiles: new Map(unstoredKeys.map((key) => [key, files.get(key)])) };
    }
    if (fileUses.some(isMisplaced)) throw damaged();
    return { summary: await applyPlan(ctx, plan, { storedFiles, trashedIds, exportedAt }) };
  });
};

/**
 * Adds to an account what it lacks from the export at `path`: all of it, or nothing. The records
 * are in memory only during a turn of the worker process. Storing files takes long, and turns of
 * its own, so the records are read again after it.
 */
export const restoreAccount = (dependencies, viewer, path) =>
  withExport(path, async (zip) => {
    const storedFiles = new Map();
    for (;;) {
      const { summary, unstoredFiles } = await dependencies.workerProcess.takeTurn(
        () => restoreRecords(dependencies, viewer, zip, storedFiles),
        { accountId: dependencies.accountId },
      );
      if (summary) return summary;
      await storeFiles(dependencies, viewer.user, unstoredFiles, storedFiles);
    }
  });
