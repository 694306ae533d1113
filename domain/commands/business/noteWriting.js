import { invalidField, refused } from "../../errors/refusal.js";
import { jobNote, MAX_NOTE_LENGTH, MAX_NOTES } from "../../records/business.js";
import { newId } from "../../rules/ids.js";
import { insert } from "../rows.js";
import { publicNotesOf } from "./saveJob.js";

export const insertNote = async (ctx, job, { id = newId(), text, internal = false }) => {
  const notes = await ctx.db.find("jobNotes", { jobId: job.id });
  if (notes.length >= MAX_NOTES) throw refused(`too_many_notes:${MAX_NOTES}`);
  const createdBy = ctx.viewer.user.id;
  return insert(ctx, "jobNotes", {
    id,
    scope: job.scope,
    jobId: job.id,
    text,
    internal,
    createdBy,
  });
};

const withoutLeading = (text, note) =>
  text.startsWith(note) && !/\S/.test(text.charAt(note.length))
    ? text.slice(note.length).trimStart()
    : text;

/**
 * Takes a job's `notes` as one text, as an API client sends them. Whatever follows the notes that
 * the job already has becomes a new one, so two clients that each append keep both.
 */
export const absorbNotes = async (ctx, job, notes) => {
  const text = notes && (await publicNotesOf(ctx, job)).reduce(withoutLeading, notes);
  if (!text) return;
  if (!jobNote.safeParse({ text }).success) {
    throw invalidField("notes", `too_long:${MAX_NOTE_LENGTH}`);
  }
  await insertNote(ctx, job, { text });
};
