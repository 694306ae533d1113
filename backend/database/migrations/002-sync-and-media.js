export const up = (knex) =>
  knex.raw(`
    create table "feedHeads" (
      "id" text primary key,
      "position" bigint not null,
      "mark" text not null,
      "changedAt" timestamptz not null
    );
    create index on "feedHeads" ("changedAt");

    create table "feedMarks" (
      "id" text primary key,
      "audience" text not null
    );
    create index on "feedMarks" ("audience");

    create table "feedEntries" (
      "id" text collate "C" primary key,
      "audience" text collate "C" not null,
      "position" bigint not null,
      "table" text not null,
      "rowId" uuid not null,
      "json" text
    );
    create index on "feedEntries" ("audience", "position");

    create table "receipts" (
      "id" text collate "C" primary key,
      "userId" uuid not null,
      "replayInput" jsonb
    );
    create index on "receipts" ("userId");

    create table "databaseRestores" (
      "id" uuid primary key,
      "restoredAt" timestamptz not null,
      "skipCount" integer not null check ("skipCount" > 0)
    );

    create table "tombstones" ("id" uuid primary key);

    create table "errands" (
      "id" uuid primary key,
      "event" text not null,
      "payload" jsonb not null,
      "heardBy" jsonb not null,
      "attempts" integer not null,
      "runAt" timestamptz not null
    );
    create index on "errands" ("runAt");

    create table "media" (
      "id" uuid primary key,
      "createdAt" timestamptz not null,
      "uploaderId" uuid not null,
      "storedAs" uuid not null,
      "name" text not null,
      "mime" text not null,
      "sizeBytes" integer not null check ("sizeBytes" > 0),
      "attached" boolean not null
    );
    create index on "media" ("uploaderId");
    create index on "media" ("attached", "createdAt");

    create table "mediaLinks" (
      "id" text primary key,
      "mediaKey" uuid not null references "media" deferrable initially deferred,
      "table" text not null,
      "rowId" uuid not null
    );
    create index on "mediaLinks" ("mediaKey");

    create table "storageUse" (
      "id" uuid primary key,
      "bytes" bigint not null
    );
  `);

export const down = (knex) =>
  knex.raw(`drop table "storageUse", "mediaLinks", "media", "errands", "tombstones", "receipts",
    "databaseRestores", "feedEntries", "feedMarks", "feedHeads"`);
