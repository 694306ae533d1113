import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { withPhoto } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";

/** Only the reporter adds a photo, such as one whose upload failed when the report was sent. */
export const addProblemPhoto = defineUpdateCommand({
  table: "problems",
  capability: "reportProblems",
  input: z.object({ mediaKey: id }),
  run: (ctx, problem, { mediaKey }) => {
    if (problem.reportedBy !== ctx.viewer.user.id) throw refused("read_only");
    return ctx.db.put("problems", withPhoto(problem, mediaKey));
  },
});
