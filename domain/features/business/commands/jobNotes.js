import { loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { merged, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { jobNote } from "../../../records/business.js";
import { id } from "../../../schema/fieldRules.js";
import { isNoteFrozen } from "../jobStatus.js";
import { getCreatedAt, insertNote } from "./noteWriting.js";
import { saveJob } from "./saveJob.js";

// A closed job still takes notes, since one may arrive late from a device.

const TABLE = "jobNotes";

const showOnJob = async (ctx, note) => {
  await saveJob(ctx, await ctx.db.get("jobs", note.jobId));
  return note;
};

const loadUnfrozen = async (ctx, table, noteId) => {
  const note = await loadManaged(ctx, table, noteId);
  if (isNoteFrozen(await ctx.db.get("jobs", note.jobId), note)) throw refused("job_invoiced");
  return note;
};

/** A note that is made public after the invoice was not on it, so it counts as a late note. */
const editNote = async (ctx, note, changes) => {
  const job = await ctx.db.get("jobs", note.jobId);
  const edited = merged(ctx, note, changes);
  if (isNoteFrozen(job, edited)) {
    edited.createdAt = getCreatedAt(ctx, job, await ctx.db.find(TABLE, { jobId: job.id }));
  }
  return showOnJob(ctx, ctx.db.put(TABLE, edited));
};

export const addJobNote = creating(TABLE, jobNote.extend({ jobId: id }), async (ctx, input) => {
  const job = await loadManaged(ctx, "jobs", input.jobId);
  return showOnJob(ctx, await insertNote(ctx, job, input));
});

export const editJobNote = changing(TABLE, jobNote.partial(), editNote, loadUnfrozen);

export const deleteJobNote = changing(
  TABLE,
  noInput,
  async (ctx, note) => {
    await purge(ctx, TABLE, [note]);
    await showOnJob(ctx, note);
  },
  loadUnfrozen,
);
