import { OPEN_STATUSES, queueOf } from "@tendbook/domain/features/business/jobStatus.js";
import {
  isAssignedTo,
  isDueOn,
  listCurrentVisits,
} from "@tendbook/domain/features/visits/visits.js";
import { listReferrers } from "@tendbook/domain/schema/registry.js";
import { getLocalPeriod } from "@tendbook/domain/utils/dates.js";
import { groupBy, sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { selectFailedJobIds, selectUnsentJobs } from "../services/reportRequests.js";
import { alphabetical, findItems } from "./equipment.js";

/** Requests, which wait for a date, come before all that have one. */
const soonestJobsFirst = (jobs, day) =>
  sortedBy(jobs, (job) => `${listCurrentVisits(job, day)[0]?.scheduledAt ?? ""} ${job.createdAt}`);

export const newestJobsFirst = (jobs) =>
  sortedBy(jobs, ({ scheduledAt, createdAt }) => scheduledAt ?? createdAt).reverse();

export const selectClosedJobs = (view, scope) =>
  newestJobsFirst(view.find("jobs", { status: ["invoiced", "cancelled"], scope }));

/** The lists of the firm's first screen. They read only what `startupSnapshot.js` holds. */
export const selectStartupJobLists = (view, scope, userId, today) => {
  const day = getLocalPeriod(today, 1);
  const open = soonestJobsFirst(view.find("jobs", { status: OPEN_STATUSES, scope }), day);
  const queues = groupBy(open, queueOf);
  const done = view.find("jobs", { completedDate: today, scope, status: { not: "cancelled" } });
  const todaysJobs = [...open.filter((job) => isDueOn(job, day)), ...soonestJobsFirst(done, day)];
  const isOwnVisit = ({ technicianId }) => technicianId === userId;
  return {
    open,
    mine: open.filter((job) => isAssignedTo(job, userId)),
    today: todaysJobs,
    mineToday: todaysJobs.filter((job) => listCurrentVisits(job, day).some(isOwnVisit)),
    requested: queues.get("requested") ?? [],
    upcoming: queues.get("upcoming") ?? [],
    awaitingSignature: queues.get("awaitingSignature") ?? [],
    toInvoice: queues.get("toInvoice") ?? [],
  };
};

/** The lists of jobs whose report has not gone out. They are unsorted, as most readers only count. */
export const selectReportJobLists = (view, scope) => ({
  toSend: selectUnsentJobs(view, scope),
  sendFailed: view.find("jobs", { id: selectFailedJobIds(view, scope) }),
});

export const memberName = ({ displayName, inviteEmail }) => displayName ?? inviteEmail;

export const selectTeam = (view, scope) =>
  alphabetical(view.find("memberships", { scope, status: "active" }), memberName);

/** Also names someone who has since left the firm. */
export const selectMemberName = (view, scope, userId) =>
  userId && view.find("memberships", { userId, scope }).map(memberName).at(-1);

/** A visit counts as unassigned once its technician has left, unless they had already made it. */
export const selectTechnicianName = (view, job, { technicianId, scheduledAt } = job) => {
  const { scope, startedAt, completedDate } = job;
  const memberships = technicianId ? view.find("memberships", { userId: technicianId, scope }) : [];
  const member = memberships.find(
    ({ status, endedAt }) =>
      status === "active" || completedDate || (startedAt && scheduledAt < endedAt),
  );
  if (member) return memberName(member);
  const hasDeletedAccount = !memberships.length && technicianId === job.technicianId;
  return hasDeletedAccount && scheduledAt === job.scheduledAt ? job.technicianName : undefined;
};

export const selectSites = (view, customerId) =>
  alphabetical(view.find("properties", { customerId }));

/** The working equipment at one site, or at each of a list. */
export const selectSiteItems = (view, propertyId) =>
  alphabetical(findItems(view, { propertyId, retiredDate: null }));

export const idsOf = (rows, field = "id") => unique(rows.map((row) => row[field]));

export const selectCustomerCount = (view, scope) => view.find("customers", { scope }).length;

export const selectJobItems = (view, job) => view.find("items", { id: job.itemIds });

/** The job that an outbox entry changes, directly or through one of its rows, such as a line. */
export const selectJobOfEntry = (view, { input }) => {
  const rows = listReferrers("jobs", "parents").map(({ table }) => view.get(table, input.id));
  const { jobId } = rows.find(Boolean) ?? input;
  return view.get("jobs", jobId ?? input.id);
};
