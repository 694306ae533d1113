import { insert } from "../../../commands/rows.js";
import { derivedId } from "../../../utils/ids.js";
import { hasSameParent, pickParent } from "../../equipment/recordParent.js";
import { refreshSchedule } from "../../maintenance/commands/schedule.js";
import { followRepair } from "../../rentals/commands/repairs.js";
import { saveRequest } from "./saveRequest.js";

const ENTRIES = "serviceRecords";

/** An entry completes one task of its own item. Where `entry` cannot, the task gets its own. */
const completeTask = async (ctx, request, entry) => {
  const { db } = ctx;
  const task = await db.get("tasks", request.taskId);
  if (task?.scope !== entry.scope) return;
  if ((await db.find(ENTRIES, { taskId: task.id, date: entry.date })).length) return;

  const completion = { taskId: task.id, kind: "maintenance" };
  const id = derivedId("requestedTaskEntry", request.id);
  const { scope, date, provider } = entry;
  if (!entry.taskId && hasSameParent(entry, task)) db.put(ENTRIES, { ...entry, ...completion });
  else if (!(await db.get(ENTRIES, id)) && !(await db.get("tombstones", id))) {
    const values = { id, scope, date, provider, summary: task.title };
    insert(ctx, ENTRIES, { ...values, ...pickParent(task), ...completion });
  }
  await refreshSchedule(ctx, task.id);
};

const resolveRequestedProblem = async (ctx, { problemId }, entry) => {
  const problem = await ctx.db.get("problems", problemId);
  if (problem?.scope !== entry.scope || problem.status === "resolved") return;
  ctx.db.put("problems", { ...problem, serviceRecordId: entry.id });
  await followRepair(ctx, { before: null, after: entry });
};

/**
 * Marks `request` as done by the service record `entry`, with its task and its problem. A later
 * edition of the same report does not resolve a problem that was reopened since.
 */
export const completeRequest = async (ctx, request, entry) => {
  await completeTask(ctx, request, entry);
  if (request.serviceRecordId === entry.id) return request;
  await resolveRequestedProblem(ctx, request, entry);
  const outcome = { status: "done", scheduledAt: null, submission: null };
  return saveRequest(ctx, { ...request, ...outcome, serviceRecordId: entry.id });
};
