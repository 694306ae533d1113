import { readSnapshot } from "../../database/reader.js";
import { renderProblemMail } from "../../views/problemMail.js";
import { readAs } from "../records/lists.js";
import { viewOfRecord } from "../reminders/recordViews.js";

/**
 * Mails an open problem to the landlord `userId`. There is no remote push, so this is the only
 * immediate notification while their app is closed.
 */
export const mailProblem = async (parts, { problemId, userId }) => {
  const user = await readSnapshot(parts.store, (db) => db.get("users", userId));
  if (!user) return;
  const view = await readAs(parts, user, (ctx) => viewOfRecord(ctx, "problems", problemId));
  const problem = view.get("problems", problemId);
  if (problem?.status !== "open") return;
  const url = `${parts.publicUrl}/app/problems/${problemId}`;
  const mail = renderProblemMail({ problem, view, language: user.language, url });
  await parts.mailer.send({ to: user.email, ...mail });
};
