import { userAudience } from "../../access/audiences.js";
import { insert } from "../../commands/rows.js";
import { derivedId, newId } from "../../utils/ids.js";
import { findLatestMail, getRecordFilter } from "./mails.js";

const insertMail = (ctx, values) =>
  insert(ctx, "mails", {
    scope: userAudience(values.recipientId),
    senderId: ctx.viewer?.user.id,
    language: ctx.viewer?.user.language ?? null,
    status: "queued",
    ...values,
  });

/** The id is derived, so that a command replayed after a database restore sends nothing twice. */
const findOrInsertMail = async (ctx, values, recordFilter) => {
  const { kind, recipientId, to, params } = values;
  const deduplicationKey = derivedId(
    JSON.stringify([kind, recordFilter, recipientId ?? to, params]),
  );
  const earlierMails = await ctx.db.find("mails", { ...recordFilter, kind });
  const duplicate = earlierMails.find(
    (mail) => mail.status === "queued" && mail.deduplicationKey === deduplicationKey,
  );
  if (duplicate) return duplicate;
  const sequence = (findLatestMail(earlierMails)?.sequence ?? 0) + 1;
  const id = derivedId("mail", deduplicationKey, sequence);
  return insertMail(ctx, { ...values, id, sequence, deduplicationKey });
};

/**
 * Queues a mail with the changes of `ctx`, a command's context or a unit of work, and returns its
 * row. While an identical mail about the same record is queued, it adds no second one.
 *
 * - `kind` names the composer, which an area lists under `mails` in `backend/background/`.
 * - `to` is an address, or `recipientId` a user, whose address and language are read when it is sent.
 * - `scope` sees its state. The default is the recipient's own scope.
 * - One field of `RECORD_TABLES`, such as `jobId`, names the record that it is about. A mail
 *   about no record needs an `id` that is the same whenever its cause is replayed.
 * - `params` are stored for the composer, and so must hold no secret.
 */
export const queueMail = async (ctx, { params = {}, ...values }) => {
  const recordFilter = getRecordFilter(values);
  const mail = recordFilter
    ? await findOrInsertMail(ctx, { ...values, params }, recordFilter)
    : insertMail(ctx, { id: newId(), sequence: 1, ...values, params });
  ctx.emit("mailQueued", { mailId: mail.id });
  return mail;
};
