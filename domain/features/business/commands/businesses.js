import { z } from "zod";
import { businessAudience } from "../../../access/audiences.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields, purgeScope } from "../../../commands/rows.js";
import { invalid, invalidField, refused } from "../../../errors/refusal.js";
import { text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { applyProfileToPrices } from "../../billing/commands/priceUpdates.js";
import { matchTaxes, sumTaxRates } from "../../billing/taxes.js";
import { dissolve } from "../../members/commands/departure.js";
import { addFounder } from "../../properties/commands/workspaces.js";
import { declineRequests } from "../../serviceRequests/commands/followJob.js";
import { parseInvoiceSequence, PRICING_FIELDS } from "../invoice.js";
import { isSigned, OPEN_STATUSES } from "../jobStatus.js";
import { saveJob } from "./saveJob.js";

/** A business that is replayed after a database restore may already have issued invoices. */
const countSkippedInvoiceNumbers = async (ctx) => {
  const restores = await ctx.db.find("databaseRestores", { restoredAt: { gt: ctx.now } });
  return restores.reduce((total, { skipCount }) => total + skipCount, 0);
};

/** Named `taxes` set the `taxRate`, which is their sum. */
const deriveTaxRate = (input) => {
  if (!input.taxes) return input;
  const taxRate = sumTaxRates(input.taxes);
  const isValid = Number(taxRate) <= 1 && (input.taxRate ?? taxRate) === taxRate;
  if (!isValid) throw invalidField("taxRate", "taxes_mismatch");
  return { ...input, taxRate };
};

/** A device lacks `lastInvoice`, and goes by the invoices that it holds. */
const findLastSequence = async (ctx, business) => {
  if (ctx.onServer) return business.lastInvoice;
  const invoices = await ctx.db.find("invoices", { businessId: business.id });
  return invoices.reduce((last, { number }) => Math.max(last, parseInvoiceSequence(number)), 0);
};

/** Checks a new `nextInvoiceNumber`. After a database restore, invoices may have followed it. */
const applyNextInvoiceNumber = async (ctx, business) => {
  const { nextInvoiceNumber } = business;
  const lastSequence = await findLastSequence(ctx, business);
  const skipCount = await countSkippedInvoiceNumbers(ctx);
  if (skipCount) {
    const lastInvoice = Math.max(lastSequence, nextInvoiceNumber - 1 + skipCount);
    return { ...business, lastInvoice, nextInvoiceNumber: null };
  }
  if (nextInvoiceNumber > lastSequence) return business;
  throw invalidField("nextInvoiceNumber", `invoice_number_used:${lastSequence + 1}`);
};

export const addBusiness = defineCreateCommand({
  table: "businesses",
  capability: "edit",
  input: ENTITIES.businesses.inputSchema,
  run: async (ctx, input) => {
    const row = insert(ctx, "businesses", {
      ...deriveTaxRate(input),
      scope: businessAudience(input.id),
      timeZone: input.timeZone ?? ctx.viewer.user.timeZone,
      lastInvoice: await countSkippedInvoiceNumbers(ctx),
    });
    return addFounder(ctx, row, { scopeType: "business", role: "admin" });
  },
});

/** A job follows a new rate or currency, unless it is signed or was given its own. */
const repriceJob = (job, before, after) => {
  const fields = PRICING_FIELDS.filter(
    (field) => before[field] !== after[field] && job[field] === before[field],
  );
  if (isSigned(job) || !fields.length) return job;
  const { taxRate, taxes, currency, formerPricings = [] } = job;
  return {
    ...job,
    ...Object.fromEntries(fields.map((field) => [field, after[field]])),
    formerPricings: [...formerPricings, { taxRate, taxes, currency }],
  };
};

const repriceOpenJobs = async (ctx, before, after) => {
  const isChanged = (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  if (![...PRICING_FIELDS, "taxes"].some(isChanged)) return;
  for (const job of await ctx.db.find("jobs", { status: OPEN_STATUSES, businessId: after.id })) {
    await saveJob(ctx, repriceJob(job, before, after));
  }
};

export const editBusiness = defineUpdateCommand({
  table: "businesses",
  capability: "administer",
  input: ENTITIES.businesses.inputSchema.partial(),
  run: async (ctx, row, changes) => {
    const merged = mergeFields(ctx, row, deriveTaxRate(changes));
    const { taxes, taxRate, nextInvoiceNumber } = merged;
    const isRenumbered = nextInvoiceNumber && nextInvoiceNumber !== row.nextInvoiceNumber;
    const edited = ctx.db.put("businesses", {
      ...(isRenumbered ? await applyNextInvoiceNumber(ctx, merged) : merged),
      taxes: matchTaxes(taxes, taxRate),
    });
    await repriceOpenJobs(ctx, row, edited);
    await applyProfileToPrices(ctx, row, edited);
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
    await declineRequests(ctx, { businessId: business.id }, { isFirmUnavailable: true });
    await dissolve(ctx, business.scope);
  },
});
