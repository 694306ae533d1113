import { loadLinkStatus } from "@tendbook/domain/features/links/status.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { createReader } from "../../database/reader.js";
import { hashToken, newToken } from "../../utils/tokens.js";

// Only a token's hash is stored, so whatever needs a link's URL later, such as a mail that is tried
// again, issues another token. All of a link's tokens end with it.

const TOKEN_CACHE_MS = 5 * MINUTE;

/** Lets the reply that creates a link and the mail that follows it carry the same URL. */
const cachedTokens = new Map();

const getCachedToken = (key) =>
  entryOf(cachedTokens, key, () => {
    setTimeout(() => cachedTokens.delete(key), TOKEN_CACHE_MS).unref();
    return newToken();
  });

/** Returns the `url` of a token for `declaration`, and the `tokenHash` to store. */
export const createLinkToken = ({ publicUrl }, declaration, token = newToken()) => ({
  url: publicUrl + declaration.getPath(token),
  tokenHash: hashToken(token),
});

/**
 * Resolves to a URL that opens the row `linkId` of `publicLinks`, or to null if that is not open.
 * `email` is the address that the URL is mailed to.
 */
export const issueLinkUrl = (dependencies, declaration, linkId, { email = null } = {}) =>
  dependencies.store.write([], async (tx) => {
    const db = createReader(tx);
    const link = await db.get("publicLinks", linkId);
    if (!link || (await loadLinkStatus(db, link, dependencies.clock.now())) !== "open") return null;
    const token = getCachedToken(`${linkId}/${email}`);
    const { url, tokenHash } = createLinkToken(dependencies, declaration, token);
    await tx.put("linkTokens", [{ id: tokenHash, linkId, email }]);
    return url;
  });
