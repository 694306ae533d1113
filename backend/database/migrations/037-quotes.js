import { recordTable } from "../recordTable.js";

const quotes = recordTable(
  "quotes",
  `"businessId" uuid not null,
   "jobId" uuid not null,
   "number" text not null,
   "revision" integer not null,
   "issueDate" date not null,
   "validUntil" date not null,
   "createdBy" uuid not null,
   "content" jsonb not null,
   "contentDigest" text not null,
   "status" text not null check ("status" in ('open', 'approved', 'declined', 'withdrawn')),
   "answerMethod" text,
   "answerDate" date,
   "signerName" text,
   "signatureKey" uuid,
   "declineReason" text,
   unique ("businessId", "number")`,
  { businessId: "businesses", jobId: "jobs" },
);

export const up = (knex) => knex.raw(`${quotes} alter table "businesses" add "lastQuote" integer`);

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'quotes';
    drop table "quotes";
    alter table "businesses" drop "lastQuote"`);
