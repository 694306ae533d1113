import { userAudience } from "../../access/audiences.js";
import { wasQueued } from "../../commands/define.js";
import { insert } from "../../commands/rows.js";
import { Refusal } from "../../errors/refusal.js";
import { derivedId } from "../../utils/ids.js";
import { chargeMail } from "./limits.js";
import { findLatestMail, getRecordFilter } from "./mails.js";

/** The commands that queue these have no other purpose, so refusing one loses no work. */
const REFUSABLE_KINDS = [
  "invitation",
  "handoverOffer",
  "report",
  "paymentReminder",
  "serviceReminder",
];

/**
 * Applies the mail limits. Past one, a client that is waiting for the reply gets a 429 if the mail
 * `isRefusable`. Any other command commits, and this resolves to the `failure` that its mail gets.
 */
export const applyMailLimits = async (ctx, mail, { isRefusable }) => {
  const failure = await chargeMail(ctx, mail);
  if (failure && isRefusable && !wasQueued(ctx)) throw new Refusal(429, failure);
  return failure;
};

/**
 * The server sends each id once, and remembers that across a database restore. So a replayed
 * command must get the id that it had, and one that is made after a restore must get a new id.
 */
const deriveMailId = async ({ db, now }, deduplicationKey, earlierMails) => {
  const restores = await db.find("databaseRestores", { restoredAt: { lte: now } });
  let id = derivedId("mail", deduplicationKey, ...restores.map((restore) => restore.id).sort());
  const usedIds = new Set(earlierMails.map((mail) => mail.id));
  while (usedIds.has(id)) id = derivedId("mail", id);
  return id;
};

const findOrInsertMail = async (ctx, values) => {
  const { kind, recipientId, to, params } = values;
  const recordFilter = getRecordFilter(values);
  const deduplicationKey = derivedId(
    JSON.stringify([kind, recordFilter, recipientId ?? to, params]),
  );
  const earlierMails = recordFilter ? await ctx.db.find("mails", { ...recordFilter, kind }) : [];
  const duplicate = earlierMails.find(
    (mail) => mail.status === "queued" && mail.deduplicationKey === deduplicationKey,
  );
  if (duplicate) return duplicate;
  const isRefusable = REFUSABLE_KINDS.includes(kind);
  return insert(ctx, "mails", {
    scope: userAudience(recipientId),
    senderId: ctx.viewer?.user.id,
    language: ctx.viewer?.user.language ?? null,
    ...values,
    id: values.id ?? (await deriveMailId(ctx, deduplicationKey, earlierMails)),
    status: "queued",
    failure: await applyMailLimits(ctx, values, { isRefusable }),
    sequence: (findLatestMail(earlierMails)?.sequence ?? 0) + 1,
    deduplicationKey,
  });
};

/**
 * Queues a mail with the changes of `ctx`, a command's context or a unit of work, and returns its
 * row. While an identical mail about the same record is queued, it adds no second one. A mail
 * that exceeds a limit fails when its turn comes, so that its composer settles it like any other.
 *
 * - `kind` names the composer, which an area lists under `mails` in `backend/background/`.
 * - `to` is an address, or `recipientId` a user, whose address and language are read when it is sent.
 * - `scope` sees its state. The default is the recipient's own scope.
 * - One field of `RECORD_TABLES`, such as `jobId`, names the record that it is about.
 * - A mail about no record, or one that a background job can queue, needs an `id` that is the same
 *   whenever its cause is replayed.
 * - `params` are stored for the composer, and so must hold no secret.
 */
export const queueMail = async (ctx, { params = {}, ...values }) => {
  const mail = await findOrInsertMail(ctx, { ...values, params });
  ctx.emit("mailQueued", { mailId: mail.id });
  return mail;
};
