import { z } from "zod";
import { isPermitted, loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id, optional, recentInstant, text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { checkAssignee } from "../../maintenance/assignees.js";
import { getUrgency, URGENCIES } from "../problemTimeline.js";
import { addReply, addStep, loadCurrentVisit } from "./addStep.js";

/** A reply is kept even if the problem was resolved while it waited offline. */
export const replyToProblem = defineCreateCommand({
  table: "problemSteps",
  capability: "reportProblems",
  input: ENTITIES.problemSteps.inputSchema.extend({ problemId: id }),
  run: async (ctx, input) =>
    addReply(ctx, await loadPermitted(ctx, "problems", input.problemId), input),
});

export const setProblemUrgency = defineUpdateCommand({
  table: "problems",
  capability: "reportProblems",
  input: z.object({ urgency: z.enum(URGENCIES) }),
  run: async (ctx, row, { urgency }) => {
    const problem = edit(ctx, "problems", row, { urgency });
    if (getUrgency(problem) !== getUrgency(row)) {
      await addStep(ctx, problem, { kind: "urgency", urgency });
    }
    return problem;
  },
});

/** A maintainer speaks only for themselves. Each of `userIds` is theirs, or the viewer is an owner. */
const checkOwnVisit = ({ viewer }, problem, userIds) => {
  const isOwn = userIds.every((userId) => userId === viewer.user.id);
  if (!isOwn && !isPermitted(viewer, "edit", problem)) throw refused("read_only");
};

/** Returns who is coming: an outsider by name, or a member, who by default is the viewer. */
const loadVisitor = async (ctx, { scope }, { assigneeId, visitorName }) => {
  if (assigneeId && visitorName) throw invalidField("visitorName", "visitor_named_twice");
  if (visitorName) return { assigneeId: null, visitorName };
  const userId = assigneeId ?? ctx.viewer.user.id;
  // The tenant must not be told to expect someone who left while this waited offline.
  if (!(await checkAssignee(ctx, { scope, assigneeId: userId }))) {
    throw invalidField("assigneeId", "not_assignable");
  }
  const [member] = await ctx.db.find("memberships", { userId, scope, status: "active" });
  return { assigneeId: userId, visitorName: member.displayName ?? null };
};

/** Gives a problem to a member or names an outsider, with the time of their visit if it is known. */
export const planProblemVisit = defineUpdateCommand({
  table: "problems",
  capability: "logWork",
  input: z.object({
    assigneeId: optional(id),
    visitorName: optional(text(80)),
    scheduledAt: optional(recentInstant),
  }),
  run: async (ctx, row, { scheduledAt = null, ...input }) => {
    const { assigneeId, visitorName } = await loadVisitor(ctx, row, input);
    checkOwnVisit(ctx, row, [assigneeId, row.assigneeId ?? assigneeId]);
    if (row.status === "resolved") throw refused("problem_resolved");
    const visit = await loadCurrentVisit(ctx.db, row);
    const isSameVisit = visit?.visitorName === visitorName && visit.scheduledAt === scheduledAt;
    if (isSameVisit && row.assigneeId === assigneeId) return row;
    const problem = edit(ctx, "problems", row, { assigneeId });
    const step = { kind: "visit", visitorName, scheduledAt };
    await addStep(ctx, problem, step, { formerAssigneeId: row.assigneeId });
    return problem;
  },
});

/** A firm's booking is not cancelled here, but by withdrawing its request. */
export const cancelProblemVisit = defineUpdateCommand({
  table: "problems",
  capability: "logWork",
  run: async (ctx, row) => {
    const visit = await loadCurrentVisit(ctx.db, row);
    if (!visit?.authorRole) return row;
    checkOwnVisit(ctx, row, [row.assigneeId]);
    await addStep(ctx, row, { kind: "visitCancelled", visitorName: visit.visitorName });
    return edit(ctx, "problems", row, { assigneeId: null });
  },
});
