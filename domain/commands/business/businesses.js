import { z } from "zod";
import { businessAudience } from "../../access/audiences.js";
import { loadAdministered } from "../../access/rights.js";
import { invalidField, refused } from "../../errors/refusal.js";
import { business } from "../../records/business.js";
import { isSigned, OPEN_STATUSES } from "../../rules/jobStatus.js";
import { changing, creating, noInput } from "../define.js";
import { edit, insert, purgeScope } from "../rows.js";
import { addFounder, DEFAULT_CURRENCY } from "../workspaces.js";
import { saveJob } from "./saveJob.js";

/** A business that is replayed after a database restore may already have issued invoices. */
const countSkippedInvoiceNumbers = async (ctx) => {
  const restores = await ctx.db.find("databaseRestores", { restoredAt: { gt: ctx.now } });
  return restores.reduce((total, { skipCount }) => total + skipCount, 0);
};

export const addBusiness = creating("businesses", business, async (ctx, input) => {
  const row = insert(ctx, "businesses", {
    ...input,
    scope: businessAudience(input.id),
    currency: input.currency ?? DEFAULT_CURRENCY,
    taxRate: input.taxRate ?? "0",
    lastInvoice: await countSkippedInvoiceNumbers(ctx),
  });
  return addFounder(ctx, row, { scopeType: "business", role: "admin" });
});

/** Open jobs follow a new rate or currency, unless they are signed or were given their own. */
const repriceOpenJobs = async (ctx, before, after) => {
  for (const field of ["taxRate", "currency"].filter((name) => before[name] !== after[name])) {
    const where = { status: OPEN_STATUSES, businessId: after.id, [field]: before[field] };
    for (const job of await ctx.db.find("jobs", where)) {
      if (!isSigned(job)) await saveJob(ctx, { ...job, [field]: after[field] });
    }
  }
};

export const editBusiness = changing(
  "businesses",
  business.partial(),
  async (ctx, row, changes) => {
    const edited = edit(ctx, "businesses", row, changes);
    await repriceOpenJobs(ctx, row, edited);
    return edited;
  },
  loadAdministered,
);

export const deleteBusiness = changing(
  "businesses",
  noInput,
  async (ctx, row) => {
    const customers = await ctx.db.find("customers", { businessId: row.id });
    if (customers.length) throw refused("business_in_use");
    await purgeScope(ctx, row.scope);
  },
  loadAdministered,
);

/** Makes a technician an admin, or the other way round. */
export const changeRole = changing(
  "memberships",
  z.object({ role: z.enum(["admin", "technician"]) }),
  async (ctx, membership, { role }) => {
    if (membership.scopeType !== "business") throw invalidField("role", "invalid_value");
    const changed = ctx.db.put("memberships", { ...membership, role });
    const admins = { scope: membership.scope, role: "admin", status: "active" };
    if (!(await ctx.db.find("memberships", admins)).length) throw refused("last_admin");
    return changed;
  },
  loadAdministered,
);
