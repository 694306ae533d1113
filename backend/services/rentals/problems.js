import { KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { readSnapshot } from "../../database/reader.js";
import { renderProblemMail } from "../../views/problemMail.js";
import { findVisible, readAs } from "../records/lists.js";
import { viewOfRecord } from "../reminders/recordViews.js";

const loadTimelineView = async (ctx, problemId) => {
  const view = await viewOfRecord(ctx, "problems", problemId);
  for (const step of await findVisible(ctx, "problemSteps", { problemId })) {
    view.set("problemSteps", step.id, step);
  }
  return view;
};

/**
 * Returns the composer of the mail for a problem's notice of `kind`. There is no remote push, so
 * this is the only immediate notification while the app is closed. The mail is worded from what its
 * recipient may see, and is not sent once they see nothing or the notice is no longer true.
 */
export const createProblemComposer =
  (kind) =>
  async (dependencies, { problemId, recipientId, language, params }) => {
    const user = await readSnapshot(dependencies.store, (db) => db.get("users", recipientId));
    if (!user) return null;
    const view = await readAs(dependencies, user, (ctx) => loadTimelineView(ctx, problemId));
    const { table, holds } = KINDS[kind];
    const record = view.get(table, params.stepId ?? problemId);
    if (!record || !holds(record, view, user)) return null;
    const url = `${dependencies.publicUrl}/app/problems/${problemId}`;
    const options = { language, timeZone: user.timeZone, url };
    return { message: renderProblemMail({ kind, record }, view, options) };
  };
