import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { AUTHOR_ROLES } from "../entities/problemSteps.js";
import { findCurrentVisit } from "../problemTimeline.js";
import { queueMails } from "./mails.js";

const MAX_REPLIES = 100;

/** The author of a step that follows from another change, of which the owners know already. */
export const NO_AUTHOR = { user: null, role: null };

const isParty = (problem, { scope, status, role, tenancyId }) =>
  scope === problem.scope &&
  status === "active" &&
  (role !== "tenant" || tenancyId === problem.tenancyId);

const getAuthor = ({ viewer }, problem) => {
  if (!viewer) return NO_AUTHOR;
  const roles = viewer.memberships.filter((one) => isParty(problem, one)).map(({ role }) => role);
  return { user: viewer.user, role: AUTHOR_ROLES.find((role) => roles.includes(role)) ?? null };
};

/** The sides are the owners, the tenants and the assignee. The author's own is left out. */
const findRecipientIds = async (db, problem, { author, formerAssigneeId }) => {
  const sides = ["owner", "tenant"].filter((role) => role !== (author.role ?? "owner"));
  const members = await db.find("memberships", { scope: problem.scope, status: "active" });
  const userIds = members
    .filter((member) => isParty(problem, member) && sides.includes(member.role))
    .map(({ userId }) => userId);
  return unique([...userIds, problem.assigneeId, formerAssigneeId]).filter(
    (id) => id && id !== author.user?.id,
  );
};

/** Emits the event `kind` for the other sides of `problem`, and queues each a mail of that kind. */
export const notifyOtherSides = async (
  ctx,
  problem,
  { kind, params = {}, author = getAuthor(ctx, problem), formerAssigneeId },
) => {
  const { id: problemId, scope } = problem;
  const userIds = await findRecipientIds(ctx.db, problem, { author, formerAssigneeId });
  if (!userIds.length) return;
  ctx.emit(kind, { ...params, problemId, userIds, occurredAt: ctx.receivedAt });
  const senderId = author.role ? author.user.id : null;
  await queueMails(ctx, { kind, scope, problemId, params, senderId }, userIds);
};

/** Adds a step to the timeline of `problem`, and tells the other sides and any `formerAssigneeId`. */
export const addStep = async (ctx, problem, values, options = {}) => {
  const { author = getAuthor(ctx, problem), formerAssigneeId } = options;
  const { id: problemId, scope, tenancyId } = problem;
  const stepCount = (await ctx.db.find("problemSteps", { problemId })).length;
  const step = insert(ctx, "problemSteps", {
    id: derivedId("problem step", problemId, stepCount),
    ...values,
    scope,
    problemId,
    tenancyId,
    authorRole: author.role,
    // Never the address, which a tenant must not learn here.
    authorName: author.role && author.user.displayName,
  });
  const params = { stepId: step.id };
  await notifyOtherSides(ctx, problem, { kind: "problemStep", params, author, formerAssigneeId });
  return step;
};

export const addReply = async (ctx, problem, values) => {
  const replies = await ctx.db.find("problemSteps", { problemId: problem.id, kind: "reply" });
  if (replies.length >= MAX_REPLIES) throw refused(`too_many_replies:${MAX_REPLIES}`);
  return addStep(ctx, problem, { ...values, kind: "reply" });
};

export const loadCurrentVisit = async (db, problem) =>
  findCurrentVisit(problem, await db.find("problemSteps", { problemId: problem.id }));
