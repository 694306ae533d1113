import { z } from "zod";
import { id } from "../../schema/fieldRules.js";

export const MAX_BATCH_OPERATIONS = 1000;
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

/** Any JSON object. Unlike `z.record`, this does not copy it. */
const values = z.custom(
  (value) => typeof value === "object" && value !== null && !Array.isArray(value),
);

/** `editedAt` and `sentAt` are milliseconds on the device's own clock. */
const operation = z.object({
  id,
  name: z.string(),
  input: values,
  seen: values.optional(),
  editedAt: z.number(),
});

export const syncRequest = z.object({
  operations: z
    .array(operation)
    .max(MAX_BATCH_OPERATIONS, `too_many:${MAX_BATCH_OPERATIONS}`)
    .default([]),
  sentAt: z.number().default(0),
  cursors: z.record(z.string().max(300), z.string().regex(/^\d{1,15}\.[\w-]{1,40}$/)).default({}),
});
