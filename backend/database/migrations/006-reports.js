import { recordTable } from "../recordTable.js";

const reports = recordTable(
  "reports",
  `"jobId" uuid not null,
   "invoiceId" uuid,
   "email" text not null,
   "language" text,
   "timeZone" text,
   "attempt" integer not null,
   "status" text not null check ("status" in ('queued', 'sent', 'failed')),
   "failure" text check (("failure" is not null) = ("status" = 'failed')),
   "reason" text,
   "sentAt" timestamptz`,
  { jobId: "jobs", invoiceId: "invoices" },
);

// No foreign keys: a delivery outlives the firm that sent it and the home that took it.
const deliveries = recordTable(
  "deliveries",
  `"jobId" uuid not null,
   "customerId" uuid not null,
   "edition" text not null,
   "status" text not null check ("status" in ('waiting', 'claimed')),
   "sheet" jsonb check (("sheet" is not null) = ("status" = 'waiting')),
   "pdf" jsonb,
   "claimedBy" uuid,
   "propertyId" uuid,
   "placements" jsonb,
   unique ("jobId", "scope")`,
);

const unclaimed = `create index on "deliveries" ("customerId") where "status" = 'waiting';`;

export const up = (knex) => knex.raw(reports + deliveries + unclaimed);

export const down = (knex) => knex.raw(`drop table "deliveries", "reports"`);
