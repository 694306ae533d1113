import { isOpen, isSigned } from "../business/jobStatus.js";
import { isAnswered } from "../quotes/quoteState.js";
import { isStepCurrent } from "../rentals/problemTimeline.js";
import { isAwaitingAnswer } from "../rentals/taskReports.js";
import { isAssignedTo } from "../visits/visits.js";

const inService = (view, itemId) => {
  const item = view.get("items", itemId);
  return Boolean(item) && !item.deletedAt && !item.retiredDate;
};

const isForUser = ({ assigneeId }, user) => !assigneeId || assigneeId === user.id;

const ofTask = {
  table: "tasks",
  occasionOf: (task) => task.nextDueDate,
  holds: (task, view, user) =>
    task.active && isForUser(task, user) && (!task.itemId || inService(view, task.itemId)),
};

/** Its occasions are set apart by the time of their event, which the server appends to the key. */
const ofJob = {
  table: "jobs",
  occasionOf: () => "",
  holds: (job, view, user) => isAssignedTo(job, user.id) && isOpen(job),
};

/**
 * All that a user can be told. A kind declares:
 *
 * - `table`: where its record is.
 * - `occasionOf(record)`: what sets this time apart from the next, such as a due date.
 * - `holds(record, view, user)`: whether it is still true.
 * - `hasExpired(record, today)`: whether it has become false by the date alone.
 * - `hasOwnMail`: it is mailed at once, and so is left out of the digest.
 */
export const KINDS = {
  taskSoon: ofTask,
  taskDue: ofTask,
  warrantyEnding: {
    table: "warranties",
    occasionOf: (warranty) => warranty.endDate,
    holds: (warranty, view) => Boolean(warranty.endDate) && inService(view, warranty.itemId),
    hasExpired: (warranty, today) => warranty.endDate < today,
  },
  invited: {
    table: "memberships",
    occasionOf: (membership) => membership.invitedAt,
    holds: (membership) => membership.status === "invited",
    hasOwnMail: true,
  },
  jobAssigned: ofJob,
  visitChanged: ofJob,
  reminderAnswered: { ...ofJob, holds: (job) => job.status === "requested" },
  serviceRequested: { ...ofJob, holds: (job) => job.status === "requested", hasOwnMail: true },
  requestWithdrawn: { ...ofJob, holds: (job) => job.status === "cancelled" },
  requestAnswered: {
    table: "serviceRequests",
    occasionOf: ({ status, submission, scheduledAt }) =>
      `${status}/${submission?.id ?? scheduledAt ?? ""}`,
    holds: (request) => request.status !== "withdrawn",
  },
  jobSigned: { table: "jobs", occasionOf: (job) => job.signedAt, holds: isSigned },
  problemReported: {
    table: "problems",
    occasionOf: (problem) => problem.createdAt,
    holds: (problem) => problem.status !== "resolved",
    hasOwnMail: true,
  },
  problemResolved: {
    table: "problems",
    occasionOf: (problem) => problem.resolvedDate,
    holds: (problem) => problem.status === "resolved",
    hasOwnMail: true,
  },
  problemStep: {
    table: "problemSteps",
    occasionOf: () => "",
    holds: (step, view) => {
      const { problemId } = step;
      const problem = view.get("problems", problemId);
      return (
        Boolean(problem) && isStepCurrent(step, problem, view.find("problemSteps", { problemId }))
      );
    },
    hasOwnMail: true,
  },
  taskReported: {
    table: "taskReports",
    occasionOf: () => "",
    holds: (report, view) => isAwaitingAnswer(report, view.get("tasks", report.taskId)),
  },
  taskReportAnswered: {
    table: "taskReports",
    occasionOf: (report) => report.status,
    holds: (report) => report.status !== "pending",
  },
  quoteAnswered: { table: "quotes", occasionOf: (quote) => quote.status, holds: isAnswered },
  handoverOffered: {
    table: "handovers",
    occasionOf: (handover) => handover.createdAt,
    holds: (handover) => handover.status === "offered",
    hasOwnMail: true,
  },
};

/** The same on every device and on the server, so that none of them says a thing twice. */
export const keyOf = (kind, record) => `${kind}/${record.id}/${KINDS[kind].occasionOf(record)}`;
