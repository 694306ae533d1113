import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import { readAs } from "../records/lists.js";
import { issueLinkUrl } from "./linkTokens.js";
import { LINKS } from "./registry.js";

/**
 * Resolves to a URL of the open link `linkId`, for `user` to pass on. With `isMailed` it is the one
 * in the link's mail, and so ends if the recipient's address is corrected.
 */
export const shareLinkUrl = async (dependencies, user, linkId, { isMailed = false } = {}) => {
  const { link, mail } = await readAs(dependencies, user, async (ctx) => {
    const row = await loadPermitted(ctx, "publicLinks", linkId, "share");
    return { link: row, mail: isMailed ? await ctx.db.get("mails", row.mailId) : null };
  });
  const declaration = LINKS.find(({ kind }) => kind === link.kind);
  const url = await issueLinkUrl(dependencies, declaration, linkId, { email: mail?.to });
  if (!url) throw refused("link_unavailable");
  return url;
};
