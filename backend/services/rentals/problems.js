import { readSnapshot } from "../../database/reader.js";
import { renderProblemMail } from "../../views/problemMail.js";
import { readAs } from "../records/lists.js";
import { viewOfRecord } from "../reminders/recordViews.js";

/**
 * Composes an open problem's mail to a landlord. There is no remote push, so this is the only
 * immediate notification while their app is closed.
 */
export const composeProblem = async (dependencies, { problemId, recipientId, language }) => {
  const user = await readSnapshot(dependencies.store, (db) => db.get("users", recipientId));
  if (!user) return null;
  const view = await readAs(dependencies, user, (ctx) => viewOfRecord(ctx, "problems", problemId));
  const problem = view.get("problems", problemId);
  if (problem?.status !== "open") return null;
  const url = `${dependencies.publicUrl}/app/problems/${problemId}`;
  return { message: renderProblemMail({ problem, view, language, url }) };
};
