import { join } from "node:path";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { createFairQueue } from "../../../adapters/fairQueue.js";
import { writeRecords } from "../../../sync/unitOfWork.js";
import { appendBatch } from "../../../utils/batchFile.js";
import { withTemporaryFolder } from "../../../utils/temporaryFolder.js";
import { FILE_LIST } from "../layout.js";
import { loadSealer } from "../seals.js";
import { applyPlan } from "./applyPlan.js";
import { readContents } from "./contents.js";
import { storeFiles } from "./files.js";
import { planRestore } from "./plan.js";
import { indexExport } from "./zipReader.js";

/** A running restore holds a database connection and an index of its ids. No account takes both turns. */
export const createRestoreQueue = () => createFairQueue({ concurrency: 2, accountConcurrency: 1 });

/**
 * Resolves to the restore's summary. If its rows need files that are not stored yet, it writes no
 * row, lists those files in the batch file at `listPath`, and resolves to nothing.
 */
const restoreRecords = async (
  dependencies,
  { user, audiences },
  { exportPath, listPath, folder },
) => {
  const sealer = await dependencies.store.read(loadSealer);
  const contents = await readContents(await indexExport(exportPath), { user, sealer, folder });
  const { summary, unstoredKeys } = await writeRecords(
    dependencies,
    audiences,
    async (unitOfWork) => {
      const { journal } = dependencies.media;
      const viewer = await loadViewer(unitOfWork.db, user);
      const runBatch = (edit) =>
        unitOfWork.runBatch((batch) => edit({ ...unitOfWork, ...batch, journal, viewer }));
      const plan = await planRestore(runBatch, contents);
      if (plan.hasUnstoredFiles) return { unstoredKeys: plan.unstoredKeys };
      return { summary: await applyPlan(runBatch, plan) };
    },
  );
  if (summary) return summary;
  for await (const files of contents.read(FILE_LIST)) {
    const unstoredFiles = files.filter(({ key }) => unstoredKeys.has(key));
    await appendBatch(listPath, unstoredFiles);
  }
};

/**
 * Adds to an account what it lacks from the export at `exportPath`: all of it, or nothing. Storing
 * files takes long, so it holds neither a turn nor the records, which are read again after it.
 */
export const restoreAccount = async (dependencies, viewer, exportPath) => {
  const { enqueueRestore, accountId } = dependencies;
  const attemptRestore = async (folder) => {
    const paths = { exportPath, folder, listPath: join(folder, "unstored") };
    const summary = await enqueueRestore(() => restoreRecords(dependencies, viewer, paths), {
      accountId,
    });
    if (!summary) await storeFiles(dependencies, viewer.user, paths);
    return summary;
  };
  return (
    (await withTemporaryFolder(attemptRestore)) ?? restoreAccount(dependencies, viewer, exportPath)
  );
};
