import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";

const TABLES = ["items", "warranties", "serviceRecords"];

export const up = async (knex) => {
  for (const table of TABLES) await knex.raw(`alter table "${table}" add "precision" jsonb`);
  await scheduleFeedRebuild(knex);
};

export const down = async (knex) => {
  for (const table of TABLES) await knex.raw(`alter table "${table}" drop "precision"`);
};
