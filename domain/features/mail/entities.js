import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional, text } from "../../schema/fieldRules.js";
import { getRecordFilter, MAX_REASON_LENGTH, needsAttention, RECORD_TABLES } from "./mails.js";

const recordFields = Object.keys(RECORD_TABLES).map((name) => [name, { rule: optional(id) }]);

/** Devices hold a mail with its record. One that has no record matters to them only if it fails. */
const isArchived = async (db, mail) =>
  getRecordFilter(mail) ? (await db.get("jobs", mail.jobId))?.archived : !needsAttention(mail);

/** The state of one outgoing mail. It is composed when it is sent, and its content is not stored. */
export const mails = defineEntity({
  parents: { ...RECORD_TABLES, recipientId: "users" },
  links: { senderId: "users" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    kind: { rule: z.string() },
    ...Object.fromEntries(recordFields),
    // Orders the mails of one kind about one record.
    sequence: { rule: z.int() },
    senderId: { rule: optional(id) },
    recipientId: { rule: optional(id) },
    // With a `recipientId`, this is null until the first attempt has read that user's address.
    to: { rule: optional(email) },
    status: { rule: z.enum(["queued", "sent", "failed", "cancelled"]) },
    sentAt: { rule: optional(instant) },
    // The error code of the last attempt, and the mail server's reply to it.
    failure: { rule: optional(z.string()) },
    reason: { rule: optional(text(MAX_REASON_LENGTH)) },
    dismissedAt: { rule: optional(instant) },
  },
  serverFields: ["params", "language", "deduplicationKey", "sendingSince"],
  isArchived,
});
