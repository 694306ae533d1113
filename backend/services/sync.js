import { loadViewer } from "@tendbook/domain/access/audiences.js";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { id } from "@tendbook/domain/records/fields.js";
import { groupBy } from "@tendbook/domain/rules/lists.js";
import { TABLES } from "@tendbook/domain/tables/index.js";
import { knowsCursors, readFeeds } from "./feedReader.js";
import { writeRecords } from "./ledger.js";
import { applyOperation } from "./operations.js";

const receiptId = (user, operation) => `${user.id}/${operation.id}`;

/** Only the time between two readings of a device's clock is trusted, never the clock itself. */
const whenMade = ({ editedAt }, { sentAt, now, user }) => {
  const made = Date.parse(now) - Math.max(0, sentAt - editedAt);
  return new Date(Math.max(made, Date.parse(user.createdAt))).toISOString();
};

/** Loads the rows that a batch names in a few queries, where running it would take one each. */
export const prefetchNamedRows = async (prefetch, operations) => {
  const known = operations.filter(({ name }) => COMMANDS.has(name));
  for (const [table, group] of groupBy(known, ({ name }) => COMMANDS.get(name).table)) {
    const named = (field) =>
      group.map(({ input }) => input[field] && id.safeParse(input[field]).data);
    const ids = named("id");
    await prefetch(table, ids);
    await prefetch("tombstones", ids);
    const { parents, links } = TABLES[table];
    for (const [field, other] of Object.entries({ ...parents, ...links })) {
      await prefetch(other, named(field));
    }
  }
};

/** Applies `operation` unless it already has a receipt. Returns the receipt. */
const applyOnce = async (ledger, operation, batch) => {
  const key = receiptId(batch.user, operation);
  const existingReceipt = await ledger.db.get("receipts", key);
  if (existingReceipt) return existingReceipt;
  const madeAt = whenMade(operation, batch);
  const { command, row } = await applyOperation(ledger, batch.user, operation, madeAt);
  const replayInput = await command.getReplayInput?.(ledger.db, row);
  return ledger.db.put("receipts", { id: key, userId: batch.user.id, replayInput });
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

const push = (parts, { user, audiences }, { operations, sentAt }) =>
  writeRecords(parts, audiences, async (ledger) => {
    await ledger.prefetch(
      "receipts",
      operations.map((operation) => receiptId(user, operation)),
    );
    await prefetchNamedRows(ledger.prefetch, operations);
    const results = [];
    for (const operation of operations) {
      results.push(await processOperation(ledger, operation, { user, sentAt, now: ledger.now }));
      // The device will upload the file again, and what follows must keep its place behind it.
      if (results.at(-1).code === "media_missing") break;
    }
    return results;
  });

/** Applies a device's operations in order, then returns a page of what is new to it. */
export const synchronize = async (parts, viewer, request) => {
  const { operations, cursors } = request;
  // After a restore, new work must wait until the device has replayed what it builds on.
  const mayPush =
    operations.length > 0 && (await parts.store.read((tx) => knowsCursors(tx, viewer, cursors)));
  const results = mayPush ? await push(parts, viewer, request) : [];
  return parts.store.read(async (tx) => {
    const current = await loadViewer(tx, viewer.user);
    if (!(await knowsCursors(tx, current, cursors))) return { reset: true };
    return { results, ...(await readFeeds(tx, current, cursors)) };
  });
};
