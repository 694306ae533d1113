import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";

const COLUMNS = `
  alter table "jobs"
    add "durationMinutes" integer not null default 60,
    add "firstVisitId" uuid,
    add "furtherVisits" jsonb not null default '[]',
    add "confirmsVisits" boolean not null default false;
  alter table "businesses" add "timeZone" text;`;

/** A firm takes the time zone of its longest-standing admin. */
const TIME_ZONES = `
  update "businesses" firm set "timeZone" = (
    select member."timeZone"
    from "memberships" membership join "users" member on member."id" = membership."userId"
    where membership."scope" = firm."scope" and membership."role" = 'admin'
      and membership."status" = 'active'
    order by membership."createdAt" limit 1);
  set constraints all immediate; set constraints all deferred;`;

export const up = async (knex) => {
  await knex.raw(COLUMNS + TIME_ZONES);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    alter table "jobs"
      drop "durationMinutes", drop "firstVisitId", drop "furtherVisits", drop "confirmsVisits";
    alter table "businesses" drop "timeZone";`);
