import { dateIn } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { issueLinkUrl } from "./linkTokens.js";
import { loadLink } from "./openLink.js";

/**
 * Returns the composer of the mails that `mailPublicLink` queues. A mail goes to the current
 * `email` of its link's subject, and is cancelled if the link can no longer be answered.
 * `renderMail(dependencies, subject, { url, expiryDate, language })` resolves to the message.
 */
export const createLinkComposer = (declaration, renderMail) => ({
  compose: async (dependencies, { params: { linkId }, language }) => {
    const opened = await readSnapshot(dependencies.store, async (db) => {
      const link = await db.get("publicLinks", linkId);
      return loadLink({ db, now: dependencies.clock.now() }, declaration, { link, language });
    });
    const email = opened?.subject.email;
    if (!email || opened.obstacle) return null;
    const url = await issueLinkUrl(dependencies, declaration, linkId, { email });
    if (!url) return null;
    const { link, maker, subject } = opened;
    const expiryDate = link.expiresAt && dateIn(link.expiresAt, maker?.timeZone ?? "UTC");
    const message = await renderMail(dependencies, subject, { url, expiryDate, language });
    return { to: email, message };
  },
});
