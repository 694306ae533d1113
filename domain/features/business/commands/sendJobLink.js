import { insertPublicLink, mailPublicLink, revokePublicLinks } from "../../links/publicLinks.js";

/** Replaces the job's link of `values.kind`, and mails it if the customer has an address. */
export const sendJobLink = async (ctx, { id: jobId, scope, customerId }, values) => {
  await revokePublicLinks(ctx, { jobId, kind: values.kind });
  const link = await insertPublicLink(ctx, { ...values, scope, jobId });
  const { email } = await ctx.db.get("customers", customerId);
  return email ? mailPublicLink(ctx, link, { to: email, jobId }) : link;
};
