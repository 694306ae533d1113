import { OPEN_STATUSES, queueOf } from "@tendbook/domain/features/business/jobStatus.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { groupBy, sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { selectFailedJobIds, selectUnsentJobs } from "../services/reportRequests";
import { alphabetical, findItems, soonestFirst } from "./equipment";

/** Requests, which wait for a date, come before all that have one. */
const soonestJobsFirst = (jobs) =>
  sortedBy(jobs, ({ scheduledAt, createdAt }) => `${scheduledAt ?? ""} ${createdAt}`);

export const newestJobsFirst = (jobs) =>
  sortedBy(jobs, ({ scheduledAt, createdAt }) => scheduledAt ?? createdAt).reverse();

const selectOpenJobs = (view, scope) =>
  soonestJobsFirst(view.find("jobs", { status: OPEN_STATUSES, scope }));

export const selectClosedJobs = (view, scope) =>
  newestJobsFirst(view.find("jobs", { status: ["invoiced", "cancelled"], scope }));

/** The lists of the firm's first screen. They read only what `startupSnapshot.js` holds. */
export const selectStartupJobLists = (view, scope, userId, today) => {
  const open = selectOpenJobs(view, scope);
  const queues = groupBy(open, queueOf);
  const midnight = new Date(`${plusDays(today, 1)}T00:00:00`).toISOString();
  // Includes overdue jobs, and jobs started ahead of their `scheduledAt`.
  const isDue = ({ status, scheduledAt }) =>
    status === "in_progress" || (status === "scheduled" && scheduledAt < midnight);
  const done = view.find("jobs", { completedDate: today, scope, status: { not: "cancelled" } });
  return {
    open,
    mine: open.filter(({ technicianId }) => technicianId === userId),
    today: [...open.filter(isDue), ...soonestJobsFirst(done)],
    requested: queues.get("requested") ?? [],
    upcoming: queues.get("upcoming") ?? [],
    awaitingSignature: queues.get("awaitingSignature") ?? [],
    toInvoice: queues.get("toInvoice") ?? [],
  };
};

/** The firm's current work, as the named lists that Home and the Jobs tab show. */
export const selectJobLists = (view, scope, userId, today) => ({
  ...selectStartupJobLists(view, scope, userId, today),
  toSend: newestJobsFirst(selectUnsentJobs(view, scope)),
  sendFailed: soonestJobsFirst(view.find("jobs", { id: selectFailedJobIds(view, scope) })),
});

export const selectTasksDue = (view, scope, today) => {
  const urgencyOf = urgencyOn(today);
  const isInUse = (item) => item && !item.deletedAt && !item.retiredDate;
  const isDue = ({ active, nextDueDate, itemId }) =>
    active && urgencyOf(nextDueDate) !== "later" && (!itemId || isInUse(view.get("items", itemId)));
  return soonestFirst(view.find("tasks", { scope }).filter(isDue));
};

/** The tasks that no open job plans to do. */
export const selectUnbooked = (view, tasks, scope) => {
  const jobs = view.find("jobs", { status: OPEN_STATUSES, scope, completedDate: null });
  const bookedIds = new Set(
    jobs
      .flatMap(({ id, itemIds }) => view.find("jobWork", { jobId: id, itemId: itemIds }))
      .flatMap(({ taskIds }) => taskIds),
  );
  return tasks.filter(({ id }) => !bookedIds.has(id));
};

export const memberName = ({ displayName, inviteEmail }) => displayName ?? inviteEmail;

export const selectTeam = (view, scope) =>
  alphabetical(view.find("memberships", { scope, status: "active" }), memberName);

/** Also names someone who has since left the firm. */
export const selectMemberName = (view, scope, userId) =>
  userId && view.find("memberships", { userId, scope }).map(memberName).at(-1);

/** A job that has not started counts as unassigned once its technician's membership has ended. */
export const selectTechnicianName = (view, { scope, technicianId, technicianName, startedAt }) => {
  if (startedAt) return selectMemberName(view, scope, technicianId) ?? technicianName;
  if (!technicianId) return undefined;
  const [membership] = view.find("memberships", { userId: technicianId, scope, status: "active" });
  return membership && memberName(membership);
};

export const selectSites = (view, customerId) =>
  alphabetical(view.find("properties", { customerId }));

/** The working equipment at one site, or at each of a list. */
export const selectSiteItems = (view, propertyId) =>
  alphabetical(findItems(view, { propertyId, retiredDate: null }));

export const idsOf = (rows, field = "id") => unique(rows.map((row) => row[field]));

export const selectCustomerCount = (view, scope) => view.find("customers", { scope }).length;

export const selectJobItems = (view, job) => view.find("items", { id: job.itemIds });

/** The job that an outbox entry changes, directly or through one of its lines or notes. */
export const selectJobOfEntry = (view, { input }) => {
  const { jobId } = view.get("jobLines", input.id) ?? view.get("jobNotes", input.id) ?? input;
  return view.get("jobs", jobId ?? input.id);
};
