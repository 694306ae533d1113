import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { date, email, id } from "../../../schema/fieldRules.js";
import { newId } from "../../../utils/ids.js";
import { needsAttention } from "../../mail/mails.js";
import { queueMail } from "../../mail/queueMail.js";
import { MAX_SENDINGS } from "../entities/sendings.js";
import { isRenterRequest, NOTED_METHODS } from "../renterRecords.js";

const loadRenterRequest = async (ctx, table, problemId) => {
  const problem = await loadPermitted(ctx, table, problemId);
  if (!isRenterRequest(problem)) throw refused("home_not_rented");
  return problem;
};

const REQUEST_COMMAND = { table: "problems", capability: "edit", load: loadRenterRequest };

const defineSendingCommand = (shape, buildSending) =>
  defineUpdateCommand({
    ...REQUEST_COMMAND,
    input: z.object({ ...shape, sendingId: id.default(newId) }),
    run: async (ctx, problem, input) => {
      const { sendings } = problem;
      if (sendings.some((sending) => sending.id === input.sendingId)) return problem;
      if (sendings.length >= MAX_SENDINGS) throw refused(`too_many:${MAX_SENDINGS}`);
      const sending = { id: input.sendingId, ...(await buildSending(ctx, problem, input)) };
      return ctx.db.put("problems", { ...problem, sendings: [...sendings, sending] });
    },
  });

/** The sending gets its date when the mail server takes the mail. */
export const mailRepairRequest = defineSendingCommand({ email }, async (ctx, problem, input) => {
  if (problem.status === "resolved") throw refused("problem_resolved");
  const mail = await queueMail(ctx, {
    kind: "repairRequest",
    scope: problem.scope,
    problemId: problem.id,
    to: input.email,
    params: { sendingId: input.sendingId },
  });
  return { method: "app", date: null, email: input.email, mailId: mail.id };
});

export const noteRepairRequest = defineSendingCommand(
  { method: z.enum(NOTED_METHODS), date },
  (ctx, problem, input) => ({ method: input.method, date: input.date, email: null, mailId: null }),
);

/** A mail that has not gone yet is cancelled, and one that failed no longer needs attention. */
export const removeRequestSending = defineUpdateCommand({
  ...REQUEST_COMMAND,
  input: z.object({ sendingId: id }),
  run: async ({ db, now }, problem, { sendingId }) => {
    const removed = problem.sendings.find((sending) => sending.id === sendingId);
    const mail = await db.get("mails", removed?.mailId);
    if (mail && needsAttention(mail)) db.put("mails", { ...mail, dismissedAt: now });
    const sendings = problem.sendings.filter((sending) => sending !== removed);
    return db.put("problems", { ...problem, sendings });
  },
});
