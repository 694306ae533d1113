import distance from "leven";
import { silhouette, squash } from "./spelling.js";

const SHORTEST_MATCH = 5;

/** The exact spelling of a printed value according to a code, or null if they are unrelated. */
const spellingFrom = (code, printed) => {
  const [exact, seen] = [silhouette(code.text), silhouette(printed)];
  if (exact === seen) return code.text;
  if (Math.min(exact.length, seen.length) < SHORTEST_MATCH) return null;

  // A code that names its value may leave out the plant's prefix, which the print has.
  const extra = seen.length - exact.length;
  if (code.field === "serial" && seen.endsWith(exact)) {
    return squash(printed).slice(0, extra) + code.text;
  }
  // A bare code may hold more than the print: a one-letter prefix, or both values run together.
  const at = exact.indexOf(seen);
  const isPrefixed = extra === -1 && at === 1 && /^[SP]/.test(code.text);
  if (!code.field && !code.hint && at >= 0 && (isPrefixed || (extra <= -7 && seen.length >= 7))) {
    const part = squash(code.text).slice(at, at + seen.length);
    return part === squash(printed) ? printed : part;
  }
  return distance(exact, seen) <= exact.length / 3 || at >= 0 ? code.text : null;
};

/** A printed value, respelt by the code that is most like it and linked to it, if there is one. */
export const checkAgainstCodes = (value, codes) => {
  const unlikeness = (code) => distance(silhouette(code.text), silhouette(value.text));
  const [match] = codes
    .map((code) => ({ code, text: spellingFrom(code, value.text) }))
    .filter(({ text }) => text)
    .sort((a, b) => unlikeness(a.code) - unlikeness(b.code));
  return { ...value, ...match };
};
