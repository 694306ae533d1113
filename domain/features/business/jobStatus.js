import { refused } from "../../errors/refusal.js";

export const OPEN_STATUSES = ["requested", "scheduled", "in_progress", "completed"];

/** How long a closed job stays on the firm's devices. */
export const ARCHIVE_DAYS = 90;

/** Where a job that is not yet started stands. */
const bookedStatus = ({ scheduledAt }) => (scheduledAt ? "scheduled" : "requested");

/**
 * The state machine. A step may be taken `from` some statuses and leads `to` another. In a status
 * where it is `done` already, taking it again changes nothing. `tooSoon` is the refusal for a job
 * that has not come far enough.
 */
const STEPS = {
  book: { from: ["requested", "scheduled"], to: bookedStatus, done: ["in_progress", "completed"] },
  start: { from: ["requested", "scheduled"], to: () => "in_progress", done: ["in_progress"] },
  change: { from: OPEN_STATUSES },
  sign: { from: ["in_progress", "completed"], tooSoon: "job_not_started" },
  complete: {
    from: ["in_progress", "completed"],
    to: () => "completed",
    done: ["invoiced"],
    tooSoon: "job_not_started",
    signed: true,
  },
  invoice: {
    from: ["completed"],
    to: () => "invoiced",
    done: ["invoiced"],
    tooSoon: "job_not_completed",
    signed: true,
  },
  cancel: { from: [...OPEN_STATUSES, "invoiced"], to: () => "cancelled", done: ["cancelled"] },
  reissue: {
    from: ["invoiced", "cancelled"],
    to: (job) =>
      job.completedDate ? "completed" : job.startedAt ? "in_progress" : bookedStatus(job),
    tooSoon: "job_not_invoiced",
  },
};

/** A signature counts only while the job still says what was signed. */
export const isSigned = (job) => job.signedDigest === job.contentDigest;

export const isOpen = (job) => OPEN_STATUSES.includes(job.status);

/** A note that an invoice was issued with stays as the customer saw it. */
export const isNoteFrozen = (job, { internal, createdAt }) =>
  job.status === "invoiced" && !internal && createdAt <= job.closedAt;

/** So does a photo. Photos are only appended, so the invoice's are the job's first. */
export const isPhotoFrozen = ({ status, photoKeys, invoicedPhotoCount }, mediaKey) =>
  status === "invoiced" && photoKeys.slice(0, invoicedPhotoCount ?? Infinity).includes(mediaKey);

/** The code of why a step cannot be taken now, or null if it can. */
export const obstacleTo = (step, job) => {
  const { from, done = [], tooSoon = "job_completed", signed } = STEPS[step];
  if (done.includes(job.status)) return null;
  if (!from.includes(job.status)) return isOpen(job) ? tooSoon : `job_${job.status}`;
  if (!signed || isSigned(job)) return null;
  return job.signatureKey ? "signature_outdated" : "signature_needed";
};

/** The job after a step. Refuses a step that cannot be taken. */
export const afterStep = (step, job) => {
  const obstacle = obstacleTo(step, job);
  if (obstacle) throw refused(obstacle);
  const { from, to } = STEPS[step];
  return to && from.includes(job.status) ? { ...job, status: to(job) } : job;
};

/** The office's pile that an open job lies on. */
export const queueOf = (job) => {
  if (job.status === "requested") return "requested";
  if (job.status === "scheduled") return "upcoming";
  return isSigned(job) ? "toInvoice" : "awaitingSignature";
};
