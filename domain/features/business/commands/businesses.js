import { z } from "zod";
import { businessAudience } from "../../../access/audiences.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert, purgeScope } from "../../../commands/rows.js";
import { invalid, refused } from "../../../errors/refusal.js";
import { text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { dissolve } from "../../members/commands/departure.js";
import { addFounder } from "../../properties/commands/workspaces.js";
import { PRICING_FIELDS } from "../invoice.js";
import { isSigned, OPEN_STATUSES } from "../jobStatus.js";
import { saveJob } from "./saveJob.js";

/** A business that is replayed after a database restore may already have issued invoices. */
const countSkippedInvoiceNumbers = async (ctx) => {
  const restores = await ctx.db.find("databaseRestores", { restoredAt: { gt: ctx.now } });
  return restores.reduce((total, { skipCount }) => total + skipCount, 0);
};

export const addBusiness = defineCreateCommand({
  table: "businesses",
  capability: "edit",
  input: ENTITIES.businesses.inputSchema,
  run: async (ctx, input) => {
    const row = insert(ctx, "businesses", {
      ...input,
      scope: businessAudience(input.id),
      lastInvoice: await countSkippedInvoiceNumbers(ctx),
    });
    return addFounder(ctx, row, { scopeType: "business", role: "admin" });
  },
});

/** Open jobs follow a new rate or currency, unless they are signed or were given their own. */
const repriceOpenJobs = async (ctx, before, after) => {
  const changedFields = PRICING_FIELDS.filter((field) => before[field] !== after[field]);
  if (!changedFields.length) return;
  for (const job of await ctx.db.find("jobs", { status: OPEN_STATUSES, businessId: after.id })) {
    const fields = changedFields.filter((field) => job[field] === before[field]);
    if (isSigned(job) || !fields.length) continue;
    const { taxRate, currency, formerPricings = [] } = job;
    await saveJob(ctx, {
      ...job,
      ...Object.fromEntries(fields.map((field) => [field, after[field]])),
      formerPricings: [...formerPricings, { taxRate, currency }],
    });
  }
};

export const editBusiness = defineUpdateCommand({
  table: "businesses",
  capability: "administer",
  input: ENTITIES.businesses.inputSchema.partial(),
  run: async (ctx, row, changes) => {
    const edited = edit(ctx, "businesses", row, changes);
    await repriceOpenJobs(ctx, row, edited);
    return edited;
  },
});

export const deleteBusiness = defineUpdateCommand({
  table: "businesses",
  capability: "administer",
  run: async (ctx, row) => {
    const customers = await ctx.db.find("customers", { businessId: row.id });
    if (customers.length) throw refused("business_in_use");
    await purgeScope(ctx, row.scope);
  },
});

/** A phone's keyboard changes case, quotes and dashes, none of which make another name. */
const normalizeName = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, "");

/** Deletes a business with all its records. Typing its `name` confirms that. */
export const closeBusiness = defineUpdateCommand({
  table: "businesses",
  capability: "administer",
  input: z.object({ name: text(80) }),
  run: async (ctx, business, { name }) => {
    if (normalizeName(name) !== normalizeName(business.name)) throw invalid("name_differs");
    await dissolve(ctx, business.scope);
  },
});
