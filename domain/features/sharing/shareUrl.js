import { digestOfText } from "../../utils/digest.js";

const SHARE_URL = /^(https?:\/\/[^/\\?#@]+)\/public\/share\/([\w-]*)/;

/**
 * Returns `{ tokenHash, pageUrl }` for the URL of a link or sticker, and null for any other text.
 * `pageUrl` is the same page at a path that the installed app does not claim.
 */
export const parseShareUrl = (text) => {
  const [, origin, token] = SHARE_URL.exec(text) ?? [];
  if (!origin) return null;
  return { tokenHash: digestOfText(token), pageUrl: `${origin}/public/page/${token}` };
};

/** Returns the items of a link on this device. A revoked sticker still leads its owner to them. */
export const findLinkedItems = (view, tokenHash) =>
  view
    .find("shareLinks", { tokenHash })
    .flatMap(({ itemIds }) => itemIds.flatMap((id) => view.get("items", id) ?? []));
