// A receipt records which of a user's operations were applied. No id may ever be forgotten: a device
// that lost a reply can send its operation again years later. So the ids are packed, many to a row.
// New ones join the user's open receipt, whose id is the user's own, until it is full.
import { newId } from "@tendbook/domain/utils/ids.js";

/** Small enough for PostgreSQL to keep an open receipt inline, since each push rewrites it. */
export const FULL_RECEIPT_SIZE = 80;

const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;

const packIds = (ids) => Buffer.from(ids.join("").replaceAll("-", ""), "hex").toString("base64");

const unpackIds = (base64) => {
  const matches = Buffer.from(base64, "base64").toString("hex").matchAll(UUID_GROUPS);
  return Array.from(matches, (match) => match.slice(1).join("-"));
};

/** Returns the operations of `receipt`, as `{ id, replayInput }`. */
const unpackReceipt = ({ operationIds, replayInputs }) =>
  unpackIds(operationIds).map((id) => ({ id, replayInput: replayInputs[id] }));

const listSortedIds = (operations) => operations.map(({ id }) => id).sort();

const packReceipt = (operations) => {
  const ids = listSortedIds(operations);
  const withInput = operations.filter(({ replayInput }) => replayInput);
  return {
    minId: ids[0],
    maxId: ids.at(-1),
    operationIds: packIds(ids),
    replayInputs: Object.fromEntries(withInput.map(({ id, replayInput }) => [id, replayInput])),
  };
};

const saveOperations = async (tx, user, newOperations) => {
  if (!newOperations.length) return;
  const openReceipts = await tx.find("receipts", { id: user.id });
  const operations = [...openReceipts.flatMap(unpackReceipt), ...newOperations];
  const isFull = operations.length >= FULL_RECEIPT_SIZE;
  if (isFull) await tx.remove("receipts", [user.id]);
  const id = isFull ? newId() : user.id;
  await tx.put("receipts", [{ id, userId: user.id, ...packReceipt(operations) }]);
};

/**
 * Loads the receipts of `operations`. The caller holds the lock of `user`, and must `save` those
 * that it adds. Ids are time-ordered, so new operations seldom fall in any receipt's range.
 */
export const loadReceipts = async (tx, user, operations) => {
  const ids = listSortedIds(operations);
  const where = { userId: user.id, maxId: { gte: ids[0] }, minId: { lte: ids.at(-1) } };
  const storedOperations = (await tx.find("receipts", where)).flatMap(unpackReceipt);
  const appliedById = new Map(storedOperations.map((applied) => [applied.id, applied]));
  const newOperations = [];

  return {
    /** Returns `{ id, replayInput }` if `operation` has been applied. */
    get: (operation) => appliedById.get(operation.id),
    add: ({ id }, replayInput) => {
      const applied = { id, replayInput };
      appliedById.set(id, applied);
      newOperations.push(applied);
      return applied;
    },
    save: () => saveOperations(tx, user, newOperations),
  };
};
