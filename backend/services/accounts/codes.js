import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { DAY, MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newToken } from "../../utils/tokens.js";

// A one-time code proves control of an e-mail address. A new code leaves the earlier ones valid, or
// anyone could keep an address's owner out by requesting codes for it.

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

const listValidCodes = ({ codes }, now) =>
  codes.filter(({ triesLeft, expiresAt }) => triesLeft > 0 && expiresAt > now);

/** Past the failure limit codes get longer. A lockout would let anyone keep the owner out. */
const chooseCodeFormat = (state, now) => {
  const failuresLeft = FAILURE_LIMIT.count - listRecent(state.failures, FAILURE_LIMIT, now).length;
  if (failuresLeft <= 0) return LONG_CODE;
  return { ...SHORT_CODE, tries: Math.min(SHORT_CODE.tries, failuresLeft) };
};

const getLockKey = (email) => `code:${email}`;

const loadState = async (tx, email) => {
  const [state] = await tx.find("signInCodes", { id: email });
  return state ?? { id: email, codes: [], requests: [], failures: [] };
};

/** Adds a code for `email`, and returns it. */
export const issueCode = ({ store, clock }, email) =>
  store.write([getLockKey(email)], async (tx) => {
    const now = clock.now();
    const state = await loadState(tx, email);
    const requests = listRecent(state.requests, REQUEST_LIMIT, now);
    const validCodes = listValidCodes(state, now);
    // The limit holds only while the owner's mailbox has a code that works.
    if (requests.length >= REQUEST_LIMIT.count && validCodes.length) {
      throw new Refusal(429, "code_already_sent");
    }
    const { digits, tries: triesLeft } = chooseCodeFormat(state, now);
    const code = String(randomInt(10 ** digits)).padStart(digits, "0");
    // The valid codes share a salt, so that a try costs one hash.
    const salt = validCodes.length ? state.salt : newToken();
    const expiresAt = shiftInstant(now, CODE_MINUTES * MINUTE);
    const codes = [...validCodes, { hash: await hashCode(code, salt), expiresAt, triesLeft }];
    await tx.put("signInCodes", [
      { ...state, requests: [...requests, now], salt, codes, expiresAt },
    ]);
    return code;
  });

export const revokeCode = ({ store }, email, code) =>
  store.write([getLockKey(email)], async (tx) => {
    const [state] = await tx.find("signInCodes", { id: email });
    if (!state) return;
    const revokedHash = await hashCode(code, state.salt);
    const codes = state.codes.filter(({ hash }) => hash !== revokedHash);
    await tx.put("signInCodes", [{ ...state, codes }]);
  });

/** Returns the state of `email` if `code` is one of its codes. Otherwise it counts the failure. */
const verifyCode = async (tx, { email, code }, now) => {
  const state = await loadState(tx, email);
  const validCodes = listValidCodes(state, now);
  if (!validCodes.length) return null;
  const triedHash = await hashCode(code, state.salt);
  if (validCodes.some(({ hash }) => hash === triedHash)) return state;

  // A try is a guess at every valid code, so it counts as a failure for each.
  const failures = [...state.failures, ...validCodes.map(() => now)].slice(-FAILURE_LIMIT.count);
  const codes = validCodes.map((valid) => ({ ...valid, triesLeft: valid.triesLeft - 1 }));
  await tx.put("signInCodes", [{ ...state, failures, codes }]);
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
      spentStates.push({ ...state, codes: [] });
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
