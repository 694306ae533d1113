import { z } from "zod";
import { businessAudience } from "../../access/audiences.js";
import { currency, decimal, text } from "../../records/fields.js";
import { creating } from "../define.js";
import { insert } from "../rows.js";
import { addFounder, DEFAULT_CURRENCY } from "../workspaces.js";

const business = z.object({
  name: text(80),
  currency: currency.optional(),
  taxRate: decimal({ places: 6, max: 1 }).optional(),
});

export const addBusiness = creating("businesses", business, (ctx, input) => {
  const defaults = { currency: DEFAULT_CURRENCY, taxRate: "0" };
  const row = insert(ctx, "businesses", {
    ...defaults,
    ...input,
    scope: businessAudience(input.id),
  });
  return addFounder(ctx, row, { scopeType: "business", role: "admin" });
});
