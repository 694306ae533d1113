export const MAX_REASON_LENGTH = 500;

/** Field → table, for the records that a mail can be about. A mail names at most one. */
export const RECORD_TABLES = {
  membershipId: "memberships",
  handoverId: "handovers",
  problemId: "problems",
  inspectionId: "inspections",
  jobId: "jobs",
  serviceRequestId: "serviceRequests",
};

export const getRecordField = (mail) => Object.keys(RECORD_TABLES).find((name) => mail[name]);

/** Returns the condition that selects the mails about the same record as `mail`, or null. */
export const getRecordFilter = (mail) => {
  const field = getRecordField(mail);
  return field ? { [field]: mail[field] } : null;
};

export const needsAttention = ({ status, dismissedAt }) => status === "failed" && !dismissedAt;

/** Returns the newest of `mails`, which are of one kind and about one record, or null. */
export const findLatestMail = (mails) =>
  mails.reduce((latest, mail) => (latest?.sequence > mail.sequence ? latest : mail), null);
