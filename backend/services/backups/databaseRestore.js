import { overwrite } from "@tendbook/domain/commands/rows.js";
import { getInvoiceCounter } from "@tendbook/domain/features/business/invoice.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { removeWhere } from "../../sync/endedFeeds.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { endSessions } from "../accounts/sessions.js";
import { replayAccessChanges } from "./replay.js";

/** The backup lacks the invoices and quotes issued after it, whose numbers must not be used again. */
const skipDocumentNumbers = async (tx, skipCount) => {
  const businesses = await tx.find("businesses", {});
  await tx.put(
    "businesses",
    businesses.map((business) => ({
      ...business,
      lastInvoice: getInvoiceCounter(business) + skipCount,
      lastQuote: (business.lastQuote ?? 0) + skipCount,
    })),
  );
};

/**
 * Starts a restore, or resumes one that was interrupted, and returns its row. `backupAt` is the
 * time of the last change that the backup holds, so it is read before anything is written.
 */
const startRestore = ({ store, clock }, skipCount) =>
  store.write([], async (tx) => {
    const [unfinishedRestore] = await tx.find("databaseRestores", { isFinished: false });
    if (unfinishedRestore) return unfinishedRestore;

    const [lastChange] = await tx.find("feedHeads", {}, { order: "-changedAt", limit: 1 });
    const restore = {
      id: newId(),
      restoredAt: clock.now(),
      backupAt: lastChange?.changedAt ?? null,
      skipCount,
      isFinished: false,
    };
    await tx.insert("databaseRestores", [restore]);
    await skipDocumentNumbers(tx, skipCount);
    await endSessions(tx, {});
    await removeWhere(tx, "signInCodes", {});
    return restore;
  });

const notifyUsers = async (dependencies, restoredBackupAt) => {
  const users = await dependencies.store.read((tx) => tx.find("users", {}));
  // One transaction for each, because PostgreSQL limits the locks that a transaction holds.
  for (const user of users) {
    await writeRecords(dependencies, [user.scope], (unitOfWork) =>
      unitOfWork.db.put("users", overwrite(unitOfWork, user, { restoredBackupAt })),
    );
  }
};

/**
 * Makes a database that was restored from a backup safe to serve. No server may be running.
 * Returns the restore's `backupAt` and `skipCount`, and the `entryCount` of the journal.
 */
export const finishDatabaseRestore = async (dependencies, { skipCount }) => {
  const restore = await startRestore(dependencies, skipCount);
  const entryCount = await replayAccessChanges(dependencies);
  await notifyUsers(dependencies, restore.backupAt);
  await dependencies.store.write([], (tx) =>
    tx.put("databaseRestores", [{ ...restore, isFinished: true }]),
  );
  return { ...restore, entryCount };
};
