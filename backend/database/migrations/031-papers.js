import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

export const up = async (knex) => {
  await knex.raw(`
    ${recordTable("papers", `"files" jsonb not null, "reading" jsonb`)}
    create index on "papers" ("createdAt") where "reading" is null;
    alter table "documents" add "pageKeys" jsonb not null default '[]';`);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    delete from "mediaLinks" where "table" = 'papers';
    drop table "papers";
    alter table "documents" drop "pageKeys";`);
