import { z } from "zod";
import { canManage, loadManaged } from "../access/permissions.js";
import { refused } from "../errors/refusal.js";
import { id } from "../schema/fieldRules.js";
import { newId } from "../utils/ids.js";
import { purge } from "./rows.js";

/**
 * A command is `{ table, input, run }`. `run(ctx, input)` returns the row of `table` that it
 * made or changed. `ctx` holds:
 *
 * - `db`: a draft to read and write; `viewer`: who is acting.
 * - `now`, `getToday()`: when they did it, by the server's clock and in their time zone.
 * - `receivedAt`: when the server got it, which for offline work is later.
 * - `seen`: the values that they saw before editing.
 * - `onServer`: false while a device only previews the result.
 * - `emit(event, payload)`: tells the server's listeners, once the change has committed.
 *
 * A command may also define `getReplayInput(db, row)`, which returns server-assigned values as
 * input. The device merges them into the operation that it replays after a database restore.
 */

/** A command that makes a row. Sent twice with one id, it makes one. */
export const creating = (table, input, run) => ({
  table,
  input: input.extend({ id: id.default(newId) }),
  run: async (ctx, values) => {
    const existing = await ctx.db.get(table, values.id);
    if (existing && canManage(ctx.viewer, existing)) return existing;
    if (existing || (await ctx.db.get("tombstones", values.id))) throw refused("id_taken");
    return run(ctx, values);
  },
});

/** A command on the row that `id` names, run as `run(ctx, row, input)` if `load` allows it. */
export const changing = (table, input, run, load = loadManaged) => ({
  table,
  input: input.extend({ id }),
  run: async (ctx, values) => run(ctx, await load(ctx, table, values.id), values),
});

export const noInput = z.object({});

export const purging = (table) => changing(table, noInput, (ctx, row) => purge(ctx, table, [row]));
