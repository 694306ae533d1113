import { classifyMailError } from "./failures.js";

/** Logs hold no e-mail addresses, and nodemailer's errors quote the recipient's. */
const describeError = ({ code, command, message }) => ({
  code,
  command,
  message: message.replace(/[^\s<]+@[^\s>]+/g, "[address]"),
});

/** Rejects unless the mail server takes a connection and the password. It sends nothing. */
export const verifyMailServer = ({ mailer }) => mailer.verify();

/**
 * Hands `message` to the mail server. Resolves to the outcome: `{ status: "sent" }`, or
 * `{ status: "failed", failure, reason, isTemporary }`.
 */
export const transmitMail = async ({ mailer, logger, publicUrl }, mail, message) => {
  const messageId = `<${mail.id}@${new URL(publicUrl).hostname}>`;
  try {
    await mailer.send({ ...message, to: mail.to, messageId });
    return { status: "sent" };
  } catch (error) {
    const details = { smtpError: describeError(error), mailId: mail.id, kind: mail.kind };
    logger.error(details, "sending a mail failed");
    return { status: "failed", ...classifyMailError(error, mail.to) };
  }
};

/** Returns the values that an attempt's outcome gives the mail's row. */
export const toRowValues = ({ status, failure = null, reason = null, sentAt }, now) => ({
  status,
  failure,
  reason,
  sentAt: status === "sent" ? (sentAt ?? now) : null,
  sendingSince: null,
});
