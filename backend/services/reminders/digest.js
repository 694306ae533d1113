import { KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { currentNotices } from "@tendbook/domain/features/reminders/notices.js";
import { perform } from "../../sync/operations.js";
import { newToken } from "../../utils/tokens.js";
import { renderDigestMail } from "../../views/digestMail.js";
import { readAs } from "../records/lists.js";
import { viewOfNotices } from "./recordViews.js";
import { amendUser } from "./userState.js";

const isNews = ({ kind, readAt }) => !readAt && !KINDS[kind].hasOwnMail;

/** Returns the notices `waiting` since the last digest, and the mail `lines` for the unread ones. */
const loadDigestNotices = (parts, user, today) =>
  readAs(parts, user, async (ctx) => {
    const waiting = await ctx.db.find("notices", { scope: user.scope, forDigest: { not: null } });
    const news = currentNotices(await viewOfNotices(ctx, waiting), user, today).filter(isNews);
    return { waiting, lines: news.map(({ forDigest, dueDate }) => ({ ...forDigest, dueDate })) };
  });

const forgetWords = ({ store }, user, notices) =>
  store.write([user.scope], async (tx) => {
    const rows = await tx.find("notices", { id: notices.map(({ id }) => id) });
    await tx.put(
      "notices",
      rows.map((row) => ({ ...row, forDigest: null })),
    );
  });

const mail = ({ mailer, publicUrl }, { email, language, unsubscribeToken }, lines) => {
  const links = {
    url: `${publicUrl}/app/notices`,
    unsubscribeUrl: `${publicUrl}/public/unsubscribe/${unsubscribeToken}`,
  };
  return mailer.send({ to: email, ...renderDigestMail({ lines, language, ...links }) });
};

/** The day is marked before the mail goes, so that a crash can delay a digest but not double it. */
export const sendDigest = async (parts, user, { today, byEmail }) => {
  if (user.digestDate >= today) return;
  const { waiting, lines } = await loadDigestNotices(parts, user, today);
  // Kept as it is, since every mail repeats it. It can only turn the digest off.
  const unsubscribeToken = user.unsubscribeToken ?? newToken();
  const marked = await amendUser(parts, user, (current) =>
    current.digestDate >= today ? null : { digestDate: today, unsubscribeToken },
  );
  if (!marked || !waiting.length) return;
  try {
    if (byEmail && lines.length) await mail(parts, marked, lines);
  } catch (error) {
    await amendUser(parts, user, () => ({ digestDate: null }));
    throw error;
  }
  await forgetWords(parts, user, waiting);
};

export const subscriberOf = async ({ store }, unsubscribeToken) =>
  (await store.read((tx) => tx.find("users", { unsubscribeToken })))[0];

export const unsubscribe = (parts, user) =>
  perform(parts, { user, audiences: [user.scope] }, "editReminderSettings", { byEmail: false });
