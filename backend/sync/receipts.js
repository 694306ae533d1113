// A receipt records that an operation was applied. Its id starts with the user's id.

export const getReceiptId = (user, operation) => `${user.id}/${operation.id}`;

/** Returns the `where` for all receipts of `user`. "0" is the character after "/". */
export const getReceiptFilter = (user) => ({ id: { gt: `${user.id}/`, lt: `${user.id}0` } });

/** Loads the receipts of `operations`. The caller must `save` those that it adds. */
export const loadReceipts = async (tx, user, operations) => {
  const ids = operations.map((operation) => getReceiptId(user, operation));
  const storedReceipts = await tx.find("receipts", { id: ids });
  const receiptsById = new Map(storedReceipts.map((receipt) => [receipt.id, receipt]));
  const newReceipts = [];

  return {
    /** Returns the receipt of `operation`, if it has been applied. */
    get: (operation) => receiptsById.get(getReceiptId(user, operation)),
    add: (operation, replayInput) => {
      const receipt = { id: getReceiptId(user, operation), replayInput };
      receiptsById.set(receipt.id, receipt);
      newReceipts.push(receipt);
      return receipt;
    },
    save: () => tx.insert("receipts", newReceipts),
  };
};
