import { DAY } from "../../utils/dates.js";
import { derivedId } from "../../utils/ids.js";

// Each limit is a token bucket that refills in a day. Its row stores when it will be full again.
// A request holds its user's lock, so two cannot take the same token.

/** Twice the season's reminders of a firm with 5,000 customers. */
export const DAILY_BUDGET = 10_000;

/** For one account's mails of one kind to one recipient. */
export const RECIPIENT_LIMIT = 100;
/** Anyone can send these to any address. One invitation can name 500 properties. */
export const UNSOLICITED_LIMIT = 25;
const UNSOLICITED_KINDS = ["invitation", "handoverOffer", "code"];

export const isOverLimit = ({ failure }) => ["mail_cooldown", "mail_budget"].includes(failure);

/** Most mail servers deliver "name+1@" and "name+2@" to one mailbox. */
const removeSubaddress = (address) => address.replace(/\+[^@]*@/, "@");

/** Returns the bucket `key` less one token, or null if it is empty. */
const takeToken = async ({ db, accountId, now, receivedAt = now }, key, capacity) => {
  const id = derivedId("mail bucket", accountId, key);
  const time = Date.parse(receivedAt);
  const bucket = await db.get("mailBuckets", id);
  const refillTime = Math.max(time, bucket ? Date.parse(bucket.refilledAt) : 0) + DAY / capacity;
  if (refillTime > time + DAY) return null;
  return { id, accountId, refilledAt: new Date(refillTime).toISOString() };
};

/**
 * Counts a mail against `ctx.accountId`, the account that caused it, whoever it is sent for.
 * Resolves to the error code of the limit that the mail would exceed, or to null. A device, and the
 * server's own work, have no `accountId`.
 */
export const chargeMail = async (ctx, { kind, to, recipientId }) => {
  if (!ctx.accountId) return null;
  const limit = UNSOLICITED_KINDS.includes(kind) ? UNSOLICITED_LIMIT : RECIPIENT_LIMIT;
  const recipientKey = recipientId ?? removeSubaddress(to);
  const recipientBucket = await takeToken(ctx, `${kind}/${recipientKey}`, limit);
  if (!recipientBucket) return "mail_cooldown";
  const accountBucket = await takeToken(ctx, "budget", DAILY_BUDGET);
  if (!accountBucket) return "mail_budget";
  ctx.db.put("mailBuckets", recipientBucket);
  ctx.db.put("mailBuckets", accountBucket);
  return null;
};
