import { findLatestMail } from "@tendbook/domain/features/mail/mails.js";
import { CONFIRMATION_KIND } from "@tendbook/domain/features/visits/confirmations.js";
import {
  BOOKED_STATUSES,
  isClash,
  isInPeriod,
  listClashingVisits,
  listVisits,
} from "@tendbook/domain/features/visits/visits.js";
import { getLocalPeriod, plusDays } from "@tendbook/domain/utils/dates.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import { selectTechnicianName } from "./business.js";
import { alphabetical } from "./equipment.js";

export const WEEK_DAYS = 7;

const sortEarliestFirst = (entries) => sortedBy(entries, ({ visit }) => visit.scheduledAt);

const selectBookedJobs = (view, scope) => view.find("jobs", { status: BOOKED_STATUSES, scope });

/** The job's technician, or null if they have left the firm. */
export const selectActiveTechnicianId = (view, { scope, technicianId: userId }) =>
  userId && view.find("memberships", { userId, scope, status: "active" }).length ? userId : null;

/** Returns `{ visit, customer }` for each visit that `visit` overlaps. */
export const selectClashes = (view, scope, visit) => {
  if (!visit.scheduledAt || !visit.technicianId) return [];
  const clashes = selectBookedJobs(view, scope).flatMap((job) =>
    listVisits(job)
      .filter((other) => isClash(visit, other))
      .map((other) => ({ visit: other, customer: view.get("customers", job.customerId) })),
  );
  return sortEarliestFirst(clashes);
};

const isPending = (job, visit, day) =>
  BOOKED_STATUSES.includes(job.status) && visit.scheduledAt >= day.start;

export const selectHasClash = (view, job, visit, today) =>
  isPending(job, visit, getLocalPeriod(today, 1)) &&
  Boolean(selectTechnicianName(view, job, visit)) &&
  selectClashes(view, job.scope, visit).length > 0;

/** A cancelled mail had nothing new to say, so the one before it still stands. */
export const selectConfirmation = (view, jobId) =>
  findLatestMail(
    view.find("mails", { jobId, kind: CONFIRMATION_KIND, status: { not: "cancelled" } }),
  );

/** For a week from `today`, this reads only what `startupSnapshot.js` holds. */
const selectWeekJobs = (view, scope, startDate, today) => {
  const completedDate = startDate < today ? { gte: startDate } : today;
  const completedJobs = view.find("jobs", { completedDate, scope, status: { not: "cancelled" } });
  return [...selectBookedJobs(view, scope), ...completedJobs];
};

/** A week from today also has the last visit of each job that is overdue. */
const selectWeekEntries = (view, scope, startDate, today) => {
  const week = getLocalPeriod(startDate, WEEK_DAYS);
  const day = getLocalPeriod(today, 1);
  return selectWeekJobs(view, scope, startDate, today).flatMap((job) => {
    const visits = listVisits(job);
    const isOverdue = !job.completedDate && visits.at(-1)?.scheduledAt < week.start;
    const shownVisits =
      isOverdue && startDate === today
        ? visits.slice(-1)
        : visits.filter((visit) => isInPeriod(visit, week));
    return shownVisits.map((visit) => ({
      id: `${job.id}/${visit.id}`,
      job,
      visit,
      isOverdue,
      isUpcoming: !job.completedDate && visit.scheduledAt >= day.end,
      technicianName: selectTechnicianName(view, job, visit),
    }));
  });
};

const markClashes = (entries, day) => {
  const pendingEntries = entries.filter(({ job, visit }) => isPending(job, visit, day));
  const clashingVisits = listClashingVisits(pendingEntries.map(({ visit }) => visit));
  return entries.map((entry) => ({ ...entry, hasClash: clashingVisits.includes(entry.visit) }));
};

/**
 * Returns the visits of the week from `startDate` by technician, as `{ id, name, entries }`. The
 * unassigned ones, which have no `name`, come first, and then those of `userId`.
 */
export const selectWeek = (view, scope, userId, startDate, today) => {
  const day = getLocalPeriod(today, 1);
  const entriesById = groupBy(
    sortEarliestFirst(selectWeekEntries(view, scope, startDate, today)),
    ({ visit, technicianName }) => (technicianName ? (visit.technicianId ?? technicianName) : ""),
  );
  const groups = [...entriesById].map(([id, entries]) => ({
    id,
    name: entries[0].technicianName ?? "",
    entries: id ? markClashes(entries, day) : entries,
  }));
  return sortedBy(alphabetical(groups), ({ id }) => (!id ? 0 : id === userId ? 1 : 2));
};

export const getWeekEnd = (startDate) => plusDays(startDate, WEEK_DAYS - 1);
