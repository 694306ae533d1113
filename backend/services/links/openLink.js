import { loadLinkStatus } from "@tendbook/domain/features/links/status.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { hashToken, isToken } from "../../utils/tokens.js";

/** Returns the `link` that `token` names, and the `email` that the token was mailed to. */
const resolveToken = async (db, { kind, findLink }, token) => {
  if (!isToken(token)) return {};
  if (findLink) return { link: await findLink(db, token) };
  const { linkId, email } = (await db.get("linkTokens", hashToken(token))) ?? {};
  const link = await db.get("publicLinks", linkId);
  return link?.kind === kind ? { link, email } : {};
};

/**
 * Returns `{ link, maker, today, subject, obstacle }`, or null for a link that is missing or has
 * ended. `obstacle` is the error code of why it takes no answer.
 */
export const loadLink = async ({ db, now }, declaration, { link, language }) => {
  const status = link && (await loadLinkStatus(db, link, now));
  if (status !== "open" && status !== "used") return null;

  const maker = await db.get("users", link.createdBy);
  const today = dateIn(now, maker?.timeZone ?? "UTC");
  const subject = await declaration.load({ db, link, now, today, language });
  if (!subject) return null;
  const obstacle = status === "used" ? "link_used" : declaration.getObstacle?.(subject);
  return { link, maker, today, subject, obstacle };
};

/** `loadLink` for the link that `token` names, with the address that it was `mailedTo`, or null. */
export const openLink = async (ctx, declaration, { token, language }) => {
  const { link, email } = await resolveToken(ctx.db, declaration, token);
  const opened = await loadLink(ctx, declaration, { link, language });
  if (!opened) return null;
  const { email: currentEmail = email } = opened.subject;
  return email && email !== currentEmail ? null : { ...opened, mailedTo: email ?? null };
};

/** `openLink` on a read-only snapshot. Mail scanners open links, so a GET must change nothing. */
export const readLink = ({ store, clock }, declaration, request) =>
  readSnapshot(store.forClient(request.token), (db) =>
    openLink({ db, now: clock.now() }, declaration, request),
  );
