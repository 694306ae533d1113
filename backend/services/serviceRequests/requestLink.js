import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { checkWorkDate } from "@tendbook/domain/features/maintenance/workDate.js";
import { findOwners } from "@tendbook/domain/features/members/members.js";
import { findRecordCurrency } from "@tendbook/domain/features/properties/commands/workspaces.js";
import { saveAnswer } from "@tendbook/domain/features/serviceRequests/commands/saveRequest.js";
import {
  getSubmissionOrigin,
  submissionInput,
} from "@tendbook/domain/features/serviceRequests/submission.js";
import { pickSnapshot } from "@tendbook/domain/features/serviceRequests/snapshot.js";
import { REQUEST_LINK_KIND } from "@tendbook/domain/features/serviceRequests/status.js";
import { isAmbiguousAmount } from "@tendbook/domain/utils/money.js";
import { z } from "zod";
import { renderRequestMail } from "../../views/requestMails.js";
import {
  MAX_WORK_PHOTOS,
  renderContractorPage,
  renderSubmittedPage,
} from "../../views/requestPage.js";
import { defineLink } from "../links/defineLink.js";
import { createLinkComposer } from "../links/linkMails.js";

const loadRequest = async ({ db, link, today }) => {
  const request = await db.get("serviceRequests", link.serviceRequestId);
  return { request, today, email: request.email, currency: await findRecordCurrency(db, request) };
};

/** Whether "45,500" has two readings depends on the currency, which the rule does not know. */
const workInput = z.preprocess(
  (body) => ({ ...body, typedCost: body?.cost }),
  submissionInput.extend({ typedCost: z.unknown() }),
);

const submitWork = async (
  ctx,
  { request, today, currency },
  { photos, bill, typedCost, ...work },
) => {
  checkWorkDate(work.date, today);
  if (work.cost && isAmbiguousAmount(typedCost, currency))
    throw invalidField("cost", "ambiguous_number");
  const submission = {
    ...work,
    id: ctx.link.id,
    currency: work.cost ? currency : null,
    photoKeys: photos,
    billKey: bill,
    origin: getSubmissionOrigin(ctx.mailedTo, await findOwners(ctx.db, request.scope)),
  };
  return saveAnswer(ctx, request, { status: "submitted", submission });
};

export const serviceRequestLink = defineLink({
  kind: REQUEST_LINK_KIND,
  path: "/public/request/:token",
  load: loadRequest,
  toJson: ({ request, currency }) => ({
    ...pickSnapshot(request),
    description: request.description,
    photoKeys: request.photoKeys,
    currency,
  }),
  renderPage: renderContractorPage,
  listPictures: ({ request }) => request.photoKeys,
  input: workInput,
  uploads: { photos: { type: "photo", maxCount: MAX_WORK_PHOTOS }, bill: { type: "document" } },
  isSingleUse: true,
  submit: submitWork,
  renderResult: renderSubmittedPage,
});

export const requestComposer = createLinkComposer(
  serviceRequestLink,
  (dependencies, { request }, options) => renderRequestMail(request, options),
);
