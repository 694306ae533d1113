// Existing receipts have no outbox, so they are never swept.
export const up = (knex) =>
  knex.raw(`
    alter table "receipts" add "outboxId" uuid, add "maxEpoch" integer, add "savedAt" timestamptz;
    create index on "receipts" ("outboxId", "savedAt");

    create table "outboxes" (
      "id" uuid primary key,
      "userId" uuid not null,
      "sweptEpoch" integer not null
    );
    create index on "outboxes" ("userId");
  `);

export const down = (knex) =>
  knex.raw(`
    drop table "outboxes";
    alter table "receipts" drop "outboxId", drop "maxEpoch", drop "savedAt";
  `);
