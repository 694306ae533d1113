import { z } from "zod";
import { isPermitted, loadPermitted } from "../access/permissions.js";
import { CAPABILITIES } from "../access/roles.js";
import { visibleTo } from "../access/visibility.js";
import { refused } from "../errors/refusal.js";
import { id } from "../schema/fieldRules.js";
import { newId } from "../utils/ids.js";

/**
 * Defines a write. `run(ctx, input)` returns the row of `table` that it made or changed, and loads
 * rows with `loadPermitted`, which checks the command's `capability`. `ctx` holds:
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
export const defineCommand = ({ capability, run, ...options }) => {
  if (!CAPABILITIES.includes(capability)) {
    throw new Error(`A command on "${options.table}" has the unknown capability "${capability}".`);
  }
  return { ...options, capability, run: (ctx, input) => run({ ...ctx, capability }, input) };
};

/** True on the server for a command that a device has already run, on records that may be stale. */
export const wasQueued = ({ now, receivedAt }) => now < receivedAt;

const isRepeat = async ({ db, viewer, capability }, table, existing) =>
  isPermitted(viewer, capability, existing) &&
  Boolean(await visibleTo(db, viewer, table, existing));

/** Defines a command that inserts a row. Sent twice with one `id`, it inserts one. */
export const defineCreateCommand = ({ table, input, run, ...options }) =>
  defineCommand({
    ...options,
    table,
    input: input.extend({ id: id.default(newId) }),
    run: async (ctx, values) => {
      const existing = await ctx.db.get(table, values.id);
      if (existing && (await isRepeat(ctx, table, existing))) return existing;
      if (existing || (await ctx.db.get("tombstones", values.id))) throw refused("id_taken");
      return run(ctx, values);
    },
  });

/** Defines a command on the row that `id` names, run as `run(ctx, row, input)` if `load` allows. */
export const defineUpdateCommand = ({
  table,
  input = z.object({}),
  load = loadPermitted,
  run,
  ...options
}) =>
  defineCommand({
    ...options,
    table,
    input: input.extend({ id }),
    run: async (ctx, values) => run(ctx, await load(ctx, table, values.id), values),
  });
