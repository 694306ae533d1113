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

/** Each mail that an event's listener had yet to send. Its own composer decides if it still goes. */
const SELECT_PENDING_MAILS = `
  select
    coalesce(membership."scope", handover."scope", problem."scope", inspection."scope", recipient."scope"),
    listener."kind", membership."id", handover."id", problem."id", inspection."id", recipient."id",
    coalesce(membership."invitedBy", handover."sellerId"),
    coalesce(recipient."email", membership."inviteEmail", handover."buyerEmail"),
    jsonb_strip_nulls(jsonb_build_object('status', "payload" -> 'status', 'scopeName', "payload" -> 'scopeName')),
    coalesce("payload" ->> 'language', seller."language")
  from "errands" errand
    join (values
      ('invited', 'mailInvitation', 'invitation'),
      ('handoverOffered', 'mailBuyer', 'handoverOffer'),
      ('handoverMoved', 'mailOwner', 'handoverUpdate'),
      ('inspectionShared', 'mailInspection', 'inspection'),
      ('problemReported', 'mailProblem', 'problem'),
      ('tenantRemoved', 'mailTenancyEnd', 'tenancyEnd')
    ) listener ("event", "name", "kind")
      on listener."event" = errand."event" and not errand."heardBy" @> to_jsonb(listener."name")
    left join "memberships" membership on membership."id" = ("payload" ->> 'membershipId')::uuid
    left join "handovers" handover on handover."id" = ("payload" ->> 'handoverId')::uuid
    left join "problems" problem on problem."id" = ("payload" ->> 'problemId')::uuid
    left join "inspections" inspection on inspection."id" = ("payload" ->> 'inspectionId')::uuid
    left join "users" seller on seller."id" = handover."sellerId"
    left join "users" recipient
      on recipient."id" = coalesce("payload" ->> 'userId', "payload" ->> 'ownerId')::uuid
  where recipient."id" is not null or membership."id" is not null
    or (listener."kind" = 'handoverOffer' and handover."id" is not null)`;

// A later migration of this transaction cannot alter a table that has deferred checks pending.
const QUEUE_PENDING_MAILS = `
  with "queued" as (
    insert into "mails" ("id", "createdAt", "sequence", "status", "scope", "kind", "membershipId",
      "handoverId", "problemId", "inspectionId", "recipientId", "senderId", "to", "params", "language")
    select gen_random_uuid(), now(), 1, 'queued', * from (${SELECT_PENDING_MAILS}) "pending"
    returning "id")
  insert into "errands" ("id", "event", "payload", "heardBy", "attempts", "runAt")
  select gen_random_uuid(), 'mailQueued', jsonb_build_object('mailId', "id"), '[]', 0, 'epoch'
  from "queued";
  set constraints all immediate; set constraints all deferred;`;

export const up = (knex) => knex.raw(MAILS + RETENTION_INDEX + QUEUE_PENDING_MAILS);

export const down = (knex) =>
  knex.raw(`drop table "mails"; delete from "errands" where "event" = 'mailQueued'`);
