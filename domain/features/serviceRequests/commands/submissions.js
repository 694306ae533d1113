import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { derivedId } from "../../../utils/ids.js";
import { keepContact } from "../../contacts/commands/keepContact.js";
import { pickParent } from "../../equipment/recordParent.js";
import { completeRequest } from "./completeRequest.js";
import { saveRequest } from "./saveRequest.js";

/** With `submissionId`, a decision that was made offline cannot reach a later submission. */
const defineDecision = (resultStatus, decide) =>
  defineUpdateCommand({
    table: "serviceRequests",
    capability: "edit",
    input: z.object({ submissionId: id.optional() }),
    run: (ctx, request, { submissionId = request.submission?.id }) => {
      if (request.status === resultStatus) return request;
      if (!submissionId || submissionId !== request.submission?.id)
        throw refused("submission_missing");
      return decide(ctx, request);
    },
  });

/** The contractor becomes a contact with their address, so that they can be asked again. */
const addContractorContact = async (
  ctx,
  { id: requestId, itemId, propertyId, email, submission },
) => {
  const item = await ctx.db.get("items", itemId);
  const home = await ctx.db.get("properties", item?.propertyId ?? propertyId);
  await keepContact(ctx, home, { id: requestId, name: submission.provider, email });
};

export const approveSubmission = defineDecision("done", async (ctx, request) => {
  await addContractorContact(ctx, request);
  const entry = insert(ctx, "serviceRecords", {
    ...request.submission,
    ...pickParent(request),
    id: derivedId("submittedEntry", request.id),
    scope: request.scope,
  });
  return completeRequest(ctx, request, entry);
});

/** Discards what was entered, with its files. The request stays open, for a new link. */
export const rejectSubmission = defineDecision("sent", (ctx, request) =>
  saveRequest(ctx, { ...request, status: "sent", submission: null }),
);
