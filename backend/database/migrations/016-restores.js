import { randomBytes, randomUUID } from "node:crypto";

export const up = async (knex) => {
  await knex.raw(`
    create table "journalKeys" ("id" uuid primary key, "secret" text not null);
    alter table "databaseRestores"
      add "backupAt" timestamptz,
      add "isFinished" boolean not null default true;
    alter table "users" add "restoredBackupAt" timestamptz;
    alter table "memberships" add "editedAt" jsonb;
    alter table "deliveries" add "formerScopes" jsonb;
  `);
  await knex("journalKeys").insert({ id: randomUUID(), secret: randomBytes(32).toString("hex") });
};

export const down = (knex) =>
  knex.raw(`
    alter table "deliveries" drop "formerScopes";
    alter table "memberships" drop "editedAt";
    alter table "users" drop "restoredBackupAt";
    alter table "databaseRestores" drop "backupAt", drop "isFinished";
    drop table "journalKeys";
  `);
