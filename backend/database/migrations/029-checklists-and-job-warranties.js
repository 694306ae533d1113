import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

const CHECKLISTS = recordTable(
  "checklists",
  `"businessId" uuid not null,
   "name" text not null,
   "types" jsonb not null,
   "points" jsonb not null,
   "starterKey" text`,
  { businessId: "businesses" },
);

const JOB_CHECKLISTS = recordTable(
  "jobChecklists",
  `"jobId" uuid not null,
   "itemId" uuid,
   "name" text not null,
   "points" jsonb not null,
   "removed" boolean not null`,
  { jobId: "jobs", itemId: "items" },
);

const COLUMNS = `
  alter table "serviceRecords" add "readings" jsonb;
  alter table "businesses" add "workWarrantyMonths" integer;
  alter table "jobs" add "workWarrantyMonths" integer;
  alter table "jobWork" add "equipmentWarrantyMonths" integer;
  alter table "warranties" add "jobId" uuid, add "coversWork" boolean not null default false;
  create index on "warranties" ("jobId") where "jobId" is not null;`;

export const up = async (knex) => {
  await knex.raw(CHECKLISTS + JOB_CHECKLISTS + COLUMNS);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'jobChecklists';
    drop table "jobChecklists", "checklists";
    alter table "serviceRecords" drop "readings";
    alter table "businesses" drop "workWarrantyMonths";
    alter table "jobs" drop "workWarrantyMonths";
    alter table "jobWork" drop "equipmentWarrantyMonths";
    alter table "warranties" drop "jobId", drop "coversWork";`);
