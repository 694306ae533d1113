// A receipt now covers many operations, as `sync/receipts.js` describes. Each old one is
// "<userId>/<operationId>".
const PACK_RECEIPTS = `
  create table "packedReceipts" (
    "id" uuid primary key,
    "userId" uuid not null,
    "minId" uuid not null,
    "maxId" uuid not null,
    "operationIds" text not null,
    "replayInputs" jsonb not null
  );

  with "operations" as (
    select split_part("id", '/', 1) as "userId", split_part("id", '/', 2) as "operationId",
      "replayInput", row_number() over (order by "id") / 1000 as "pack"
    from "receipts"
  )
  insert into "packedReceipts"
  select md5("userId" || "pack")::uuid, "userId"::uuid,
    min("operationId")::uuid, max("operationId")::uuid,
    replace(encode(string_agg(uuid_send("operationId"::uuid), ''), 'base64'), chr(10), ''),
    coalesce(
      jsonb_object_agg("operationId", "replayInput") filter (where "replayInput" is not null), '{}')
  from "operations" group by "userId", "pack";

  drop table "receipts";
  alter table "packedReceipts" rename to "receipts";
  create index on "receipts" ("userId", "maxId");`;

const UNPACK_RECEIPTS = `
  create table "singleReceipts" ("id" text collate "C" primary key, "replayInput" jsonb);

  insert into "singleReceipts"
  select "userId" || '/' || "operationId", "replayInputs" -> "operationId"
  from "receipts", decode("operationIds", 'base64') as "bytes",
    generate_series(1, length("bytes"), 16) as "start",
    cast(encode(substr("bytes", "start", 16), 'hex')::uuid as text) as "operationId";

  drop table "receipts";
  alter table "singleReceipts" rename to "receipts";`;

export const up = (knex) =>
  knex.raw(`
    ${PACK_RECEIPTS}
    alter table "feedMarks" add "replacedAt" timestamptz not null default now();
    create index on "feedMarks" ("replacedAt");
    create index "media_storedAs_idx" on "media" ("storedAs");
  `);

export const down = (knex) =>
  knex.raw(`
    drop index "media_storedAs_idx";
    alter table "feedMarks" drop "replacedAt";
    insert into "feedMarks" select "mark", "id" from "feedHeads" on conflict do nothing;
    ${UNPACK_RECEIPTS}
  `);
