import { insert } from "../../../commands/rows.js";
import { deriveLinePriceId } from "../derivedIds.js";

// A firm's price list writes itself from its jobs' lines, and outlasts the jobs on a device.

export const rememberPrice = async (ctx, job, line) => {
  const id = deriveLinePriceId(job.businessId, line);
  const known = await ctx.db.get("linePrices", id);
  const { scope, businessId, currency } = job;
  const { kind, description, unitPrice } = line;
  const price = { id, scope, businessId, kind, description, unitPrice, currency };
  insert(ctx, "linePrices", { ...known, ...price, uses: (known?.uses ?? 0) + 1 });
};

/** A description that no line has any more, such as a corrected typo, is no longer offered. */
export const releasePrice = async (ctx, job, line) => {
  const known = await ctx.db.get("linePrices", deriveLinePriceId(job.businessId, line));
  if (known?.uses > 1) ctx.db.put("linePrices", { ...known, uses: known.uses - 1 });
  else if (known) ctx.db.remove("linePrices", known.id);
};
