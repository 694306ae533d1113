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
  // A bare code may hold more than the print: a prefix, a check character, or both values.
  const at = exact.indexOf(seen);
  const isPrefixed = extra === -1 && at === 1 && /^[SP]/.test(code.text);
  const isChecked = extra === -1 && at === 0 && /39/.test(code.format);
  const isOneOfTwo = extra <= -7 && at >= 0 && seen.length >= 7;
  if (!code.field && !code.hint && (isPrefixed || isChecked || isOneOfTwo)) {
    const part = squash(code.text).slice(at, at + seen.length);
    return part === squash(printed) ? printed : part;
  }
  return distance(exact, seen) <= exact.length / 3 || at >= 0 ? code.text : null;
};

/** The printed values, each linked to and respelt by the code that repeats it, if one does. */
export const checkAgainstCodes = (values, codes) => {
  const matches = codes.flatMap((code) => {
    const alike = values
      .map((value) => ({ value, code, text: spellingFrom(code, value.text) }))
      .filter(({ text }) => text)
      .map((each) => ({
        ...each,
        edits: distance(silhouette(each.text), silhouette(each.value.text)),
      }));
    // Where the print repeats a code exactly, a similar string is another number, not a misreading.
    const exact = alike.filter(({ edits }) => edits === 0);
    return exact.length ? exact : alike;
  });
  matches.sort((a, b) => a.edits - b.edits);
  return values.map((value) => {
    const match = matches.find((each) => each.value === value);
    return match ? { ...value, text: match.text, code: match.code } : value;
  });
};
