// A visit is `{ id, scheduledAt, durationMinutes, technicianId }`. A job's own fields of those names
// are its first visit, and `furtherVisits` holds the others.
import { dateIn, later, MINUTE, shiftInstant } from "../../utils/dates.js";
import { sortedBy, unique } from "../../utils/lists.js";

export const DEFAULT_DURATION_MINUTES = 60;
export const MAX_VISITS = 30;

/** A technician may finish a job this long before the time of their visit, on the same day. */
const EARLY_VISIT_MS = 8 * 60 * MINUTE;

/** The statuses of a job whose visits occupy their technicians. */
export const BOOKED_STATUSES = ["scheduled", "in_progress"];

export const getFirstVisitId = (job) => job.firstVisitId ?? job.id;

/** Returns the visits of `job`, earliest first, less those that a completed job did not need. */
export const listVisits = (job) => {
  const { scheduledAt, technicianId, furtherVisits, completedDate, signedAt } = job;
  if (!scheduledAt) return [];
  const durationMinutes = job.durationMinutes ?? DEFAULT_DURATION_MINUTES;
  const first = { id: getFirstVisitId(job), scheduledAt, durationMinutes, technicianId };
  if (!furtherVisits?.length) return [first];
  return sortedBy([first, ...furtherVisits], (visit) => visit.scheduledAt).filter(
    (visit, index) =>
      index === 0 || !completedDate || shiftInstant(visit.scheduledAt, -EARLY_VISIT_MS) <= signedAt,
  );
};

/** True also for the technician of a job that has no visit yet. */
export const isAssignedTo = (job, userId) =>
  job.technicianId === userId ||
  (job.furtherVisits ?? []).some(({ technicianId }) => technicianId === userId);

/** Returns the visits of `job` up to and including `lastDate`, each with its `date` in `timeZone`. */
export const listVisitsUntil = (job, lastDate, timeZone) =>
  listVisits(job)
    .map((visit) => ({ ...visit, date: dateIn(visit.scheduledAt, timeZone) }))
    .filter(({ date }) => date <= lastDate);

export const listTechnicianIds = (job, visits = listVisits(job)) =>
  unique([job, ...visits].flatMap(({ technicianId }) => technicianId ?? []));

export const getVisitEnd = ({ scheduledAt, durationMinutes }) =>
  shiftInstant(scheduledAt, durationMinutes * MINUTE);

/** True for two visits of one technician that overlap. One may start as the other ends. */
export const isClash = (visit, other) =>
  visit.id !== other.id &&
  Boolean(visit.technicianId) &&
  visit.technicianId === other.technicianId &&
  (visit.scheduledAt < other.scheduledAt
    ? other.scheduledAt < getVisitEnd(visit)
    : visit.scheduledAt < getVisitEnd(other));

/** Returns those of one technician's `visits`, given earliest first, that overlap another. */
export const listClashingVisits = (visits) => {
  let busyUntil = "";
  return visits.filter((visit, index) => {
    const end = getVisitEnd(visit);
    const overlaps = visit.scheduledAt < busyUntil || visits[index + 1]?.scheduledAt < end;
    busyUntil = later(busyUntil, end);
    return overlaps;
  });
};

/** `period` is `{ start, end }`, two instants of which the second is excluded. */
export const isInPeriod = ({ scheduledAt }, { start, end }) =>
  start <= scheduledAt && scheduledAt < end;

/** Returns the job's visits in the period `day` or, failing those, its next or else its last one. */
export const listCurrentVisits = (job, day) => {
  const visits = listVisits(job);
  if (visits.length < 2) return visits;
  const visitsOfDay = visits.filter((visit) => isInPeriod(visit, day));
  if (visitsOfDay.length) return visitsOfDay;
  return [visits.find(({ scheduledAt }) => scheduledAt >= day.end) ?? visits.at(-1)];
};

/** True for an unfinished job that has a visit on `day`, was started on it, or has no visit left. */
export const isDueOn = (job, day) =>
  BOOKED_STATUSES.includes(job.status) &&
  (job.startedAt >= day.start ||
    listCurrentVisits(job, day).every(({ scheduledAt }) => scheduledAt < day.end));
