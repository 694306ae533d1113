import { isOverLimit } from "@tendbook/domain/features/mail/limits.js";
import { MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { createFairQueue } from "../../adapters/fairQueue.js";
import { transmitMail } from "./transmit.js";

/** After this long, the process that began to send a mail is presumed to have died. */
const SENDING_TIMEOUT_MS = 10 * MINUTE;

/** The journal outlasts a database restore, after which a mail that was sent is queued again. */
const JOURNAL_TOPIC = "sentMail";

export const UNCONFIRMED = { status: "failed", failure: "mail_unconfirmed" };

/** Each transmission takes an SMTP connection, and mail servers limit those of one client. */
export const createTransmissionQueue = () =>
  createFairQueue({ concurrency: 50, accountConcurrency: 20 });

/** Marks the mail as being sent. Resolves to false if another attempt has done so, or settled it. */
const claimMail = ({ store, clock }, { id, scope }) =>
  store.write([scope], async (tx) => {
    const [mail] = await tx.find("mails", { id, status: "queued", sendingSince: null });
    if (mail) await tx.put("mails", [{ ...mail, sendingSince: clock.now() }]);
    return Boolean(mail);
  });

const claimAndTransmit = async (dependencies, mail, message) =>
  (await claimMail(dependencies, mail)) ? transmitMail(dependencies, mail, message) : null;

/**
 * Like `transmitMail`, unless an earlier attempt may have reached the mail server, or the mail was
 * queued past a limit. The outcome has `isClaimed` if this attempt transmitted. Resolves to null
 * while another attempt is doing so.
 */
export const transmitOnce = async (dependencies, mail, message) => {
  const { media, clock, logger, enqueueTransmission, accountId } = dependencies;
  const entry = await media.journal.read(JOURNAL_TOPIC, mail.id);
  if (entry) return { status: "sent", sentAt: entry.sentAt };
  if (isOverLimit(mail)) return { status: "failed", failure: mail.failure };
  if (mail.sendingSince) {
    return clock.now() < shiftInstant(mail.sendingSince, SENDING_TIMEOUT_MS) ? null : UNCONFIRMED;
  }
  const transmit = () => claimAndTransmit(dependencies, mail, message);
  const outcome = await enqueueTransmission(transmit, { accountId });
  if (!outcome) return null;
  if (outcome.status === "sent") {
    await media.journal
      .write(JOURNAL_TOPIC, mail.id, { sentAt: clock.now() })
      .catch((error) => logger.error({ err: error, mailId: mail.id }, "journaling a mail failed"));
  }
  return { ...outcome, isClaimed: true };
};
