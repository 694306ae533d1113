import { loadViewer, reloadViewer } from "@tendbook/domain/access/viewer.js";
import { loadHeads } from "./cursors.js";
import { readFeeds } from "./feedReader.js";
import { pushOperations } from "./push.js";
import { RESET_REPLY, serializeReply } from "./reply.js";
import { writeRecords } from "./unitOfWork.js";

/** Returns the results of the request's operations, or null if its cursors are unknown. */
const push = (dependencies, { user, audiences }, request) =>
  writeRecords(dependencies, audiences, async (unitOfWork) => {
    // A membership may have ended while this request waited for its locks.
    const viewer = await reloadViewer(unitOfWork.db, user);
    // After a restore, new work must wait until the device has replayed what it builds on.
    if (!(await loadHeads(unitOfWork.tx, viewer, request.cursors))) return null;
    return pushOperations(unitOfWork, viewer, request);
  });

/** Returns the changes after `cursors`, or null if those are unknown. */
const pull = ({ store }, user, cursors) =>
  store.read(async (tx) => {
    const viewer = await loadViewer(tx, user);
    const heads = await loadHeads(tx, viewer, cursors);
    return heads && readFeeds(tx, viewer, { heads, cursors });
  });

/** Applies a device's operations, and returns the body of the reply, with what is new to it. */
export const synchronize = async (dependencies, viewer, request) => {
  const results = request.operations.length ? await push(dependencies, viewer, request) : [];
  const changes = results && (await pull(dependencies, viewer.user, request.cursors));
  return changes ? serializeReply({ results, ...changes }) : RESET_REPLY;
};
