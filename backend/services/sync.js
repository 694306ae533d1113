import { loadViewer } from "@tendbook/domain/access/audiences.js";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { id } from "@tendbook/domain/records/fields.js";
import { groupBy, unique } from "@tendbook/domain/rules/lists.js";
import { TABLES } from "@tendbook/domain/tables/index.js";
import { RESET_REPLY, serializeReply } from "../views/syncReply.js";
import { knowsCursors, readFeeds } from "./feedReader.js";
import { writeRecords } from "./ledger.js";
import { applyOperation } from "./operations.js";
import { getReceiptId } from "./receipts.js";

/** PostgreSQL stores one group of operations while this process runs the next. */
export const OPERATIONS_PER_FLUSH = 200;

/**
 * Returns a function from a reading of the device's clock to the server's time. Only the interval
 * between two readings is trusted, never the clock itself.
 */
const createTimeConverter = ({ sentAt, now, user }) => {
  const latestTime = Date.parse(now);
  const earliestTime = Date.parse(user.createdAt);
  return (deviceTime) => {
    const age = Math.max(0, sentAt - deviceTime);
    return new Date(Math.max(latestTime - age, earliestTime)).toISOString();
  };
};

const listIds = (operations, field) =>
  unique(operations.map(({ input }) => input[field])).map((value) => id.safeParse(value).data);

/** Loads the rows that a batch names in a few queries, where running it would take one each. */
export const prefetchNamedRows = async (prefetch, operations) => {
  const known = operations.filter(({ name }) => COMMANDS.has(name));
  const queries = [];
  for (const [table, group] of groupBy(known, ({ name }) => COMMANDS.get(name).table)) {
    const ids = listIds(group, "id");
    queries.push(prefetch(table, ids), prefetch("tombstones", ids));
    const { parents, links } = TABLES[table];
    for (const [field, other] of Object.entries({ ...parents, ...links })) {
      queries.push(prefetch(other, listIds(group, field)));
    }
  }
  await Promise.all(queries);
};

/** Applies `operation` unless it already has a receipt. Returns the receipt. */
const applyOnce = async (ledger, operation, batch) => {
  const key = getReceiptId(batch.user, operation);
  const existingReceipt = await ledger.db.get("receipts", key);
  if (existingReceipt) return existingReceipt;
  const madeAt = batch.toServerTime(operation.editedAt);
  const { command, row } = await applyOperation(ledger, batch.user, operation, madeAt);
  const replayInput = await command.getReplayInput?.(ledger.db, row);
  return ledger.db.put("receipts", { id: key, replayInput });
};

/** Returns the entry for `operation` in the response's `results`. */
const processOperation = async (ledger, operation, batch) => {
  try {
    const { replayInput } = await applyOnce(ledger, operation, batch);
    return { id: operation.id, status: 200, ...(replayInput && { replayInput }) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id: operation.id, status: error.status, ...error.toJSON(), reason: error.reason };
  }
};

const processOperations = async (ledger, user, { operations, sentAt }) => {
  const batch = { user, toServerTime: createTimeConverter({ sentAt, now: ledger.now, user }) };
  const results = [];
  for (const operation of operations) {
    results.push(await processOperation(ledger, operation, batch));
    // The device will upload the file again, and what follows must keep its place behind it.
    if (results.at(-1).code === "media_missing") break;
    if (results.length % OPERATIONS_PER_FLUSH === 0) await ledger.flush();
  }
  return results;
};

/** Loads all that a typical push reads in one round trip. */
const prefetchForPush = ({ db, prefetch }, { user, audiences }, operations) =>
  Promise.all([
    loadViewer(db, user),
    db.find("feedHeads", { id: audiences }),
    prefetch("users", [user.id]),
    prefetch(
      "receipts",
      operations.map((operation) => getReceiptId(user, operation)),
    ),
    prefetchNamedRows(prefetch, operations),
  ]);

const pull = async (db, user, cursors, results = []) => {
  const viewer = await loadViewer(db, user);
  if (!(await knowsCursors(db, viewer, cursors))) return RESET_REPLY;
  return serializeReply({ results, ...(await readFeeds(db, viewer, cursors)) });
};

/** Applies a device's operations in order, then returns a page of what is new to it. */
export const synchronize = (parts, viewer, request) => {
  const { operations, cursors } = request;
  if (!operations.length) return parts.store.read((tx) => pull(tx, viewer.user, cursors));
  return writeRecords(parts, viewer.audiences, async (ledger) => {
    const [hasKnownCursors] = await Promise.all([
      knowsCursors(ledger.db, viewer, cursors),
      prefetchForPush(ledger, viewer, operations),
    ]);
    // After a restore, new work must wait until the device has replayed what it builds on.
    if (!hasKnownCursors) return RESET_REPLY;
    const results = await processOperations(ledger, viewer.user, request);
    await ledger.save();
    return pull({ find: ledger.findSaved }, viewer.user, cursors, results);
  });
};
