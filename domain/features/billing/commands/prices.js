import { loadPermitted } from "../../../access/permissions.js";
import { defineCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { deriveLinePriceId } from "../../business/derivedIds.js";
import { isTaxedByDefault } from "../taxes.js";

const TABLE = "linePrices";

/** Adds a price, or updates the one with the same kind and description. */
export const savePrice = defineCommand({
  table: TABLE,
  capability: "administer",
  input: ENTITIES.linePrices.inputSchema.extend({ businessId: id }),
  run: async (ctx, { businessId, ...values }) => {
    const business = await loadPermitted(ctx, "businesses", businessId);
    const { scope, currency } = business;
    const priceId = deriveLinePriceId(businessId, values);
    const taxable = isTaxedByDefault(business, values.kind);
    const blank = { id: priceId, scope, businessId, taxable, uses: 0 };
    const price = mergeFields(ctx, (await ctx.db.get(TABLE, priceId)) ?? blank, values);
    return insert(ctx, TABLE, { ...price, currency, sourceLineId: null });
  },
});

/** A new kind or description gives the price a new id. */
export const editPrice = defineUpdateCommand({
  table: TABLE,
  capability: "administer",
  input: ENTITIES.linePrices.inputSchema.partial(),
  run: async (ctx, price, changes) => {
    const edited = mergeFields(ctx, price, changes);
    const priceId = deriveLinePriceId(price.businessId, edited);
    ctx.db.remove(TABLE, price.id);
    if (await ctx.db.get(TABLE, priceId)) throw invalidField("description", "price_exists");
    return ctx.db.put(TABLE, { ...edited, id: priceId, sourceLineId: null });
  },
});

/** Leaves no tombstone, since the same description gets the same id when it is added again. */
export const deletePrice = defineUpdateCommand({
  table: TABLE,
  capability: "administer",
  run: (ctx, price) => ctx.db.remove(TABLE, price.id),
});
