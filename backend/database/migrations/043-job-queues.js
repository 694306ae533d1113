const INSERT_JOBS = `
  insert into "errands" ("id", "heardBy", "attempts", "queue", "event", "payload", "accountId", "runAt")
  select gen_random_uuid(), '[]', 0,`;

export const up = (knex) =>
  knex.raw(`
    alter table "errands" add "queue" text not null default 'default';
    drop index "errands_accountId_runAt_idx";
    create index on "errands" ("queue", "accountId", "runAt");

    ${INSERT_JOBS} 'texts', 'textPending',
      jsonb_build_object('mediaKey', "id", 'startIndex', jsonb_array_length("pages")),
      "uploaderId", "runAt"
    from "textJobs" join "fileTexts" using ("id");
    drop table "textJobs";

    delete from "errands" where "event" = 'paperChanged';
    ${INSERT_JOBS} 'papers', 'paperChanged', jsonb_build_object('paperId', "id"),
      split_part("scope", ':', 2)::uuid, "createdAt"
    from "papers" where "reading" is null;
    drop index "papers_createdAt_idx";`);

export const down = (knex) =>
  knex.raw(`
    create index on "papers" ("createdAt") where "reading" is null;

    create table "textJobs" (
      "id" uuid primary key references "fileTexts" deferrable initially deferred,
      "uploaderId" uuid not null,
      "failureCount" integer not null,
      "runAt" timestamptz not null
    );
    create index on "textJobs" ("uploaderId", "runAt");
    insert into "textJobs"
    select "id", "uploaderId", 0, "createdAt" from "media" join "fileTexts" using ("id")
    where "status" = 'pending';
    set constraints all immediate; set constraints all deferred;

    delete from "errands" where "queue" <> 'default';
    alter table "errands" drop "queue";
    create index on "errands" ("accountId", "runAt");`);
