import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional, text } from "../../schema/fieldRules.js";
import { PHOTOS } from "../../schema/fieldTypes.js";
import { hasOneParent, RECORD_PARENTS } from "../equipment/recordParent.js";
import { SNAPSHOT_RULES } from "./snapshot.js";
import { isRequestOpen, REQUEST_STATUSES } from "./status.js";
import { SUBMISSION } from "./submission.js";

const RESTORED = { copies: ["restore"] };
const NOT_COPIED = { copies: [] };

const snapshotFields = Object.entries(SNAPSHOT_RULES).map(([name, rule]) => [
  name,
  { rule, ...RESTORED },
]);

/** A restore brings no firm's job along, and nothing in an export vouches for a submission. */
const getRestoredValues = (request) => ({
  ...(!request.email && isRequestOpen(request) && { status: "withdrawn", scheduledAt: null }),
  submission: request.submission && { ...request.submission, origin: null },
});

/** A home's request for service, to a firm on this server (`businessId`) or to an `email`. */
export const serviceRequests = defineEntity({
  parents: RECORD_PARENTS,
  links: {
    taskId: "tasks",
    problemId: "problems",
    serviceRecordId: "serviceRecords",
    createdBy: "users",
  },
  readers: NO_READERS,
  copies: { ...NO_COPIES, restore: { override: getRestoredValues } },
  exported: true,
  fields: {
    itemId: { rule: optional(id), ...RESTORED },
    propertyId: { rule: optional(id), ...RESTORED },
    taskId: { rule: optional(id), input: true, ...RESTORED },
    problemId: { rule: optional(id), input: true, ...RESTORED },
    description: { rule: text(2000), input: true, ...RESTORED },
    photoKeys: { ...PHOTOS, input: true, ...RESTORED },
    ...Object.fromEntries(snapshotFields),
    businessId: { rule: optional(id), input: true, ...NOT_COPIED },
    email: { rule: optional(email), input: true, ...RESTORED },
    recipientName: { rule: optional(text(80)), input: true, ...RESTORED },
    status: { rule: z.enum(REQUEST_STATUSES), ...RESTORED },
    // It is declined because its firm has closed or has turned requests off.
    isFirmUnavailable: { rule: z.boolean(), default: false, ...RESTORED },
    jobId: { rule: optional(id), ...NOT_COPIED },
    scheduledAt: { rule: optional(instant), ...RESTORED },
    startedAt: { rule: optional(instant), ...RESTORED },
    submission: { ...SUBMISSION, ...RESTORED },
    serviceRecordId: { rule: optional(id), ...RESTORED },
    createdBy: { rule: optional(id), ...NOT_COPIED },
  },
  // The firm's own record of the equipment.
  serverFields: ["firmItemId"],
  holdsPdfs: ["submission"],
  isValid: (request) =>
    hasOneParent(request) && (request.status !== "submitted" || Boolean(request.submission)),
  getExportPath: ({ createdAt }) => [`${createdAt.slice(0, 10)} Service request`],
});
