import { recordTable } from "../recordTable.js";

const MAILS = recordTable(
  "mails",
  `"kind" text not null,
   "membershipId" uuid,
   "handoverId" uuid,
   "problemId" uuid,
   "inspectionId" uuid,
   "jobId" uuid,
   "sequence" integer not null,
   "senderId" uuid,
   "recipientId" uuid,
   "to" text,
   "status" text not null check ("status" in ('queued', 'sent', 'failed', 'cancelled')),
   "sentAt" timestamptz,
   "failure" text,
   "reason" text,
   "dismissedAt" timestamptz,
   "params" jsonb not null,
   "language" text,
   "deduplicationKey" uuid,
   "sendingSince" timestamptz`,
  {
    membershipId: "memberships",
    handoverId: "handovers",
    problemId: "problems",
    inspectionId: "inspections",
    jobId: "jobs",
    senderId: "users",
    recipientId: "users",
  },
);

const RETENTION_INDEX = `
  create index on "mails" ("createdAt")
  where "membershipId" is null and "handoverId" is null and "problemId" is null
    and "inspectionId" is null and "jobId" is null;`;

export const up = (knex) => knex.raw(MAILS + RETENTION_INDEX);

export const down = (knex) =>
  knex.raw(`drop table "mails"; delete from "errands" where "event" = 'mailQueued'`);
