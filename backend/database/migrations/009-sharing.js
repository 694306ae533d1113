import { recordTable } from "../recordTable.js";

const shareLinks = recordTable(
  "shareLinks",
  `"tokenHash" text not null unique,
   "kind" text not null check ("kind" in ('link', 'sticker')),
   "itemIds" jsonb not null,
   "membershipIds" jsonb not null,
   "createdBy" uuid not null,
   "expiresAt" timestamptz,
   "revokedAt" timestamptz`,
  { createdBy: "users" },
);

export const up = (knex) => knex.raw(shareLinks);

export const down = (knex) => knex.raw(`drop table "shareLinks"`);
