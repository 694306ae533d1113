import { recordTable } from "../recordTable.js";

const items = recordTable(
  "items",
  `"propertyId" uuid not null,
   "unitId" uuid,
   "category" text not null
     check ("category" in ('appliance', 'hvac', 'water_heater', 'fixture', 'other')),
   "type" text,
   "name" varchar(80) not null check ("name" <> ''),
   "brand" text,
   "model" varchar(40),
   "serial" varchar(40),
   "room" text,
   "purchaseDate" date,
   "installDate" date,
   "manufactureDate" date,
   "price" numeric(14, 2) check ("price" >= 0),
   "currency" char(3),
   "notes" text,
   "sharedWithTenant" boolean not null,
   "createdBy" uuid,
   "retiredDate" date,
   "deletedAt" timestamptz`,
  { propertyId: "properties", unitId: "units" },
);

const trash = `create index on "items" ("deletedAt") where "deletedAt" is not null;`;

const documents = recordTable(
  "documents",
  `"itemId" uuid not null,
   "type" text not null check ("type" in ('manual', 'receipt', 'warranty', 'photo')),
   "name" text not null,
   "mediaKey" uuid not null,
   "mime" text not null,
   "sizeBytes" integer not null`,
  { itemId: "items", mediaKey: "media" },
);

const warranties = recordTable(
  "warranties",
  `"itemId" uuid not null,
   "provider" text,
   "startDate" date not null,
   "endDate" date check ("endDate" >= "startDate"),
   "lifetime" boolean not null check ("lifetime" = ("endDate" is null)),
   "documentId" uuid`,
  { itemId: "items", documentId: "documents" },
);

const tasks = recordTable(
  "tasks",
  `"itemId" uuid not null,
   "title" text not null,
   "intervalDays" integer check ("intervalDays" between 1 and 3650),
   "intervalMonths" integer check (("intervalMonths" is null) <> ("intervalDays" is null)),
   "leadDays" integer not null check ("leadDays" between 0 and 60),
   "supplies" text,
   "active" boolean not null,
   "firstDueDate" date not null,
   "move" jsonb,
   "nextDueDate" date not null,
   "lastDoneDate" date`,
  { itemId: "items" },
);

const serviceRecords = recordTable(
  "serviceRecords",
  `"itemId" uuid not null,
   "taskId" uuid,
   "jobId" uuid,
   "date" date not null,
   "kind" text not null check ("kind" in ('maintenance', 'repair')),
   "summary" text not null,
   "notes" text,
   "cost" numeric(14, 2) check ("cost" >= 0),
   "currency" char(3),
   "provider" text,
   "photoKeys" jsonb not null`,
  { itemId: "items", taskId: "tasks" },
);

export const up = (knex) =>
  knex.raw(items + trash + documents + warranties + tasks + serviceRecords);

export const down = (knex) =>
  knex.raw(`drop table "serviceRecords", "tasks", "warranties", "documents", "items"`);
