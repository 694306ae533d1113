import { unique } from "../../../utils/lists.js";
import { followRepair } from "../../rentals/commands/repairs.js";
import { refreshSchedule } from "./schedule.js";

/** Updates what follows from a service record. `before` or `after` is null if it has no such state. */
export const afterEntryChange = async (ctx, { before, after }) => {
  for (const taskId of unique([before?.taskId, after?.taskId])) await refreshSchedule(ctx, taskId);
  await followRepair(ctx, { before, after });
};
