import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";

/** Ticks a task's supplies off the shopping list, or puts them back. */
export const markTaskStocked = defineUpdateCommand({
  table: "tasks",
  capability: "logWork",
  input: z.object({ stocked: z.boolean() }),
  run: (ctx, task, changes) => edit(ctx, "tasks", task, changes),
});
