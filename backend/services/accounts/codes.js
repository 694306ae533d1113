import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { DAY, MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newToken } from "../../utils/tokens.js";

// A one-time code proves control of an e-mail address. An address has one valid code at a time.

export const CODE_MINUTES = 10;
const REQUEST_LIMIT = { count: 8, window: 15 * MINUTE };
const FAILURE_LIMIT = { count: 20, window: DAY };

const SHORT_CODE = { digits: 6, tries: 5 };
/** Too long to guess, so it has more tries than anyone can use up before it expires. */
const LONG_CODE = { digits: 12, tries: 100_000 };

// Six digits are few enough to try them all, so the hash is a slow one.
const hashCode = async (code, salt) => (await promisify(scrypt)(code, salt, 32)).toString("hex");

const listRecent = (times, { window }, now) =>
  times.filter((time) => time > shiftInstant(now, -window));

const hasValidCode = (state, now) => state.triesLeft > 0 && state.expiresAt > now;

/** Past the failure limit codes get longer. A lockout would let anyone keep the owner out. */
const chooseCodeFormat = (state, now) => {
  const failuresLeft = FAILURE_LIMIT.count - listRecent(state.failures, FAILURE_LIMIT, now).length;
  if (failuresLeft <= 0) return LONG_CODE;
  return { ...SHORT_CODE, tries: Math.min(SHORT_CODE.tries, failuresLeft) };
};

const getLockKey = (email) => `code:${email}`;

const loadState = async (tx, email) => {
  const [state] = await tx.find("signInCodes", { id: email });
  return state ?? { id: email, requests: [], failures: [] };
};

/** Replaces the code of `email`, and returns the new one. */
export const issueCode = ({ store, clock }, email) =>
  store.write([getLockKey(email)], async (tx) => {
    const now = clock.now();
    const state = await loadState(tx, email);
    const requests = listRecent(state.requests, REQUEST_LIMIT, now);
    // The limit holds only while the owner's mailbox has a code that works.
    if (requests.length >= REQUEST_LIMIT.count && hasValidCode(state, now)) {
      throw new Refusal(429, "code_already_sent");
    }
    const { digits, tries } = chooseCodeFormat(state, now);
    const code = String(randomInt(10 ** digits)).padStart(digits, "0");
    const salt = newToken();
    await tx.put("signInCodes", [
      {
        ...state,
        requests: [...requests, now],
        salt,
        codeHash: await hashCode(code, salt),
        expiresAt: shiftInstant(now, CODE_MINUTES * MINUTE),
        triesLeft: tries,
      },
    ]);
    return code;
  });

export const revokeCode = ({ store }, email) =>
  store.write([getLockKey(email)], async (tx) => {
    const [state] = await tx.find("signInCodes", { id: email });
    if (state) await tx.put("signInCodes", [{ ...state, triesLeft: 0 }]);
  });

/** Returns the state of `email` if `code` is its code. Otherwise it counts the failure. */
const verifyCode = async (tx, { email, code }, now) => {
  const state = await loadState(tx, email);
  if (!hasValidCode(state, now)) return null;
  if ((await hashCode(code, state.salt)) === state.codeHash) return state;
  const failures = [...state.failures, now].slice(-FAILURE_LIMIT.count);
  await tx.put("signInCodes", [{ ...state, failures, triesLeft: state.triesLeft - 1 }]);
  return null;
};

/**
 * Uses up the codes of `answers`, each `{ email, code }`: all of them, or none. A wrong one is
 * refused with its `errorCode`.
 */
export const spendCodes = async ({ store, clock }, answers) => {
  const lockKeys = answers.map(({ email }) => getLockKey(email));
  // A failure must commit, so the refusal is thrown outside the transaction.
  const wrongAnswer = await store.write(lockKeys, async (tx) => {
    const spentStates = [];
    for (const answer of answers) {
      const state = await verifyCode(tx, answer, clock.now());
      if (!state) return answer;
      spentStates.push({ ...state, triesLeft: 0 });
    }
    await tx.put("signInCodes", spentStates);
    return null;
  });
  if (wrongAnswer) throw invalid(wrongAnswer.errorCode ?? "wrong_code");
};

/** Forgets addresses whose limits have all run out. */
export const sweepCodes = async ({ store, clock }) => {
  const stale = { expiresAt: { lt: shiftInstant(clock.now(), -FAILURE_LIMIT.window) } };
  for (const { id } of await store.read((tx) => tx.find("signInCodes", stale))) {
    await store.write([getLockKey(id)], async (tx) => {
      const [still] = await tx.find("signInCodes", { id, ...stale });
      if (still) await tx.remove("signInCodes", [id]);
    });
  }
};
