import { z } from "zod";
import { maintainerAudience, tenancyAudience } from "../../access/audiences.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional, text } from "../../schema/fieldRules.js";
import { getRecordFilter, MAX_REASON_LENGTH, needsAttention, RECORD_TABLES } from "./mails.js";

const FOR_SENDER = { readers: ["addressee"] };
const SCOPE_ONLY = { readers: [] };

const recordFields = Object.keys(RECORD_TABLES).map((name) => [
  name,
  { rule: optional(id), ...FOR_SENDER },
]);

/** Tenants see whether their problem report was mailed, but not the landlord's address. */
const findReportingTenancy = async (db, { problemId }) => {
  const tenancyId = (await db.get("problems", problemId))?.tenancyId;
  return tenancyId ? [{ audience: tenancyAudience(tenancyId) }] : [];
};

const findSendingMaintainer = async (db, { scope, senderId: userId }) => {
  const where = { userId, scope, role: "maintainer", status: "active" };
  const members = userId ? await db.find("memberships", where) : [];
  return members.map((member) => ({ audience: maintainerAudience(member.id) }));
};

/** Devices hold a mail with its record. One that has no record matters to them only if it fails. */
const isArchived = async (db, mail) =>
  getRecordFilter(mail) ? (await db.get("jobs", mail.jobId))?.archived : !needsAttention(mail);

/** The state of one outgoing mail. It is composed when it is sent, and its content is not stored. */
export const mails = defineEntity({
  parents: { ...RECORD_TABLES, recipientId: "users" },
  links: { senderId: "users" },
  readers: { ...NO_READERS, addressee: { filter: ({ problemId }) => Boolean(problemId) } },
  copies: NO_COPIES,
  exported: true,
  fields: {
    kind: { rule: z.string(), ...FOR_SENDER },
    ...Object.fromEntries(recordFields),
    // Orders the mails of one kind about one record.
    sequence: { rule: z.int(), ...FOR_SENDER },
    senderId: { rule: optional(id), ...FOR_SENDER },
    recipientId: { rule: optional(id), ...SCOPE_ONLY },
    // With a `recipientId`, this is null until the first attempt has read that user's address.
    to: { rule: optional(email), ...SCOPE_ONLY },
    status: { rule: z.enum(["queued", "sent", "failed", "cancelled"]), ...FOR_SENDER },
    sentAt: { rule: optional(instant), ...FOR_SENDER },
    // The error code of the last attempt, and the mail server's reply to it.
    failure: { rule: optional(z.string()), ...FOR_SENDER },
    reason: { rule: optional(text(MAX_REASON_LENGTH)), ...SCOPE_ONLY },
    dismissedAt: { rule: optional(instant), ...FOR_SENDER },
  },
  serverFields: ["params", "language", "deduplicationKey", "sendingSince"],
  isArchived,
  findAddressees: async (db, mail) => [
    ...(await findReportingTenancy(db, mail)),
    ...(await findSendingMaintainer(db, mail)),
  ],
});
