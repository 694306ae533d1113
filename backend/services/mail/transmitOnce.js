import { MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { transmitMail } from "./transmit.js";

/** After this long, the process that began to send a mail is presumed to have died. */
const SENDING_TIMEOUT_MS = 10 * MINUTE;

/** The journal outlasts a database restore, after which a mail that was sent is queued again. */
const JOURNAL_TOPIC = "sentMail";

export const UNCONFIRMED = { status: "failed", failure: "mail_unconfirmed" };

/** Marks the mail as being sent. Resolves to false if another attempt has done so, or settled it. */
const claimMail = ({ store, clock }, { id, scope }) =>
  store.write([scope], async (tx) => {
    const [mail] = await tx.find("mails", { id, status: "queued", sendingSince: null });
    if (mail) await tx.put("mails", [{ ...mail, sendingSince: clock.now() }]);
    return Boolean(mail);
  });

/**
 * Like `transmitMail`, unless an earlier attempt may have reached the mail server. The outcome has
 * `isClaimed` if this attempt transmitted. Resolves to null while another attempt is doing so.
 */
export const transmitOnce = async (dependencies, mail, message) => {
  const { media, clock, logger } = dependencies;
  const entry = await media.journal.read(JOURNAL_TOPIC, mail.id);
  if (entry) return { status: "sent", sentAt: entry.sentAt };
  if (mail.sendingSince) {
    return clock.now() < shiftInstant(mail.sendingSince, SENDING_TIMEOUT_MS) ? null : UNCONFIRMED;
  }
  if (!(await claimMail(dependencies, mail))) return null;

  const outcome = await transmitMail(dependencies, mail, message);
  if (outcome.status === "sent") {
    await media.journal
      .write(JOURNAL_TOPIC, mail.id, { sentAt: clock.now() })
      .catch((error) => logger.error({ err: error, mailId: mail.id }, "journaling a mail failed"));
  }
  return { ...outcome, isClaimed: true };
};
