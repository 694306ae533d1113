// A receipt records that an operation was applied. Its id starts with the user's id.

export const getReceiptId = (user, operation) => `${user.id}/${operation.id}`;

/** Returns the `where` for all receipts of `user`. "0" is the character after "/". */
export const getReceiptFilter = (user) => ({ id: { gt: `${user.id}/`, lt: `${user.id}0` } });
