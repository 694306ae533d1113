export const up = (knex) =>
  knex.raw(`
    alter table "errands" add "accountId" uuid;
    create index on "errands" ("accountId", "runAt");

    create table "mailBuckets" (
      "id" uuid primary key,
      "accountId" uuid not null,
      "refilledAt" timestamptz not null
    );
    create index on "mailBuckets" ("accountId");
    create index on "mailBuckets" ("refilledAt");`);

export const down = (knex) =>
  knex.raw(`drop table "mailBuckets"; alter table "errands" drop "accountId"`);
