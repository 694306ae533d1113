import { queueMail } from "@tendbook/domain/features/mail/queueMail.js";
import { KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { currentNotices } from "@tendbook/domain/features/reminders/notices.js";
import { loadSettings } from "@tendbook/domain/features/reminders/settings.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { newToken } from "../../utils/tokens.js";
import { renderDigestMail } from "../../views/digestMail.js";
import { readAs } from "../records/lists.js";
import { viewOfNotices } from "./recordViews.js";
import { unsubscribeLink } from "./unsubscribeLink.js";

const isNews = ({ kind, readAt }) => !readAt && !KINDS[kind].hasOwnMail;

/** Returns the notices `waiting` since the last digest, and the mail `lines` for the unread ones. */
const loadDigestNotices = (parts, user, today) =>
  readAs(parts, user, async (ctx) => {
    const waiting = await ctx.db.find("notices", { scope: user.scope, forDigest: { not: null } });
    const news = currentNotices(await viewOfNotices(ctx, waiting), user, today).filter(isNews);
    return { waiting, lines: news.map(({ forDigest, dueDate }) => ({ ...forDigest, dueDate })) };
  });

const clearDigestLines = async ({ db }, notices) => {
  for (const notice of await db.find("notices", { id: notices.map(({ id }) => id) })) {
    db.put("notices", { ...notice, forDigest: null });
  }
};

/** Reads the notices at each attempt, so that a delayed digest leaves out what was settled since. */
const composeDigest = async (dependencies, { recipientId, language }) => {
  const { store, clock, publicUrl } = dependencies;
  const { user, byEmail } = await readSnapshot(store, async (db) => {
    const recipient = await db.get("users", recipientId);
    return { user: recipient, ...(await loadSettings(db, recipient)) };
  });
  const today = dateIn(clock.now(), user.timeZone);
  const { waiting, lines } = await loadDigestNotices(dependencies, user, today);
  if (!byEmail || !lines.length) return null;
  const links = {
    url: `${publicUrl}/app/notices`,
    unsubscribeUrl: publicUrl + unsubscribeLink.getPath(user.unsubscribeToken),
  };
  return { message: renderDigestMail({ lines, language, ...links }), waiting };
};

/** The notices of a digest that certainly did not arrive wait for the next one. */
const settleDigest = async (unitOfWork, { status, failure }, composed) => {
  const mayHaveArrived = status === "sent" || failure === "mail_unconfirmed";
  if (composed && mayHaveArrived) await clearDigestLines(unitOfWork, composed.waiting);
};

export const digestComposer = { compose: composeDigest, onSettled: settleDigest };

/** Today's digest has the notices of any that failed, and so replaces their warnings too. */
const queueDigest = async (unitOfWork, user, today) => {
  const { db, now } = unitOfWork;
  const digest = { kind: "digest", recipientId: user.id };
  const delayedDigests = await db.find("mails", { ...digest, status: "queued" });
  if (delayedDigests.length) return;
  for (const mail of await db.find("mails", { ...digest, status: "failed", dismissedAt: null })) {
    db.put("mails", { ...mail, dismissedAt: now });
  }
  await queueMail(unitOfWork, { ...digest, id: derivedId("digest", user.id, today) });
};

/** The day is marked in the transaction that queues the mail, so a day has at most one. */
export const sendDigest = async (dependencies, user, { today, byEmail }) => {
  if (user.digestDate >= today) return;
  const { waiting, lines } = await loadDigestNotices(dependencies, user, today);
  await writeRecords(dependencies, [user.scope], async (unitOfWork) => {
    const { db } = unitOfWork;
    const current = await db.get("users", user.id);
    if (!current || current.digestDate >= today) return;
    // Kept as it is, since every mail repeats it. It can only turn the digest off.
    const unsubscribeToken = current.unsubscribeToken ?? newToken();
    db.put("users", { ...current, digestDate: today, unsubscribeToken });
    if (!byEmail || !lines.length) return clearDigestLines(unitOfWork, waiting);
    await queueDigest(unitOfWork, user, today);
  });
};
