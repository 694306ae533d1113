import { loadViewer, reloadViewer } from "@tendbook/domain/access/viewer.js";
import { knowsCursors, readFeeds } from "./feedReader.js";
import { pushOperations } from "./push.js";
import { RESET_REPLY, serializeReply } from "./reply.js";
import { writeRecords } from "./unitOfWork.js";

const pull = async (db, user, cursors, results = []) => {
  const viewer = await loadViewer(db, user);
  if (!(await knowsCursors(db, viewer, cursors))) return RESET_REPLY;
  return serializeReply({ results, ...(await readFeeds(db, viewer, cursors)) });
};

const pushAndPull = async (ledger, { user, audiences }, request) => {
  const [viewer] = await Promise.all([
    // A membership may have ended while this request waited for its locks.
    reloadViewer(ledger.db, user),
    // Cached now, so that neither the push nor the pull waits for it behind the writes.
    ledger.db.find("feedHeads", { id: audiences }),
  ]);
  // After a restore, new work must wait until the device has replayed what it builds on.
  if (!(await knowsCursors(ledger.db, viewer, request.cursors))) return RESET_REPLY;
  const results = await pushOperations(ledger, viewer, request);
  await ledger.save();
  return pull({ find: ledger.findSaved }, user, request.cursors, results);
};

/** Applies a device's operations, and returns the body of the reply, with what is new to it. */
export const synchronize = (parts, viewer, request) =>
  request.operations.length > 0
    ? writeRecords(parts, viewer.audiences, (ledger) => pushAndPull(ledger, viewer, request))
    : parts.store.read((tx) => pull(tx, viewer.user, request.cursors));
