const TABLES = `
  create table "fileTexts" (
    "id" uuid primary key references "media" deferrable initially deferred,
    "status" text not null check ("status" in ('pending', 'ready', 'none')),
    "problem" text check ("problem" in ('encrypted', 'damaged', 'page_limit')),
    "pageCount" integer,
    "pages" jsonb not null
  );

  create table "textJobs" (
    "id" uuid primary key references "fileTexts" deferrable initially deferred,
    "uploaderId" uuid not null,
    "failureCount" integer not null,
    "runAt" timestamptz not null
  );
  create index on "textJobs" ("uploaderId", "runAt");`;

// A later migration of this transaction cannot alter a table that has deferred checks pending.
const QUEUE_STORED_FILES = `
  insert into "fileTexts" ("id", "status", "pages")
  select "id", 'pending', '[]' from "media" where "id" in (select "mediaKey" from "documents");
  insert into "textJobs" ("id", "uploaderId", "failureCount", "runAt")
  select "id", "uploaderId", 0, "createdAt" from "media" join "fileTexts" using ("id");
  set constraints all immediate; set constraints all deferred;`;

export const up = (knex) => knex.raw(TABLES + QUEUE_STORED_FILES);

export const down = (knex) => knex.raw(`drop table "textJobs", "fileTexts"`);
