import { z } from "zod";
import { PRECISIONS } from "../utils/precision.js";
import { id, ids, optional, text } from "./fieldRules.js";

// Parts of field declarations that many entities share.

export const MAX_PHOTOS = 50;

export const notesRule = optional(text(10_000));

/** Text that Tendbook composes, such as all of a job's notes, can outgrow typed text. */
export const composedText = text(1_000_000);

/** Someone who has given no name goes by their e-mail address, which can be this long. */
export const copiedName = text(254);

/** The rule of a row's `precision`, for the `fields` that may be approximate. */
export const createPrecisionRule = (fields) =>
  optional(z.partialRecord(z.enum(fields), z.enum(PRECISIONS)));

const mapFileKey = (key, mapKey) => mapKey(key);

export const mapFileKeys = (keys, mapKey) => keys.map((key) => mapKey(key)).filter(Boolean);

export const FILE = { rule: id, mapFiles: mapFileKey };
export const OPTIONAL_FILE = { rule: optional(id), mapFiles: mapFileKey };
export const PHOTOS = { rule: ids(MAX_PHOTOS), default: [], mapFiles: mapFileKeys };

/** The job that wrote a row. It is no link, since the job may be another account's. */
export const JOB_REFERENCE = {
  rule: optional(id),
  isExternalId: true,
  readers: [],
  copies: ["restore", "move"],
};
