import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { date, id, instant, optional, wholeNumber } from "../../schema/fieldRules.js";

/** A notice names its record and holds none of its words, so it says nothing once that is lost. */
export const notices = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  // It has only a record's id and a read state, and a technician's refer to the firm's jobs.
  exported: false,
  fields: {
    key: { rule: z.string() },
    kind: { rule: z.string() },
    recordId: { rule: id },
    dueDate: { rule: optional(date) },
    readAt: { rule: optional(instant) },
  },
  serverFields: ["forDigest"],
});

export const reminderSettings = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    onDevice: { rule: z.boolean(), input: true },
    byEmail: { rule: z.boolean(), input: true },
    hour: { rule: wholeNumber(0, 23), input: true },
  },
});

export const calendarLinks = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {},
  serverFields: ["tokenHash"],
});
