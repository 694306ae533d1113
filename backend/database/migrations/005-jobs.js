import { recordTable } from "../recordTable.js";

const profiles = `
  alter table "businesses"
    add "logoKey" uuid,
    add "address" text,
    add "phone" text,
    add "email" text,
    add "licenseNumber" text,
    add "taxNumber" text,
    add "invoiceTerms" text,
    add "lastInvoice" integer not null default 0;
  alter table "customers" add "notes" text;`;

const jobs = recordTable(
  "jobs",
  `"businessId" uuid not null,
   "customerId" uuid not null,
   "propertyId" uuid,
   "itemIds" jsonb not null,
   "problem" text,
   "status" text not null check ("status" in
     ('requested', 'scheduled', 'in_progress', 'completed', 'invoiced', 'cancelled')),
   "scheduledAt" timestamptz,
   "technicianId" uuid,
   "notes" text not null,
   "photoKeys" jsonb not null,
   "taxRate" numeric not null check ("taxRate" between 0 and 1),
   "currency" char(3) not null,
   "total" numeric(14, 2) not null check ("total" >= 0),
   "contentDigest" text not null,
   "signatureKey" uuid,
   "signerName" text,
   "signedAt" timestamptz,
   "signedDigest" text,
   "startedAt" timestamptz,
   "completedDate" date,
   "invoiceId" uuid,
   "invoiceNumber" text,
   "closedAt" timestamptz,
   "archived" boolean not null,
   check (("status" = 'invoiced') = ("invoiceNumber" is not null)),
   check ("status" <> 'invoiced' or "signedDigest" is not distinct from "contentDigest")`,
  { businessId: "businesses", customerId: "customers", propertyId: "properties" },
);

const lines = recordTable(
  "jobLines",
  `"jobId" uuid not null,
   "itemId" uuid,
   "position" integer not null,
   "kind" text not null check ("kind" in ('part', 'labour')),
   "description" text not null,
   "quantity" numeric not null check ("quantity" > 0),
   "unitPrice" numeric(14, 2) not null check ("unitPrice" >= 0)`,
  { jobId: "jobs", itemId: "items" },
);

const notes = recordTable(
  "jobNotes",
  `"jobId" uuid not null,
   "text" text not null,
   "internal" boolean not null,
   "createdBy" uuid not null`,
  { jobId: "jobs" },
);

const work = recordTable(
  "jobWork",
  `"jobId" uuid not null,
   "itemId" uuid not null,
   "summary" text,
   "taskIds" jsonb not null`,
  { jobId: "jobs", itemId: "items" },
);

const signatures = recordTable(
  "jobSignatures",
  `"jobId" uuid not null,
   "signatureKey" uuid not null,
   "signerName" text not null,
   "contentDigest" text not null,
   "terms" jsonb`,
  { jobId: "jobs" },
);

const invoices = recordTable(
  "invoices",
  `"businessId" uuid not null,
   "customerId" uuid not null,
   "jobId" uuid not null,
   "number" text not null,
   "issueDate" date not null,
   "voidedAt" timestamptz,
   "content" jsonb not null,
   unique ("businessId", "number")`,
  { businessId: "businesses", customerId: "customers", jobId: "jobs" },
);

const prices = recordTable(
  "linePrices",
  `"businessId" uuid not null,
   "kind" text not null,
   "description" text not null,
   "unitPrice" numeric(14, 2) not null,
   "currency" char(3) not null,
   "uses" integer not null`,
  { businessId: "businesses" },
);

const indexes = `
  create index on "jobs" ("businessId", "status");
  create index on "jobs" ("archived", "closedAt");
  create index on "jobs" ("technicianId") where "technicianId" is not null;
  create index on "serviceRecords" ("jobId") where "jobId" is not null;`;

export const up = (knex) =>
  knex.raw([profiles, jobs, lines, notes, work, signatures, invoices, prices, indexes].join(""));

export const down = (knex) =>
  knex.raw(`
    drop table "linePrices", "invoices", "jobSignatures", "jobWork", "jobNotes", "jobLines", "jobs";
    drop index "serviceRecords_jobId_idx";
    alter table "customers" drop "notes";
    alter table "businesses" drop "logoKey", drop "address", drop "phone", drop "email",
      drop "licenseNumber", drop "taxNumber", drop "invoiceTerms", drop "lastInvoice";`);
