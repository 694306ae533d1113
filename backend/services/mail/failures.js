import { hostname } from "node:os";
import { domainToASCII } from "node:url";
import { MAX_REASON_LENGTH } from "@tendbook/domain/features/mail/mails.js";

const REDACTED = "…";

/** The SMTP commands whose refusal is about this recipient or message, and not about our setup. */
const MESSAGE_COMMANDS = ["RCPT TO", "DATA"];
/** "Authentication required", which a server may give in reply to any command. */
const AUTH_REQUIRED = /^530/;
const SETUP_ERROR_CODES = ["EAUTH", "ENOAUTH", "ETLS"];

/** A word, with the punctuation that can be inside a host name, an address or a URL. */
const TOKEN = /:*[\p{L}\p{N}](?:[\p{L}\p{N}._+%@:/?=&#-]*[\p{L}\p{N}])?/gu;
const NAMES_HOST = /@|\.\p{L}{2}|\d+(\.\d+){3}|::|(:[\da-f]{1,4}){7}/iu;

/** Returns `response` with no host name or address but the recipient's own. */
const redactHosts = (response, { to, serverName }) => {
  const [localPart, domain] = to.split("@");
  const asciiDomain = domainToASCII(domain);
  const allowedTokens = [to, domain, asciiDomain, `${localPart}@${asciiDomain}`];
  // A host name without a dot looks like any other word.
  const ownNames = ["localhost", hostname(), serverName].map((name) => name.toLowerCase());
  return response.replace(TOKEN, (token) => {
    const name = token.toLowerCase();
    if (allowedTokens.includes(name)) return token;
    return NAMES_HOST.test(name) || ownNames.includes(name.split(":")[0]) ? REDACTED : token;
  });
};

/** Each further line of a long reply repeats its status codes. */
const CONTINUATION = /\r?\n\d{3}[ -](\d\.\d+\.\d+ )?/g;

const joinLines = (response) =>
  response
    .replace(/^(\d{3})-/, "$1 ")
    .replace(CONTINUATION, " ")
    .replace(/\p{Cc}+/gu, " ");

const formatReason = (response, context) =>
  redactHosts(joinLines(response), context).slice(0, MAX_REASON_LENGTH).toWellFormed();

/**
 * Turns the error of `mailer.send` for the address `to` into `{ failure, reason, isTemporary }`.
 * `failure` is an error code, and `reason` the server's reply in a form that users may read.
 */
export const classifyMailError = (error, to) => {
  const { code, command, response, serverName = "", isTransmitted } = error;
  if (!response) {
    // The server may have accepted it, so another attempt could deliver it twice.
    if (isTransmitted) return { failure: "mail_unconfirmed", reason: null, isTemporary: false };
    const failure = SETUP_ERROR_CODES.includes(code) ? "mail_misconfigured" : "mail_unreachable";
    return { failure, reason: null, isTemporary: true };
  }
  const isTemporary = response.startsWith("4");
  if (!MESSAGE_COMMANDS.includes(command) || AUTH_REQUIRED.test(response)) {
    const failure = isTemporary ? "mail_unreachable" : "mail_misconfigured";
    return { failure, reason: null, isTemporary };
  }
  const failure = isTemporary ? "mail_deferred" : "mail_refused";
  return { failure, reason: formatReason(response, { to, serverName }), isTemporary };
};
