import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { isOverLimit } from "@tendbook/domain/features/mail/limits.js";
import { retryWhileBusy } from "@tendbook/domain/utils/retry.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { toRowValues } from "./transmit.js";
import { transmitOnce, UNCONFIRMED } from "./transmitOnce.js";

/** Returns the mail with its recipient's current address and language, if it is still queued. */
const loadQueuedMail = async (db, mailId) => {
  const mail = await db.get("mails", mailId);
  if (mail?.status !== "queued") return null;
  const recipient = await db.get("users", mail.recipientId);
  return recipient ? { ...mail, to: recipient.email, language: recipient.language } : mail;
};

const toComposeFailure = (error) =>
  error instanceof Refusal
    ? { status: "failed", failure: error.code }
    : { status: "failed", failure: "server_error", isTemporary: true };

/** Resolves to the attempt's outcome, or to null if another attempt has the mail. */
const attemptDelivery = async (dependencies, mail, { compose }) => {
  let composed;
  try {
    composed = await retryWhileBusy(async () => compose(dependencies, mail));
  } catch (error) {
    dependencies.logger.error({ err: error, mailId: mail.id }, "composing a mail failed");
    return toComposeFailure(error);
  }
  if (!composed) return { status: "cancelled" };
  const to = composed.to ?? mail.to;
  const outcome = await transmitOnce(dependencies, { ...mail, to }, composed.message);
  return outcome && { ...outcome, to, composed };
};

const commitOutcome = (dependencies, mail, outcome, onSettled) =>
  writeRecords(dependencies, [mail.scope], async (unitOfWork) => {
    const row = await unitOfWork.db.get("mails", mail.id);
    if (row?.status !== "queued") return;
    // Another attempt has claimed the mail meanwhile, and will save its own outcome.
    if (!outcome.isClaimed && row.sendingSince !== mail.sendingSince) return;
    const values = { ...toRowValues(outcome, unitOfWork.now), to: outcome.to ?? mail.to };
    const saved = unitOfWork.db.put("mails", { ...row, ...values });
    if (saved.status !== "queued") await onSettled?.(unitOfWork, saved, outcome.composed);
  });

const saveOutcome = async (dependencies, mail, outcome, { onSettled, onSettledFallback }) => {
  try {
    await commitOutcome(dependencies, mail, outcome, onSettled);
  } catch (error) {
    if (!onSettledFallback) throw error;
    dependencies.logger.error({ err: error, mailId: mail.id }, "saving a mail's outcome failed");
    await commitOutcome(dependencies, mail, outcome, onSettledFallback);
  }
};

/**
 * Creates the listener that sends a queued mail. `composers` maps each kind of mail to:
 *
 * - `compose(dependencies, mail)`, which resolves to `{ message }`, with `to` if the address has
 *   changed, or to null if the mail is no longer needed. A `Refusal` fails the mail with its code.
 * - `onSettled(unitOfWork, mail, composed)`, if more must commit with the mail's final status.
 * - `onSettledFallback`, which commits in place of an `onSettled` whose transaction failed.
 * - `isAttemptedOnce(mail)`, true if even a temporary failure is final until a user retries.
 */
export const createMailListener =
  (composers) =>
  async (dependencies, { mailId }, { isLastAttempt }) => {
    const mail = await readSnapshot(dependencies.store, (db) => loadQueuedMail(db, mailId));
    if (!mail) return;
    const composer = composers[mail.kind];
    const outcome =
      (await attemptDelivery(dependencies, mail, composer)) ?? (isLastAttempt && UNCONFIRMED);
    if (!outcome) throw new Error(`Mail ${mailId} is being sent by another attempt.`);

    const isFinal = isLastAttempt || isOverLimit(mail) || composer.isAttemptedOnce?.(mail);
    const willRetry = outcome.isTemporary && !isFinal;
    const status = willRetry ? "queued" : outcome.status;
    await saveOutcome(dependencies, mail, { ...outcome, status }, composer);
    if (willRetry) throw new Error(`Mail ${mailId} will be retried after ${outcome.failure}.`);
  };
