import { insert } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { ENTITIES } from "../../../schema/registry.js";
import { later, shiftInstant } from "../../../utils/dates.js";
import { newId } from "../../../utils/ids.js";
import { MAX_NOTE_LENGTH, MAX_NOTES } from "../inputRules.js";
import { publicNotesOf } from "./saveJob.js";

/**
 * `isNoteFrozen` compares `createdAt` with `job.closedAt`. A note written offline can predate
 * `closedAt` without being on the invoice, so it is timestamped after it and stays editable.
 */
export const getCreatedAt = (ctx, job, existingNotes) => {
  if (job.status !== "invoiced") return ctx.now;
  const latestTimestamp = existingNotes.map((note) => note.createdAt).reduce(later, job.closedAt);
  return later(ctx.now, shiftInstant(latestTimestamp, 1));
};

export const insertNote = async (ctx, job, { id = newId(), text, internal = false }) => {
  const existingNotes = await ctx.db.find("jobNotes", { jobId: job.id });
  if (existingNotes.length >= MAX_NOTES) throw refused(`too_many_notes:${MAX_NOTES}`);
  return insert(ctx, "jobNotes", {
    id,
    scope: job.scope,
    jobId: job.id,
    text,
    internal,
    createdBy: ctx.viewer.user.id,
    createdAt: getCreatedAt(ctx, job, existingNotes),
  });
};

/** Removes `noteText` from the start of `text`, only if a line break or the end follows it. */
const stripLeadingNote = (text, noteText) => {
  const remainder = text.slice(noteText.length);
  return text.startsWith(noteText) && /^\s*(\n|$)/.test(remainder) ? remainder.trimStart() : text;
};

/**
 * Takes a job's `notes` as one string, as a REST client sends it, and inserts the text after the
 * existing notes as a new note. Concurrent appends are therefore both kept.
 */
export const appendNotes = async (ctx, job, notes) => {
  const text = notes && (await publicNotesOf(ctx, job)).reduce(stripLeadingNote, notes);
  if (!text) return;
  if (!ENTITIES.jobNotes.inputSchema.safeParse({ text }).success) {
    throw invalidField("notes", `too_long:${MAX_NOTE_LENGTH}`);
  }
  await insertNote(ctx, job, { text });
};
