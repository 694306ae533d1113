import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

// "businessId" and "jobId" have no foreign keys: a request outlives the firm that it went to.
const serviceRequests = recordTable(
  "serviceRequests",
  `"itemId" uuid,
   "propertyId" uuid,
   "taskId" uuid,
   "problemId" uuid,
   "description" text not null,
   "photoKeys" jsonb not null,
   "preferredTimes" text,
   "senderName" text not null,
   "senderEmail" text not null,
   "senderPhone" text,
   "address" text,
   "unitLabel" text,
   "equipment" jsonb,
   "businessId" uuid,
   "email" text,
   "recipientName" text,
   "status" text not null,
   "isFirmUnavailable" boolean not null,
   "jobId" uuid,
   "firmItemId" uuid,
   "scheduledAt" timestamptz,
   "startedAt" timestamptz,
   "submission" jsonb,
   "serviceRecordId" uuid,
   "createdBy" uuid,
   check (num_nonnulls("itemId", "propertyId") = 1)`,
  {
    itemId: "items",
    propertyId: "properties",
    taskId: "tasks",
    problemId: "problems",
    serviceRecordId: "serviceRecords",
    createdBy: "users",
  },
);

const addRequestReference = (table) => `
  alter table "${table}" add "serviceRequestId" uuid references "serviceRequests"
    deferrable initially deferred;
  create index on "${table}" ("serviceRequestId") where "serviceRequestId" is not null;`;

const columns = `
  create index on "serviceRequests" ("jobId") where "jobId" is not null;
  create index on "serviceRequests" ("businessId") where "businessId" is not null;
  ${addRequestReference("mails")} ${addRequestReference("publicLinks")}
  alter table "businesses" add "acceptsRequests" boolean not null default true;
  alter table "jobs" add "request" jsonb;
  alter table "contacts" add "firmId" uuid;
  alter table "serviceRecords" add "origin" text;
  alter table "deliveries" add "businessId" uuid;
  create index on "deliveries" ("businessId", "propertyId");`;

const firmsOfReports = `
  update "deliveries" delivery set "businessId" = job."businessId"
  from "jobs" job where job."id" = delivery."jobId";

  update "contacts" contact set "firmId" = delivery."businessId"
  from "serviceRecords" entry join "deliveries" delivery on delivery."jobId" = entry."jobId"
  where entry."scope" = contact."scope" and contact."propertyId" is not null
    and contact."removedAt" is null and delivery."businessId" is not null
    and (contact."formerNames" || to_jsonb(contact."name")) @> to_jsonb(entry."provider");`;

/** A restored export has job ids of its own, which name no job or report on this server. */
const SIGNED_JOB_IDS = `
  select "id"::text from "jobs" where "completedDate" is not null
  union select "jobId"::text from "deliveries"`;

const originsOfSignedJobs = `
  update "serviceRecords" set "origin" = 'firm' where "jobId"::text in (${SIGNED_JOB_IDS});
  update "trashedRecords" set "values" = "values" || '{"origin": "firm"}'
  where "table" = 'serviceRecords' and "values" ->> 'jobId' in (${SIGNED_JOB_IDS});`;

export const up = async (knex) => {
  await knex.raw(`
    ${serviceRequests} ${columns} ${firmsOfReports} ${originsOfSignedJobs}
    set constraints all immediate;
    set constraints all deferred;`);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'serviceRequests';
    alter table "mails" drop "serviceRequestId";
    alter table "publicLinks" drop "serviceRequestId";
    drop table "serviceRequests";
    alter table "businesses" drop "acceptsRequests";
    alter table "jobs" drop "request";
    alter table "contacts" drop "firmId";
    alter table "serviceRecords" drop "origin";
    alter table "deliveries" drop "businessId";`);
