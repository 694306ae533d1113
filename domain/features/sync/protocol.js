import { z } from "zod";
import { refused } from "../../errors/refusal.js";
import { id } from "../../schema/fieldRules.js";
import { parse } from "../../schema/parse.js";

/**
 * Raise this when an older server would misread a device's requests.
 *
 * 1. Requests without `protocolVersion`.
 * 2. Inputs carry `disclosures`, and the server refuses an input field that it does not know.
 */
export const PROTOCOL_VERSION = 2;

export const MAX_BATCH_OPERATIONS = 1000;
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

/** How often an idle event stream shows that it is alive. Proxies hang up on a minute's silence. */
export const HEARTBEAT_INTERVAL_MS = 15_000;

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

/** The period of a device's work that a request's operations are from. See docs/sync.md. */
const epoch = z.object({ outboxId: id, number: z.int32().min(1), oldestNumber: z.int32().min(1) });

const syncRequest = z.object({
  operations: z
    .array(operation)
    .max(MAX_BATCH_OPERATIONS, `too_many:${MAX_BATCH_OPERATIONS}`)
    .default([]),
  sentAt: z.number().default(0),
  epoch: epoch.optional(),
  cursors: z
    .record(z.string().max(300), z.string().regex(/^\d{1,15}\.[\w-]{1,40}(\.\d{1,15})?$/))
    .default({}),
});

const versionedRequest = z.object({ protocolVersion: z.int().min(1).default(1) });

/** The version is checked first, because a later version's request may have another shape. */
export const parseSyncRequest = (body) => {
  const { protocolVersion } = parse(versionedRequest, body);
  if (protocolVersion > PROTOCOL_VERSION) throw refused("protocol_too_new");
  return parse(syncRequest, body);
};
