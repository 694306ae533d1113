import { inheritConsents } from "../../../access/disclosures.js";
import { putAsAuthor } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { dateIn } from "../../../utils/dates.js";
import { listDatedSendings } from "../renterRecords.js";
import { addStep, notifyOtherSides } from "./addStep.js";

/** A renter may log a request long after they made it, so its sendings count as reports too. */
export const checkRepairDate = ({ viewer }, problem, date) => {
  const wasSentBefore = listDatedSendings(problem).some((sending) => sending.date <= date);
  if (!wasSentBefore && date < dateIn(problem.createdAt, viewer.user.timeZone)) {
    throw invalidField("date", "repair_before_report");
  }
};

export const markResolved = (problem, { date, summary }) => ({
  ...problem,
  status: "resolved",
  resolvedDate: date,
  resolution: summary,
});

export const markOpen = (problem) => ({
  ...problem,
  status: "open",
  resolvedDate: null,
  resolution: null,
});

/** Saves `problem` in place of `before`. A change of status is told, a reopening with its `text`. */
export const saveStatus = async (ctx, before, problem, text) => {
  const saved = await putAsAuthor(ctx, "problems", problem);
  if (problem.status === before.status) return saved;
  if (problem.status === "resolved")
    await notifyOtherSides(ctx, saved, { kind: "problemResolved" });
  else await addStep(ctx, saved, { kind: "reopened", resolvedDate: before.resolvedDate, text });
  return saved;
};

/**
 * Call after a service record changes from `before` to `after`, either of which may be null. The
 * problem that it resolved takes its date and summary, and is open again while it is deleted.
 */
export const followRepair = async (ctx, { before, after }) => {
  const serviceRecordId = (after ?? before).id;
  for (const problem of await ctx.db.find("problems", { serviceRecordId })) {
    if (before && after && before.date !== after.date) checkRepairDate(ctx, problem, after.date);
    const updated = after
      ? inheritConsents(markResolved(problem, after), "resolution", after, "summary")
      : markOpen(problem);
    await saveStatus(ctx, problem, updated);
  }
};
