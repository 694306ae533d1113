import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields, withoutPhoto, withPhoto } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { id, text } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { updateHistory } from "../../business/commands/history.js";
import { recordWork } from "../../business/commands/jobWork.js";
import { afterStep } from "../../business/jobStatus.js";
import {
  MAX_JOB_CHECKLISTS,
  MAX_POINTS,
  pointAnswer,
  pointKey,
  pointsInput,
} from "../inputRules.js";
import { deriveJobChecklistId } from "../jobChecklists.js";
import { findPoint, isAnswered } from "../points.js";

// Points change one at a time, so two people can fill in one checklist on two devices.

const TABLE = "jobChecklists";

const NO_ANSWER = { result: null, value: null, note: null, photoKeys: [], quoteJobId: null };

const checkLimits = (checklists) => {
  if (checklists.length > MAX_JOB_CHECKLISTS) {
    throw refused(`too_many_checklists:${MAX_JOB_CHECKLISTS}`);
  }
  const photoKeys = checklists.flatMap(({ points }) => points).flatMap((point) => point.photoKeys);
  if (photoKeys.length > MAX_PHOTOS) throw refused(`too_many_checklist_photos:${MAX_PHOTOS}`);
};

const saveChecklist = async (ctx, checklist) => {
  const job = afterStep("change", await ctx.db.get("jobs", checklist.jobId));
  const saved = insert(ctx, TABLE, checklist);
  checkLimits(await ctx.db.find(TABLE, { jobId: job.id, removed: false }));
  await updateHistory(ctx, job);
  return saved;
};

/**
 * Another device may have started an earlier version, so its points stay. Of a checklist that was
 * taken off the job, only the answered ones do.
 */
const mergePoints = (existing, definitions) => {
  const kept = (existing?.points ?? []).filter((point) => !existing.removed || isAnswered(point));
  const points = [
    ...definitions.map((point) => findPoint(kept, point) ?? { ...point, ...NO_ANSWER }),
    ...kept.filter((point) => !findPoint(definitions, point)),
  ];
  if (points.length > 2 * MAX_POINTS) throw invalidField("points", `too_many:${MAX_POINTS}`);
  return points;
};

/** The input has the points themselves, so a job gets them as its device showed them. */
export const startChecklist = defineCommand({
  table: TABLE,
  capability: "edit",
  input: z.object({
    id: id.optional(),
    jobId: id,
    itemId: id,
    name: text(80),
    points: pointsInput,
  }),
  run: async (ctx, input) => {
    const { jobId, itemId, name } = input;
    const job = await recordWork.run(ctx, { id: jobId, itemId });
    if (!job.itemIds.includes(itemId)) throw notFound();
    // A merge or a restore changes the ids that a new row's derives from.
    const [started] = await ctx.db.find(TABLE, { jobId, itemId, name });
    const checklistId = started?.id ?? input.id ?? deriveJobChecklistId(input);
    const existing = await ctx.db.get(TABLE, checklistId);
    const isTaken = existing
      ? existing.jobId !== jobId
      : await ctx.db.get("tombstones", checklistId);
    if (isTaken) throw refused("id_taken");
    return saveChecklist(ctx, {
      ...input,
      ...existing,
      id: checklistId,
      scope: job.scope,
      points: mergePoints(existing, input.points),
      removed: false,
    });
  },
});

export const removeJobChecklist = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  run: (ctx, checklist) => saveChecklist(ctx, { ...checklist, removed: true }),
});

const getPoint = (checklist, key) => {
  const point = findPoint(checklist.points, key);
  if (!point) throw invalidField("label", "point_unknown");
  return point;
};

const withPoint = (checklist, changed) => ({
  ...checklist,
  points: checklist.points.map((point) => findPoint([changed], point) ?? point),
});

/** A result that was given to a reading was about its value, so a new value clears it. */
const mergeAnswer = (ctx, point, answer) => {
  const merged = mergeFields(ctx, point, answer);
  return merged.value === point.value ? merged : { ...merged, result: answer.result ?? null };
};

/** An answer puts back a checklist that another device took off the job: no finding is lost. */
export const answerPoint = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: pointKey.extend(pointAnswer.shape),
  run: (ctx, checklist, { label, unit, ...answer }) => {
    const point = getPoint(checklist, { label, unit });
    if (answer.value && point.kind !== "reading") throw invalidField("value", "not_a_reading");
    const timesKey = `points/${label}/${point.unit}`;
    const timedPoint = { ...point, editedAt: checklist.editedAt?.[timesKey] };
    const { editedAt, ...changed } = mergeAnswer(ctx, timedPoint, answer);
    return saveChecklist(ctx, {
      ...withPoint(checklist, changed),
      editedAt: { ...checklist.editedAt, [timesKey]: editedAt },
      removed: false,
    });
  },
});

const photoInput = pointKey.extend({ mediaKey: id });

export const addPointPhoto = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: photoInput,
  run: (ctx, checklist, input) => {
    const point = withPhoto(getPoint(checklist, input), input.mediaKey);
    return saveChecklist(ctx, { ...withPoint(checklist, point), removed: false });
  },
});

export const removePointPhoto = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: photoInput,
  run: (ctx, checklist, input) => {
    const point = withoutPhoto(getPoint(checklist, input), input.mediaKey);
    return saveChecklist(ctx, withPoint(checklist, point));
  },
});

/** Notes which job quotes a failed point. No report shows that, so a closed job takes it too. */
export const linkPointToQuote = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: pointKey.extend({ quoteJobId: id }),
  run: async (ctx, checklist, input) => {
    const quoteJob = await loadPermitted(ctx, "jobs", input.quoteJobId);
    if (quoteJob.scope !== checklist.scope) throw notFound();
    const point = { ...getPoint(checklist, input), quoteJobId: quoteJob.id };
    return ctx.db.put(TABLE, withPoint(checklist, point));
  },
});
