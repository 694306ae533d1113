import { dissolve } from "@tendbook/domain/features/members/commands/departure.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { queueAccessChanges } from "./accessChanges.js";

const MOVE_KINDS = ["itemMove", "recordMove"];

/** True if records passed from the home to a buyer or to another home, and the backup lacks that. */
const holdsOnlyCopy = async ({ db, entries }, { scope, soldAt }) => {
  const isSale = (entry) => entry.scope === scope && entry.status === "accepted";
  if (!soldAt && entries.some(isSale)) return true;
  const moves = entries.filter((entry) => MOVE_KINDS.includes(entry.kind) && entry.scope !== scope);
  for (const [table, tableMoves] of groupBy(moves, (move) => move.table)) {
    if ((await db.find(table, { id: tableMoves.map(({ id }) => id), scope })).length) return true;
  }
  return false;
};

/** Deletes a home or a firm again, unless that would erase records which had left it by then. */
export const replayWorkspaceDeletion = async (ctx, entry) => {
  if (entry.isUndone) return;
  const home = await ctx.db.get("properties", entry.id);
  if (home && (await holdsOnlyCopy(ctx, home))) {
    // The home is in use again, so no later restore may delete it.
    queueAccessChanges(ctx.emit, [{ ...entry, isUndone: true }]);
  } else {
    await dissolve(ctx, entry.scope);
  }
};
