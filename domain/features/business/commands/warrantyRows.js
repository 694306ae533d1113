import { findReferrers, setLink } from "../../../commands/referrers.js";
import { insert } from "../../../commands/rows.js";
import { derivedId } from "../../../utils/ids.js";
import { amendTrashedRecord } from "../../trash/commands/amendTrashedRecord.js";
import { listJobWarranties } from "../jobWarranties.js";

// The warranties that a job writes, in the firm's records and in the customer's own.

const TABLE = "warranties";

const TERM_FIELDS = ["startDate", "endDate", "lifetime", "precision"];

/** The fields of a term are one decision, so an edit of one keeps them all. */
const pickEditedValues = (row) => {
  const names = Object.keys(row.editedAt ?? {});
  const termNames = names.some((name) => TERM_FIELDS.includes(name)) ? TERM_FIELDS : [];
  return Object.fromEntries([...names, ...termNames].map((name) => [name, row[name]]));
};

/** The equipment's warranty may have been entered by hand, or have come with a later report. */
const isAlreadyRecorded = async (db, { id, itemId }, { coversWork, startDate, endDate }) => {
  if (coversWork || (await db.get(TABLE, id))) return false;
  const sameTerm = await db.find(TABLE, { itemId, startDate, endDate });
  return sameTerm.some((warranty) => !warranty.coversWork && !warranty.jobId);
};

/** Writes a job's `values` to a new or existing `row`. What somebody edited in it stays. */
export const writeJobWarranty = async (ctx, row, values) => {
  if (await isAlreadyRecorded(ctx.db, row, values)) return;
  insert(ctx, TABLE, { ...row, ...values, ...pickEditedValues(row) });
};

/** Leaves no tombstones, since the job may give these warranties again. */
export const removeJobWarranties = async ({ db }, warranties) => {
  for (const { id } of warranties) {
    for (const referrer of await findReferrers(db, TABLE, [id])) await setLink(db, referrer, null);
    db.remove(TABLE, id);
  }
};

/** Keeps the warranties on the firm's record of the equipment in line with the job's `content`. */
export const rewriteFirmWarranties = async (ctx, { id: jobId, scope }, content) => {
  const earlier = await ctx.db.find(TABLE, { jobId, scope });
  const currentIds = [];
  for (const piece of content.equipment) {
    const { itemId } = piece;
    for (const values of listJobWarranties(content, piece)) {
      const { coversWork } = values;
      // A merge or a restore changes the ids that a new row's derives from.
      const existing = earlier.find(
        (row) => row.itemId === itemId && row.coversWork === coversWork,
      );
      const id = existing?.id ?? derivedId("jobWarranty", jobId, itemId, coversWork);
      currentIds.push(id);
      await amendTrashedRecord(ctx, id, values);
      if (await ctx.db.get("tombstones", id)) continue;
      await writeJobWarranty(ctx, { ...existing, id, scope, itemId, jobId }, values);
    }
  }
  await removeJobWarranties(
    ctx,
    earlier.filter(({ id }) => !currentIds.includes(id)),
  );
};
