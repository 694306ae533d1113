import { recordTable } from "../recordTable.js";

const REMINDERS = recordTable(
  "serviceReminders",
  `"customerId" uuid not null,
   "services" jsonb not null,
   "status" text not null check ("status" in ('queued', 'sent', 'failed')),
   "sentAt" timestamptz`,
  { customerId: "customers" },
);

const OPT_OUTS = recordTable(
  "reminderOptOuts",
  `"businessId" uuid not null, "emailDigest" text not null`,
  { businessId: "businesses" },
);

export const up = (knex) => knex.raw(REMINDERS + OPT_OUTS);

export const down = (knex) => knex.raw(`drop table "serviceReminders", "reminderOptOuts"`);
