import { insert } from "../../../commands/rows.js";
import { deriveLinePriceId } from "../../business/derivedIds.js";
import { isDiscount } from "../../business/invoice.js";

// What other commands do to the price list. A job's line never changes a listed price.

const TABLE = "linePrices";

/** Counts a use of the price of `line`, or lists it if its description is new. */
export const recordPriceUse = async (ctx, { scope, businessId, currency }, line) => {
  if (isDiscount(line)) return;
  const id = deriveLinePriceId(businessId, line);
  const listed = await ctx.db.get(TABLE, id);
  const { kind, description, unitPrice, taxable } = line;
  const added = { id, scope, businessId, kind, description, unitPrice, taxable, currency };
  const price = listed
    ? { ...listed, uses: listed.uses + 1, sourceLineId: null }
    : { ...added, uses: 1, sourceLineId: line.id };
  insert(ctx, TABLE, price);
};

/** Removes the price that only `line` put on the list, such as a typo. True if there was one. */
export const removeAddedPrice = async ({ db }, job, line) => {
  const price = await db.get(TABLE, deriveLinePriceId(job.businessId, line));
  if (price?.sourceLineId !== line.id) return false;
  db.remove(TABLE, price.id);
  return true;
};

/** The list follows a firm's new currency, and its choice of whether labour is taxed. */
export const applyProfileToPrices = async ({ db }, before, after) => {
  const updatePrices = async (where, changes) => {
    for (const price of await db.find(TABLE, { businessId: after.id, ...where })) {
      db.put(TABLE, { ...price, ...changes });
    }
  };
  if (before.currency !== after.currency) {
    await updatePrices({ currency: before.currency }, { currency: after.currency });
  }
  if (before.isLabourTaxed !== after.isLabourTaxed) {
    await updatePrices({ kind: "labour" }, { taxable: after.isLabourTaxed });
  }
};
