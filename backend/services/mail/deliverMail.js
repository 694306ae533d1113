import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { toRowValues, transmitMail } from "./transmit.js";

/** After this long, the process that began to send a mail is presumed to have died. */
const SENDING_TIMEOUT_MS = 10 * MINUTE;

const JOURNAL_TOPIC = "sentMail";

const UNCONFIRMED = { status: "failed", failure: "mail_unconfirmed" };

/** Returns the mail with its recipient's current address and language, if it is still queued. */
const loadQueuedMail = async (db, mailId) => {
  const mail = await db.get("mails", mailId);
  if (mail?.status !== "queued") return null;
  const recipient = await db.get("users", mail.recipientId);
  return recipient ? { ...mail, to: recipient.email, language: recipient.language } : mail;
};

/** Marks the mail as being sent. Resolves to false if another attempt has done so, or settled it. */
const claimMail = ({ store, clock }, { id, scope }) =>
  store.write([scope], async (tx) => {
    const [mail] = await tx.find("mails", { id, status: "queued", sendingSince: null });
    if (mail) await tx.put("mails", [{ ...mail, sendingSince: clock.now() }]);
    return Boolean(mail);
  });

/** The journal outlasts a database restore, after which a mail that was sent is queued again. */
const transmitOnce = async (dependencies, mail, message) => {
  const { media, clock, logger } = dependencies;
  const entry = await media.journal.read(JOURNAL_TOPIC, mail.id);
  if (entry) return { status: "sent", sentAt: entry.sentAt };
  if (!(await claimMail(dependencies, mail))) return null;
  const outcome = await transmitMail(dependencies, mail, message);
  if (outcome.status === "sent") {
    await media.journal
      .write(JOURNAL_TOPIC, mail.id, { sentAt: clock.now() })
      .catch((error) => logger.error({ err: error, mailId: mail.id }, "journaling a mail failed"));
  }
  return outcome;
};

const toComposeFailure = (error) =>
  error instanceof Refusal
    ? { status: "failed", failure: error.code }
    : { status: "failed", failure: "server_error", isTemporary: true };

/** Resolves to the attempt's outcome, or to null if another attempt has the mail. */
const attemptDelivery = async (dependencies, mail, { compose }) => {
  if (mail.sendingSince) {
    const deadline = shiftInstant(mail.sendingSince, SENDING_TIMEOUT_MS);
    return dependencies.clock.now() < deadline ? null : UNCONFIRMED;
  }
  let composed;
  try {
    composed = await compose(dependencies, mail);
  } catch (error) {
    dependencies.logger.error({ err: error, mailId: mail.id }, "composing a mail failed");
    return toComposeFailure(error);
  }
  if (!composed) return { status: "cancelled" };
  const to = composed.to ?? mail.to;
  const outcome = await transmitOnce(dependencies, { ...mail, to }, composed.message);
  return outcome && { ...outcome, to, composed };
};

const saveOutcome = (dependencies, mail, outcome, { onSettled }) =>
  writeRecords(dependencies, [mail.scope], async (unitOfWork) => {
    const row = await unitOfWork.db.get("mails", mail.id);
    // An attempt that never claimed the mail must not overwrite one that has claimed it since.
    const isOvertaken = row?.status !== "queued" || row.sendingSince !== mail.sendingSince;
    if (!row || (isOvertaken && !outcome.composed)) return;
    const values = { ...toRowValues(outcome, unitOfWork.now), to: outcome.to ?? mail.to };
    const saved = unitOfWork.db.put("mails", { ...row, ...values });
    if (saved.status !== "queued") await onSettled?.(unitOfWork, saved, outcome.composed);
  });

/**
 * Creates the listener that sends a queued mail. `composers` maps each kind of mail to:
 *
 * - `compose(dependencies, mail)`, which resolves to `{ message }`, with `to` if the address has
 *   changed, or to null if the mail is no longer needed. A `Refusal` fails the mail with its code.
 * - `onSettled(unitOfWork, mail, composed)`, if more must commit with the mail's final status.
 * - `isAttemptedOnce`, if even a temporary failure is final until a user retries the mail.
 */
export const createMailListener =
  (composers) =>
  async (dependencies, { mailId }, { isLastAttempt }) => {
    const mail = await readSnapshot(dependencies.store, (db) => loadQueuedMail(db, mailId));
    if (!mail) return;
    const composer = composers[mail.kind];
    const outcome = await attemptDelivery(dependencies, mail, composer);
    if (!outcome) throw new Error(`Mail ${mailId} is being sent by another attempt.`);

    const willRetry = outcome.isTemporary && !isLastAttempt && !composer.isAttemptedOnce;
    const status = willRetry ? "queued" : outcome.status;
    await saveOutcome(dependencies, mail, { ...outcome, status }, composer);
    if (willRetry) throw new Error(`Mail ${mailId} will be retried after ${outcome.failure}.`);
  };
