import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";

export const up = async (knex) => {
  await knex.raw(`create table "feedRebuilds" ("id" text primary key, "progress" jsonb not null)`);
  // Views now derive from the entities' declarations, and consents replace masks.
  await scheduleFeedRebuild(knex);
};

export const down = (knex) => knex.raw(`drop table "feedRebuilds"`);
