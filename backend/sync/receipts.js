// Receipts record which of a user's operations were applied. A device that lost a reply can send its
// operation again years later, so a receipt is swept only once its device has reported that it holds
// nothing from that epoch. The receipts of a push with no epoch are never swept.
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { derivedId, newId } from "@tendbook/domain/utils/ids.js";
import { listSortedIds, packReceipt, unpackReceipt } from "./receiptFormat.js";

/** Small enough for PostgreSQL to keep an open receipt inline, since each push rewrites it. */
export const FULL_RECEIPT_SIZE = 80;

/** For this long, a copy of a device's storage still learns which of its operations were applied. */
export const RECEIPT_RETENTION_DAYS = 90;

/** Returns `{ id, userId, sweptEpoch }` for the outbox that `epoch` names. */
const loadOutbox = async (tx, user, epoch) => {
  if (!epoch) return { id: user.id, userId: user.id, sweptEpoch: 0 };
  // The device chose `epoch.outboxId`, so it must not name another user's row.
  const id = derivedId(user.id, epoch.outboxId);
  const [outbox] = await tx.find("outboxes", { id });
  return outbox ?? { id, userId: user.id, sweptEpoch: 0 };
};

/** Time-ordered ids keep new `operations` out of the range of nearly every receipt. */
const loadAppliedOperations = async (tx, user, operations) => {
  const ids = listSortedIds(operations);
  const where = { userId: user.id, maxId: { gte: ids[0] }, minId: { lte: ids.at(-1) } };
  return (await tx.find("receipts", where)).flatMap(unpackReceipt);
};

const sweepReceipts = async (tx, { outbox, epoch, now }) => {
  const where = {
    outboxId: outbox.id,
    maxEpoch: { lt: epoch.oldestNumber },
    savedAt: { lt: shiftInstant(now, -RECEIPT_RETENTION_DAYS * DAY) },
  };
  const receipts = await tx.find("receipts", where, { columns: ["id", "maxEpoch"] });
  if (!receipts.length) return;
  const ids = receipts.map(({ id }) => id);
  const sweptEpoch = Math.max(outbox.sweptEpoch, ...receipts.map(({ maxEpoch }) => maxEpoch));
  await tx.remove("receipts", ids);
  await tx.put("outboxes", [{ ...outbox, sweptEpoch }]);
};

/** New operations join the outbox's open receipt, which has the outbox's id, until it is full. */
const saveOperations = async (tx, { outbox, epoch, now }, newOperations) => {
  if (!newOperations.length) return;
  const [openReceipt] = await tx.find("receipts", { id: outbox.id });
  const operations = [...(openReceipt ? unpackReceipt(openReceipt) : []), ...newOperations];
  const receipt = {
    ...packReceipt(operations),
    userId: outbox.userId,
    outboxId: epoch ? outbox.id : null,
    maxEpoch: epoch ? Math.max(epoch.number, openReceipt?.maxEpoch ?? 0) : null,
    savedAt: now,
  };
  if (operations.length < FULL_RECEIPT_SIZE) {
    return tx.put("receipts", [{ ...receipt, id: outbox.id }]);
  }
  await tx.remove("receipts", [outbox.id]);
  await tx.insert("receipts", [{ ...receipt, id: newId() }]);
  if (epoch) await sweepReceipts(tx, { outbox, epoch, now });
};

/** Loads the receipts of a push. The caller holds the lock of `user`, and must `save` what it adds. */
export const loadReceipts = async ({ tx, now }, user, { operations, epoch }) => {
  const [outbox, storedOperations] = await Promise.all([
    loadOutbox(tx, user, epoch),
    loadAppliedOperations(tx, user, operations),
  ]);
  const appliedById = new Map(storedOperations.map((applied) => [applied.id, applied]));
  const newOperations = [];

  return {
    /** True if an operation of this push may have been applied although it has no receipt. */
    isEpochSwept: Boolean(epoch) && epoch.number <= outbox.sweptEpoch,
    /** Returns `{ id, replayInput }` if `operation` has been applied. */
    get: (operation) => appliedById.get(operation.id),
    add: ({ id }, replayInput) => {
      const applied = { id, replayInput };
      appliedById.set(id, applied);
      newOperations.push(applied);
      return applied;
    },
    save: () => saveOperations(tx, { outbox, epoch, now }, newOperations),
  };
};
