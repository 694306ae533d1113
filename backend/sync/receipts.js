// A receipt records that an operation was applied. Its id starts with the user's id.
import { unique } from "@tendbook/domain/utils/lists.js";

export const getReceiptId = (user, operation) => `${user.id}/${operation.id}`;

/** Returns the `where` for all receipts of `user`. "0" is the character after "/". */
export const getReceiptFilter = (user) => ({ id: { gt: `${user.id}/`, lt: `${user.id}0` } });

/**
 * Loads the receipts of `operations`, and inserts the missing ones in advance, while the database
 * has nothing else to do. The caller must call `removeUnconfirmed` before `tx` commits.
 */
export const reserveReceipts = async (tx, user, operations) => {
  const ids = operations.map((operation) => getReceiptId(user, operation));
  const storedReceipts = await tx.find("receipts", { id: ids });
  const confirmed = new Map(storedReceipts.map((receipt) => [receipt.id.split("/")[1], receipt]));
  const listUnconfirmedIds = () => ids.filter((id, index) => !confirmed.has(operations[index].id));
  const newReceipts = unique(listUnconfirmedIds()).map((id) => ({ id }));
  await tx.insert("receipts", newReceipts);

  return {
    /** Returns the receipt of `operation`, if it has been applied. */
    get: (operation) => confirmed.get(operation.id),
    confirm: async (operation, replayInput) => {
      const receipt = { id: getReceiptId(user, operation), replayInput };
      confirmed.set(operation.id, receipt);
      if (replayInput) await tx.put("receipts", [receipt]);
      return receipt;
    },
    removeUnconfirmed: () => tx.remove("receipts", listUnconfirmedIds()),
  };
};
