import { recordTable } from "../recordTable.js";

const contacts = recordTable(
  "contacts",
  `"propertyId" uuid,
   "businessId" uuid,
   "name" text not null,
   "formerNames" jsonb not null,
   "trade" text,
   "phone" text,
   "email" text,
   "removedAt" timestamptz,
   check (num_nonnulls("propertyId", "businessId") = 1)`,
  { propertyId: "properties", businessId: "businesses" },
);

const claims = recordTable(
  "claims",
  `"itemId" uuid not null,
   "warrantyId" uuid,
   "fault" text not null,
   "faultDate" date not null,
   "photoKeys" jsonb not null,
   "status" text not null,
   "reference" text,
   "sentDate" date,
   "closedDate" date,
   "notes" text`,
  { itemId: "items", warrantyId: "warranties" },
);

/** Each firm whose report is already in a home becomes a contact of that home. */
const firmContacts = `
  insert into "contacts"
    ("id", "scope", "createdAt", "propertyId", "name", "formerNames", "phone", "email")
  select distinct on (item."propertyId", entry."provider")
    gen_random_uuid(), entry."scope", entry."createdAt", item."propertyId", entry."provider",
    '[]'::jsonb, firm."phone", firm."email"
  from "serviceRecords" entry
    join "items" item on item."id" = entry."itemId"
    join "jobs" job on job."id" = entry."jobId" and job."scope" <> entry."scope"
    join "businesses" firm on firm."id" = job."businessId"
  where entry."provider" is not null
  order by item."propertyId", entry."provider", entry."createdAt" desc;`;

export const up = (knex) =>
  knex.raw(`
    alter table "warranties"
      add column "phone" text,
      add column "policyNumber" text,
      add column "coverage" text;
    ${contacts} ${claims} ${firmContacts}
    set constraints all immediate;
    set constraints all deferred;`);

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'claims';
    drop table "claims", "contacts";
    alter table "warranties" drop column "phone", drop column "policyNumber", drop column "coverage";`);
