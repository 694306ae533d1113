import { CATEGORIES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import * as typed from "@tendbook/domain/records/household.js";
import { currency, date, id, instant, optional, text } from "@tendbook/domain/schema/fieldRules.js";
import { z } from "zod";

/** A row as an export holds it: the rules for what a person `typed`, and for the `rest`. */
export const exported = (typedRules, rest) =>
  typedRules.extend({ id, createdAt: instant, ...rest });

/** A photo that the export lists as missing drops out. */
export const photosOf = (file) =>
  z
    .array(file)
    .max(typed.MAX_PHOTOS)
    .transform((keys) => keys.filter(Boolean));

/** What Tendbook puts together itself, such as all of a job's notes, can outgrow typed text. */
const composed = text(1_000_000);

/** A computed due date can lie after the last date that may be typed. */
const dueDate = z.iso.date().refine((value) => value >= "1900");

const hasCurrencyFor = (amount) => (row) => !row[amount] || Boolean(row.currency);

/**
 * Each table, parents first: its `rules`, the field `under` which a row hangs from its property,
 * and any `parents` that a row needs beside those that the table declares.
 */
export const householdRules = ({ file, job }) => ({
  properties: {
    under: "id",
    rules: exported(typed.property.required({ kind: true, rented: true, currency: true }), {
      soldAt: optional(instant),
    }),
  },
  items: {
    under: "propertyId",
    rules: exported(typed.item, {
      propertyId: id,
      category: z.enum(CATEGORIES),
      sharedWithTenant: z.boolean(),
      currency: optional(currency),
      retiredDate: optional(date),
      deletedAt: optional(instant),
    }).refine(hasCurrencyFor("price")),
  },
  documents: {
    under: "itemId",
    rules: exported(typed.document, { itemId: id, jobId: job, name: composed, mediaKey: file }),
  },
  warranties: {
    under: "itemId",
    rules: exported(typed.warranty, { itemId: id, lifetime: z.boolean() }).refine(
      ({ lifetime, startDate, endDate }) => (lifetime ? !endDate : endDate >= startDate),
    ),
  },
  tasks: {
    under: "itemId",
    rules: exported(typed.task.required({ leadDays: true, active: true }), {
      itemId: id,
      firstDueDate: dueDate,
      nextDueDate: dueDate,
      lastDoneDate: optional(date),
      move: optional(z.object({ to: dueDate, on: date, entryIds: z.array(id) })),
    }).refine(({ intervalDays, intervalMonths }) => !intervalDays !== !intervalMonths),
  },
  serviceRecords: {
    under: "itemId",
    rules: exported(typed.serviceRecord.required({ kind: true }), {
      itemId: id,
      taskId: optional(id),
      jobId: job,
      notes: optional(composed),
      currency: optional(currency),
      photoKeys: photosOf(file),
    }).refine(hasCurrencyFor("cost")),
  },
});
