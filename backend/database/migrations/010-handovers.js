import { recordTable } from "../recordTable.js";

const handovers = recordTable(
  "handovers",
  `"propertyId" uuid not null,
   "propertyName" text not null,
   "address" text,
   "sellerId" uuid not null,
   "sellerName" text not null,
   "buyerEmail" text not null,
   "itemIds" jsonb not null,
   "extras" jsonb not null,
   "status" text not null check ("status" in ('offered', 'accepted', 'declined', 'withdrawn'))`,
  { propertyId: "properties", sellerId: "users" },
);

const sales = `
  alter table "properties" add "soldAt" timestamptz;
  alter table "documents" add "jobId" uuid;`;

// Deleting an account looks for the rows that name its user.
const authors = `
  create index on "items" ("createdBy");
  create index on "jobs" ("technicianId");`;

export const up = (knex) => knex.raw(handovers + sales + authors);

export const down = (knex) =>
  knex.raw(`
    drop table "handovers";
    alter table "properties" drop "soldAt";
    alter table "documents" drop "jobId";
    drop index "items_createdBy_idx", "jobs_technicianId_idx"`);
