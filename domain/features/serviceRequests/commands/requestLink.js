import { derivedId } from "../../../utils/ids.js";
import { insertPublicLink, mailPublicLink, revokePublicLinks } from "../../links/publicLinks.js";
import { queueMail } from "../../mail/queueMail.js";
import { REQUEST_LINK_DAYS, REQUEST_LINK_KIND } from "../status.js";

export const deriveFirstLinkId = (request) => derivedId(REQUEST_LINK_KIND, "link", request.id);

/** Mails the request's recipient the new link `id`, and ends any earlier one. */
export const mailRequestLink = async (ctx, { id: serviceRequestId, scope, email }, id) => {
  await revokePublicLinks(ctx, { serviceRequestId });
  const values = { id, scope, serviceRequestId, kind: REQUEST_LINK_KIND };
  const link = await insertPublicLink(ctx, { ...values, expiresInDays: REQUEST_LINK_DAYS });
  return link && mailPublicLink(ctx, link, { to: email, serviceRequestId });
};

/** Ends the link of a withdrawn request, and tells its recipient if they were mailed. */
export const endRequestLink = async (ctx, { id: serviceRequestId, scope, email: to }) => {
  await revokePublicLinks(ctx, { serviceRequestId });
  const sentMails = await ctx.db.find("mails", { serviceRequestId, to, status: "sent" });
  if (sentMails.length)
    await queueMail(ctx, { kind: "requestWithdrawal", scope, serviceRequestId, to });
};
