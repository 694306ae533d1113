// A cursor is "position.mark". The mark is random for each commit, so a database restored from a
// backup does not know the marks that were handed out after it. A feed's head holds its current
// mark, and "feedMarks" the earlier ones. Between the pages of a first sync, a cursor also ends in
// ".horizon": the position at which the feed stood when that sync began.
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";

export const MARK_RETENTION_DAYS = 90;

const MARKS_PER_SWEEP = 20_000;

export const parseCursor = (cursor) => {
  const [position, mark, horizon = 0] = cursor.split(".");
  return { position: Number(position), mark, horizon: Number(horizon) };
};

export const formatCursor = ({ position, mark, horizon }) =>
  horizon > position ? `${position}.${mark}.${horizon}` : `${position}.${mark}`;

/** Returns the heads of the viewer's feeds, or null if a cursor for one of them is unknown. */
export const loadHeads = async (tx, { audiences }, cursors) => {
  const options = { columns: ["id", "position", "mark"] };
  const heads = await tx.find("feedHeads", { id: audiences }, options);
  const currentMarks = new Set(heads.map(({ mark }) => mark));
  const earlierMarks = audiences
    .filter((audience) => cursors[audience])
    .map((audience) => parseCursor(cursors[audience]).mark)
    .filter((mark) => !currentMarks.has(mark));
  if (!earlierMarks.length) return heads;
  const knownMarks = await tx.find("feedMarks", { id: earlierMarks }, { columns: ["id"] });
  return knownMarks.length === earlierMarks.length ? heads : null;
};

/** A device that still holds a swept mark fetches its records anew, as it does after a restore. */
export const sweepFeedMarks = ({ store, clock }) =>
  store.write(["feedMarks"], async (tx) => {
    const where = { replacedAt: { lt: shiftInstant(clock.now(), -MARK_RETENTION_DAYS * DAY) } };
    const marks = await tx.find("feedMarks", where, { columns: ["id"], limit: MARKS_PER_SWEEP });
    const ids = marks.map(({ id }) => id);
    await tx.remove("feedMarks", ids);
  });
