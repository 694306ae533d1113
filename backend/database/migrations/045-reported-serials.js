import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";

export const up = async (knex) => {
  await knex.raw(`alter table "serviceRecords" add "reportedSerial" text`);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) => knex.raw(`alter table "serviceRecords" drop "reportedSerial"`);
