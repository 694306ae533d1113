import { isAssignable } from "../../maintenance/assignees.js";
import { addStep, loadCurrentVisit, NO_AUTHOR } from "./addStep.js";

// Keeps a problem's timeline true when a service request or a membership changes.

const addAutomaticStep = (ctx, problem, values) =>
  addStep(ctx, problem, values, { author: NO_AUTHOR });

/** The firm may be gone by now, and an owner's device never has its row. */
const findBookedName = async (db, problemId, scheduledAt) => {
  const [visit] = await db.find("problemSteps", { problemId, scheduledAt, authorRole: null });
  return visit?.visitorName;
};

/** Call before `request` is saved. Of a request, a tenant learns only that it went, and the booking. */
export const followRequest = async (ctx, request) => {
  const { db } = ctx;
  const problem = await db.get("problems", request.problemId);
  if (problem?.scope !== request.scope) return;
  const before = await db.get("serviceRequests", request.id);
  const { status, scheduledAt } = request;
  if (!before && status === "sent") {
    await addAutomaticStep(ctx, problem, { kind: "requested" });
  } else if (status === "booked" && scheduledAt !== before?.scheduledAt) {
    // A firm goes by its own name. What an owner typed as a contact's name is not for the tenant.
    const visitorName = (await db.get("businesses", request.businessId))?.name;
    await addAutomaticStep(ctx, problem, { kind: "visit", visitorName, scheduledAt });
  } else if (before?.scheduledAt && !["booked", "done"].includes(status)) {
    const visitorName = await findBookedName(db, problem.id, before.scheduledAt);
    await addAutomaticStep(ctx, problem, { kind: "visitCancelled", visitorName });
  }
};

/** Gives the owners back each problem of `scope` whose assignee can no longer log work there. */
export const cancelFormerMembersVisits = async (ctx, scope) => {
  const { db } = ctx;
  for (const row of await db.find("problems", { scope, assigneeId: { not: null } })) {
    const memberships = await db.find("memberships", { userId: row.assigneeId, scope });
    if (memberships.some(isAssignable)) continue;
    const problem = db.put("problems", { ...row, assigneeId: null });
    const visit = await loadCurrentVisit(db, problem);
    if (!visit?.authorRole) continue;
    await addAutomaticStep(ctx, problem, {
      kind: "visitCancelled",
      visitorName: visit.visitorName,
    });
  }
};
