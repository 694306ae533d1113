import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

const publicLinks = recordTable(
  "publicLinks",
  `"kind" text not null,
   "jobId" uuid,
   "customerId" uuid,
   "inspectionId" uuid,
   "params" jsonb not null,
   "createdBy" uuid,
   "membershipId" uuid,
   "capability" text,
   "mailId" uuid,
   "expiresAt" timestamptz,
   "revokedAt" timestamptz,
   "usedAt" timestamptz`,
  {
    jobId: "jobs",
    customerId: "customers",
    inspectionId: "inspections",
    createdBy: "users",
    membershipId: "memberships",
  },
);

/** `id` is the token's hash, and `email` the address that it was mailed to. */
const linkTokens = `
  create table "linkTokens" (
    "id" text primary key,
    "linkId" uuid not null references "publicLinks" on delete cascade,
    "email" text
  );
  create index on "linkTokens" ("linkId");`;

const signatureColumns = `alter table "jobSignatures" add "method" text, add "visitDate" date;`;

export const up = async (knex) => {
  await knex.raw(publicLinks + linkTokens + signatureColumns);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    drop table "linkTokens", "publicLinks";
    alter table "jobSignatures" drop "method", drop "visitDate";`);
