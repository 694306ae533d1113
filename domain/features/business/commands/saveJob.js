import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { sortedBy } from "../../../utils/lists.js";
import { MAX_AMOUNT } from "../../../utils/money.js";
import { matchTaxes } from "../../billing/taxes.js";
import { followJob } from "../../serviceRequests/commands/followJob.js";
import { notifyVisitChanges } from "../../visits/commands/notifyVisitChanges.js";
import { digestOf, termsOf, totalsOf } from "../invoice.js";
import { isOpen } from "../jobStatus.js";
import { selectSignature } from "../signatures.js";
import { updateHistory } from "./history.js";

const oldestFirst = (rows) => sortedBy(rows, ({ createdAt, id }) => createdAt + id);

export const publicNotesOf = async (ctx, job) =>
  oldestFirst(await ctx.db.find("jobNotes", { jobId: job.id }))
    .filter(({ internal }) => !internal)
    .map(({ text }) => text);

/** The job shows the signature that counts or, failing one, the latest. */
const signatureOf = async (ctx, job, contentDigest) => {
  const shown = selectSignature(
    await ctx.db.find("jobSignatures", { jobId: job.id }),
    contentDigest,
  );
  return {
    signatureKey: shown?.signatureKey,
    signerName: shown?.signerName,
    signedAt: shown?.createdAt,
    signedDigest: shown?.contentDigest,
  };
};

const findTechnicianName = async (ctx, { scope, startedAt, technicianId, technicianName }) => {
  if (!startedAt || !technicianId) return technicianName;
  const memberships = await ctx.db.find("memberships", { userId: technicianId, scope });
  return oldestFirst(memberships).at(-1)?.displayName;
};

/** An open job takes the firm's tax names, or keeps its own if it has an earlier rate. */
const findTaxes = async (ctx, job) => {
  if (!isOpen(job)) return job.taxes;
  const business = await ctx.db.get("businesses", job.businessId);
  const hasFirmRate = job.taxRate === business.taxRate;
  const ownTaxes = hasFirmRate ? null : matchTaxes(job.taxes, job.taxRate);
  return ownTaxes ?? matchTaxes(business.taxes, job.taxRate);
};

/** Saves a job with all that follows from its lines, notes and signatures. */
export const saveJob = async (ctx, job) => {
  const terms = termsOf(job, await ctx.db.find("jobLines", { jobId: job.id }));
  const { total } = totalsOf(terms);
  if (Number(total) > MAX_AMOUNT) throw refused("total_too_big");
  const contentDigest = digestOf(terms);
  const before = await ctx.db.get("jobs", job.id);
  const saved = insert(ctx, "jobs", {
    ...job,
    ...(await signatureOf(ctx, job, contentDigest)),
    technicianName: await findTechnicianName(ctx, job),
    taxes: await findTaxes(ctx, job),
    total,
    contentDigest,
    notes: (await publicNotesOf(ctx, job)).join("\n\n"),
    closedAt: isOpen(job) ? null : (job.closedAt ?? ctx.receivedAt),
    archived: !isOpen(job) && job.archived,
  });
  await updateHistory(ctx, saved);
  await notifyVisitChanges(ctx, before, saved);
  await followJob(ctx, saved);
  return saved;
};
