import { newId } from "@tendbook/domain/utils/ids.js";

/**
 * A restored database has no record of the invoices issued after its backup. Advances every
 * business's counter by `skipCount`, so that those numbers are not issued again. No server may be
 * running. Returns the number of businesses updated.
 */
export const skipInvoiceNumbers = (store, { skipCount, restoredAt }) =>
  store.write([], async (tx) => {
    const businesses = await tx.find("businesses");
    await tx.put(
      "businesses",
      businesses.map((business) => ({
        ...business,
        lastInvoice: business.lastInvoice + skipCount,
      })),
    );
    await tx.put("databaseRestores", [{ id: newId(), restoredAt, skipCount }]);
    return businesses.length;
  });
