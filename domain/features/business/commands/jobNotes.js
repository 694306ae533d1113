import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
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
  const note = await loadPermitted(ctx, table, noteId);
  if (isNoteFrozen(await ctx.db.get("jobs", note.jobId), note)) throw refused("job_invoiced");
  return note;
};

/** A note that is made public after the invoice was not on it, so it counts as a late note. */
const editNote = async (ctx, note, changes) => {
  const job = await ctx.db.get("jobs", note.jobId);
  const edited = mergeFields(ctx, note, changes);
  if (isNoteFrozen(job, edited)) {
    edited.createdAt = getCreatedAt(ctx, job, await ctx.db.find(TABLE, { jobId: job.id }));
  }
  return showOnJob(ctx, ctx.db.put(TABLE, edited));
};

export const addJobNote = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.jobNotes.inputSchema.extend({ jobId: id }),
  run: async (ctx, input) => {
    const job = await loadPermitted(ctx, "jobs", input.jobId);
    return showOnJob(ctx, await insertNote(ctx, job, input));
  },
});

export const editJobNote = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.jobNotes.inputSchema.partial(),
  load: loadUnfrozen,
  run: editNote,
});

export const deleteJobNote = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  load: loadUnfrozen,
  run: async (ctx, note) => {
    await purge(ctx, TABLE, [note]);
    await showOnJob(ctx, note);
  },
});
