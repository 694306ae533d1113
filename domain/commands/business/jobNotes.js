import { loadManaged } from "../../access/rights.js";
import { refused } from "../../errors/refusal.js";
import { jobNote } from "../../records/business.js";
import { id } from "../../records/fields.js";
import { isNoteFrozen } from "../../rules/jobStatus.js";
import { changing, creating, noInput } from "../define.js";
import { edit, purge } from "../rows.js";
import { insertNote } from "./noteWriting.js";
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

export const addJobNote = creating(TABLE, jobNote.extend({ jobId: id }), async (ctx, input) => {
  const job = await loadManaged(ctx, "jobs", input.jobId);
  return showOnJob(ctx, await insertNote(ctx, job, input));
});

export const editJobNote = changing(
  TABLE,
  jobNote.partial(),
  (ctx, note, changes) => showOnJob(ctx, edit(ctx, TABLE, note, changes)),
  loadUnfrozen,
);

export const deleteJobNote = changing(
  TABLE,
  noInput,
  async (ctx, note) => {
    await purge(ctx, TABLE, [note]);
    await showOnJob(ctx, note);
  },
  loadUnfrozen,
);
