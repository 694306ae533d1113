// A receipt's id starts with its user's id, so the primary key already finds a user's receipts.
export const up = (knex) => knex.raw(`alter table "receipts" drop column "userId"`);

export const down = (knex) =>
  knex.raw(`
    alter table "receipts" add column "userId" uuid;
    update "receipts" set "userId" = split_part("id", '/', 1)::uuid;
    alter table "receipts" alter column "userId" set not null;
    create index on "receipts" ("userId");
  `);
