import { recordTable } from "../recordTable.js";

const ITEM_DETAILS = recordTable(
  "itemDetails",
  `"itemId" uuid not null,
   "kind" text not null check ("kind" in ('supply', 'detail')),
   "label" text not null,
   "value" text,
   "taskId" uuid,
   "consents" jsonb`,
  { itemId: "items", taskId: "tasks" },
);

const COLUMNS = `
  alter table "items" add "coverKey" uuid;
  alter table "tasks" add "stocked" boolean not null default false;`;

export const up = (knex) => knex.raw(ITEM_DETAILS + COLUMNS);

export const down = (knex) =>
  knex.raw(`
    drop table "itemDetails";
    alter table "items" drop "coverKey";
    alter table "tasks" drop "stocked";`);
