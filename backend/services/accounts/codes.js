import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { DAY, MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newToken } from "../../utils/tokens.js";
import { codeMail } from "../../views/codeMail.js";

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const REQUEST_LIMIT = { count: 8, window: 15 * MINUTE };
const FAILURE_LIMIT = { count: 20, window: DAY };

// Six digits are few enough to try them all, so the hash is a slow one.
const hashCode = async (code, salt) => (await promisify(scrypt)(code, salt, 32)).toString("hex");

/** The times that still count against a limit. Refuses when the limit is reached. */
const withinLimit = (times = [], { count, window }, now) => {
  const recent = times.filter((time) => time > shiftInstant(now, -window));
  if (recent.length >= count) throw new Refusal(429, "too_many_requests");
  return recent;
};

const withAddress = ({ store, clock }, email, work) =>
  store.write([`code:${email}`], async (tx) => {
    const [state] = await tx.find("signInCodes", { id: email });
    const save = (changes) =>
      tx.put("signInCodes", [{ id: email, failures: [], ...state, ...changes }]);
    return work({ state, save, now: clock.now() });
  });

/** Mails a new one-time code. It does the same whether or not the address has an account. */
export const sendCode = async (parts, { email, language }) => {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  await withAddress(parts, email, async ({ state, save, now }) => {
    const requests = [...withinLimit(state?.requests, REQUEST_LIMIT, now), now];
    const salt = newToken();
    const expiresAt = shiftInstant(now, CODE_MINUTES * MINUTE);
    await save({
      requests,
      salt,
      expiresAt,
      codeHash: await hashCode(code, salt),
      triesLeft: TRIES_PER_CODE,
    });
  });
  try {
    await parts.mailer.send({ to: email, ...codeMail({ code, minutes: CODE_MINUTES, language }) });
  } catch (error) {
    parts.logger.error({ err: error }, "a code could not be mailed");
    throw new Refusal(502, "mail_failed");
  }
};

/** Uses up the address's code, or refuses. */
export const spendCode = async (parts, { email, code }) => {
  // A wrong try must commit, so the refusal is thrown outside the transaction.
  const right = await withAddress(parts, email, async ({ state, save, now }) => {
    const failures = withinLimit(state?.failures, FAILURE_LIMIT, now);
    if (!state?.triesLeft || state.expiresAt <= now) return false;
    const matches = (await hashCode(code, state.salt)) === state.codeHash;
    await save(
      matches ? { triesLeft: 0 } : { triesLeft: state.triesLeft - 1, failures: [...failures, now] },
    );
    return matches;
  });
  if (!right) throw invalid("wrong_code");
};

/** Forgets addresses whose limits have all run out. */
export const sweepCodes = async ({ store, clock }) => {
  const stale = { expiresAt: { lt: shiftInstant(clock.now(), -FAILURE_LIMIT.window) } };
  for (const { id } of await store.read((tx) => tx.find("signInCodes", stale))) {
    await store.write([`code:${id}`], async (tx) => {
      const [still] = await tx.find("signInCodes", { id, ...stale });
      if (still) await tx.remove("signInCodes", [id]);
    });
  }
};
