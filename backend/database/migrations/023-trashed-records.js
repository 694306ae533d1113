import { recordTable } from "../recordTable.js";

const trashedRecords = recordTable(
  "trashedRecords",
  `"itemId" uuid not null,
   "table" text not null,
   "values" jsonb not null,
   "referrers" jsonb not null,
   "mediaKeys" jsonb not null,
   "deletedAt" timestamptz not null`,
  { itemId: "items" },
);

export const up = (knex) =>
  knex.raw(`${trashedRecords} create index on "trashedRecords" ("deletedAt");`);

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'trashedRecords';
    drop table "trashedRecords";`);
