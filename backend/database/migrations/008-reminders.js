import { recordTable } from "../recordTable.js";

const notices = recordTable(
  "notices",
  `"key" text not null,
   "kind" text not null,
   "recordId" uuid not null,
   "dueDate" date,
   "readAt" timestamptz,
   "forDigest" jsonb`,
);

const reminderSettings = recordTable(
  "reminderSettings",
  `"onDevice" boolean not null,
   "byEmail" boolean not null,
   "hour" integer not null check ("hour" between 0 and 23)`,
);

const calendarLinks = recordTable("calendarLinks", `"tokenHash" text not null unique`);

const rounds = `
  alter table "users"
    add "nextRoundAt" timestamptz,
    add "roundClaimedUntil" timestamptz,
    add "digestDate" date,
    add "unsubscribeToken" text unique;
  create index on "users" ("nextRoundAt");
  create index on "notices" ("createdAt");`;

export const up = (knex) => knex.raw(notices + reminderSettings + calendarLinks + rounds);

export const down = (knex) =>
  knex.raw(`
    drop table "calendarLinks", "reminderSettings", "notices";
    alter table "users"
      drop "nextRoundAt", drop "roundClaimedUntil", drop "digestDate", drop "unsubscribeToken"`);
