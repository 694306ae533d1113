import { defineUpdateCommand } from "../../../commands/define.js";
import { purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { MINUTE } from "../../../utils/dates.js";
import { afterEntryChange } from "./entryEffects.js";

const TABLE = "serviceRecords";

const UNDO_WINDOW_MS = 5 * MINUTE;

const hasDetails = ({ jobId, notes, cost, provider, billKey, photoKeys }) =>
  Boolean(jobId || notes || cost || provider || billKey || photoKeys?.length);

const canUndo = ({ viewer, now }, record) =>
  record.createdBy === viewer.user.id &&
  Date.parse(now) - Date.parse(record.createdAt) <= UNDO_WINDOW_MS &&
  !hasDetails(record);

/**
 * Removes a bare entry that the user has only just logged. Unlike `deleteService`, it is open to a
 * maintainer, and leaves nothing in the trash.
 */
export const undoService = defineUpdateCommand({
  table: TABLE,
  capability: "logWork",
  run: async (ctx, record) => {
    if (!canUndo(ctx, record)) throw refused("read_only");
    // The effects see the row gone, and the links to it still set.
    ctx.db.remove(TABLE, record.id);
    await afterEntryChange(ctx, { before: record, after: null });
    await purge(ctx, TABLE, [record]);
  },
});
