import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { cleanInput, runCommand } from "@tendbook/domain/commands/run.js";
import { invalid, refused } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import {
  holdsFiles,
  isSignatureFile,
  listAddedFiles,
  listFiles,
  listPictureFiles,
} from "@tendbook/domain/schema/files.js";
import { mayAttach } from "../services/media/fileLinks.js";
import { writeRecords } from "./unitOfWork.js";

const checkPictures = async (db, { table, before, after }) => {
  const previousKeys = listPictureFiles(table, before);
  for (const key of listPictureFiles(table, after)) {
    if (previousKeys.includes(key)) continue;
    if ((await db.get("media", key)).mime === PDF) throw invalid("photo_needed");
  }
};

const checkFiles = async (db, user, draft) => {
  const changes = await draft.changes(holdsFiles);
  for (const change of changes.filter(({ table, after }) => listFiles(table, after).length)) {
    for (const key of listAddedFiles(change)) {
      if (!(await mayAttach(db, await loadViewer(db, user), key))) throw refused("media_missing");
      const { isBlank } = await db.get("media", key);
      if (isBlank && isSignatureFile(change.table, change.after, key)) {
        throw invalid("signature_blank");
      }
    }
    await checkPictures(db, change);
    await db.yieldIfDue();
  }
};

/**
 * Runs one command with authority, inside `writeRecords`. `madeAt` is when the user made it.
 * A command marked `copiesFiles` takes its media keys from rows that it has checked, never from
 * its input, and so may pass on files that the user could not read before.
 */
export const applyOperation = async (
  { db, emit, now, accountId },
  user,
  operation,
  { madeAt = now, viewer } = {},
) => {
  await db.yieldIfDue();
  const outcome = await runCommand(db, operation, {
    user,
    viewer,
    now: madeAt,
    receivedAt: now,
    onServer: true,
    accountId,
  });
  if (!outcome.command.copiesFiles) await checkFiles(db, user, outcome.draft);
  await db.adoptInSlices(outcome.draft);
  for (const { event, payload } of outcome.events) emit(event, payload);
  return outcome;
};

/** Runs and commits one command. Returns its row as the user now sees it, or null. */
export const perform = async (dependencies, { user, audiences }, name, input) => {
  // Cleaned out here, so that a new row keeps its id if the write has to run again.
  const operation = { name, input: { ...cleanInput(name, input), ...input } };
  return writeRecords(dependencies, audiences, async (unitOfWork) => {
    const { command, row } = await applyOperation(unitOfWork, user, operation);
    return visibleTo(unitOfWork.db, await loadViewer(unitOfWork.db, user), command.table, row);
  });
};
