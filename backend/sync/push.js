import { reloadViewer, VIEWER_TABLES } from "@tendbook/domain/access/viewer.js";
import { Refusal, refused } from "@tendbook/domain/errors/refusal.js";
import { applyOperation } from "./operations.js";
import { prefetchNamedRows } from "./prefetch.js";
import { loadReceipts } from "./receipts.js";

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

/** A replay gives no consent, because another device may since have withdrawn it. */
const buildReplayInput = async (db, { command, row }, { disclosures }) => {
  const replayInput = await command.getReplayInput?.(db, row);
  if (!disclosures?.some(({ shown }) => shown)) return replayInput;
  return { ...replayInput, disclosures: disclosures.filter(({ shown }) => !shown) };
};

/** Applies `operation`, and returns its receipt. */
const applyNewOperation = async (unitOfWork, operation, batch) => {
  const { viewer, receipts } = batch;
  const { user } = viewer;
  if (receipts.isEpochSwept) throw refused("receipt_swept");
  const madeAt = batch.toServerTime(operation.editedAt);
  const { command, row, draft } = await applyOperation(unitOfWork, user, operation, {
    madeAt,
    viewer,
  });
  if (VIEWER_TABLES.some((table) => draft.edits.has(table))) {
    batch.viewer = await reloadViewer(unitOfWork.db, user);
  }
  const replayInput = await buildReplayInput(unitOfWork.db, { command, row }, operation.input);
  return receipts.add(operation, replayInput);
};

/** Returns the entry for `operation` in the response's `results`. */
const processOperation = async (unitOfWork, operation, batch) => {
  try {
    const { replayInput } =
      batch.receipts.get(operation) ?? (await applyNewOperation(unitOfWork, operation, batch));
    return { id: operation.id, status: 200, ...(replayInput && { replayInput }) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id: operation.id, status: error.status, ...error.toJSON(), reason: error.reason };
  }
};

/** Applies a device's `operations` in order, each at most once, and returns their results. */
export const pushOperations = async (unitOfWork, viewer, { operations, sentAt, epoch }) => {
  const { user } = viewer;
  const [receipts] = await Promise.all([
    loadReceipts(unitOfWork, user, { operations, epoch }),
    prefetchNamedRows(unitOfWork.prefetch, operations),
  ]);
  const toServerTime = createTimeConverter({ sentAt, now: unitOfWork.now, user });
  const batch = { viewer, receipts, toServerTime };
  const results = [];
  for (const operation of operations) {
    results.push(await processOperation(unitOfWork, operation, batch));
    // The device will upload the file again, and what follows must keep its place behind it.
    if (results.at(-1).code === "media_missing") break;
  }
  await receipts.save();
  return results;
};
