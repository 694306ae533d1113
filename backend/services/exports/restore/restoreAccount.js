import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { listFiles, listPictureFiles } from "@tendbook/domain/schema/files.js";
import pLimit from "p-limit";
import { writeRecords } from "../../../sync/unitOfWork.js";
import { storeFile } from "../../media/files.js";
import { readAs } from "../../records/lists.js";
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

/** Checks and keeps each file as if it were uploaded, and returns their rows by key. */
const storeFiles = async (dependencies, user, files, fileUses) => {
  const storedFiles = new Map();
  const limit = pLimit(FILES_AT_ONCE);
  const store = async (id) => {
    const { name, stream } = files.get(id);
    storedFiles.set(id, await storeFile(dependencies, user, { id, name, bytes: stream() }));
  };
  const keys = new Set(fileUses.map(({ key }) => key));
  await Promise.all([...keys].map((key) => limit(store, key))).finally(limit.clearQueue);

  const isMisplaced = ({ key, table, row }) =>
    storedFiles.get(key).mime === PDF && listPictureFiles(table, row).includes(key);
  if (fileUses.some(isMisplaced)) throw damaged();
  return storedFiles;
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

/** Adds to an account what it lacks from the export at `path`: all of it, or nothing. */
export const restoreAccount = (dependencies, { user, audiences }, path) =>
  withExport(path, async (zip) => {
    const contents = await readContents(zip, user, await dependencies.store.read(loadSealer));
    const { files, trashedIds, exportedAt } = contents;
    const draftPlan = await readAs(dependencies, user, (ctx) =>
      planRestore({ ...ctx, prefetch: ctx.db.prefetch }, contents),
    );
    const storedFiles = await storeFiles(dependencies, user, files, listFileUses(draftPlan));

    return writeRecords(dependencies, audiences, async (unitOfWork) => {
      const { journal } = dependencies.media;
      const ctx = { ...unitOfWork, journal, viewer: await loadViewer(unitOfWork.db, user) };
      // Planned again under the locks: records may have come or gone while the files were stored.
      const plan = await planRestore(ctx, contents);
      if (!listFileUses(plan).every(({ key }) => storedFiles.has(key)))
        throw new Refusal(503, "busy");
      return applyPlan(ctx, plan, { storedFiles, trashedIds, exportedAt });
    });
  });
