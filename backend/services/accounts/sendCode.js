import { Refusal } from "@tendbook/domain/errors/refusal.js";
import pTimeout from "p-timeout";
import { codeMail } from "../../views/codeMail.js";
import { sendMailNow } from "../mail/sendMailNow.js";
import { CODE_MINUTES, issueCode, revokeCode } from "./codes.js";

/** Two mails fit within the app's request timeout, after which it could only say "offline". */
const MAIL_TIMEOUT_MS = 12_000;

/** By the mail's `failure`. Any other means that the mail server did not answer. */
const ERROR_CODES = {
  mail_refused: "mail_failed",
  mail_deferred: "mail_failed",
  mail_misconfigured: "mail_misconfigured",
};

/** Mails a new one-time code, whether or not the address has an account. */
export const sendCode = async (dependencies, { email, language, purpose = "signIn", newEmail }) => {
  const code = await issueCode(dependencies, email);
  const message = codeMail({ purpose, language, code, newEmail, minutes: CODE_MINUTES });
  const { failure } = await pTimeout(
    sendMailNow(dependencies, { kind: "code", to: email }, message),
    {
      milliseconds: dependencies.codeMailTimeoutMs ?? MAIL_TIMEOUT_MS,
      fallback: () => ({ failure: "mail_unreachable" }),
    },
  );
  if (!failure) return;
  await revokeCode(dependencies, email, code);
  throw new Refusal(502, ERROR_CODES[failure] ?? "mail_server_down");
};
