import distance from "leven";
import { silhouette, toAlphanumeric } from "./spelling.js";

const SHORTEST_MATCH = 5;
const MIN_EXACT_CONFIDENCE = 0.95;

/** ANSI MH10.8.2 data identifiers: S and P categories, and Z for those that a maker defines. */
const DATA_IDENTIFIER = /^(?:\d{0,2}[SP]|Z[A-Z]?)$/;

/** Barcodes often omit separators, so `code.text` takes those of an otherwise equal `printed`. */
const restoreSeparators = (code, printed) =>
  toAlphanumeric(printed) === code.text && /[./-]/.test(printed) ? printed : code.text;

/** `printed` with the exact spelling of a code that omits its serial prefix or model suffix. */
const extendCode = (code, printed) => {
  const [coded, recognized] = [silhouette(code.text), silhouette(printed)];
  if (code.field === "serial" && recognized.endsWith(coded)) {
    return toAlphanumeric(printed).slice(0, -coded.length) + code.text;
  }
  const [, base = "", suffix] = /^(.+)([ /]\d{2,3})$/.exec(printed) ?? [];
  return code.field === "model" && silhouette(base) === coded ? code.text + suffix : null;
};

/** An unnamed code without its data identifier, check character or second value, or null. */
const trimCode = (code, printed) => {
  const [coded, recognized] = [silhouette(code.text), silhouette(printed)];
  const index = coded.indexOf(recognized);
  if (code.field || code.hint || index < 0) return null;
  const extraLength = coded.length - recognized.length;
  const prefix = toAlphanumeric(code.text).slice(0, index);
  const hasPrefix = index === extraLength && DATA_IDENTIFIER.test(prefix);
  const hasCheckCharacter = extraLength === 1 && index === 0 && /39/.test(code.format);
  const hasSecondValue = extraLength >= 7 && recognized.length >= 7;
  if (!hasPrefix && !hasCheckCharacter && !hasSecondValue) return null;
  const trimmed = toAlphanumeric(code.text).slice(index, index + recognized.length);
  return trimmed === toAlphanumeric(printed) ? printed : trimmed;
};

/** Whether `code` is a confidently read `value` with a prefix or a variant's suffix. */
const isWrappedByCode = (value, code) => {
  const [prefix, suffix] = code.text.split(value.text);
  const isWrapped = suffix === "" ? /^[A-Z]$/.test(prefix) : !prefix && /^\./.test(suffix);
  return isWrapped && value.line.confidence > MIN_EXACT_CONFIDENCE;
};

/** The exact spelling of `printed` according to `code`, or null if they are unrelated. */
const resolveSpelling = (code, printed) => {
  const [coded, recognized] = [silhouette(code.text), silhouette(printed)];
  if (coded === recognized) return restoreSeparators(code, printed);
  if (Math.min(coded.length, recognized.length) < SHORTEST_MATCH) return null;
  const isMisread = distance(coded, recognized) <= coded.length / 3 || coded.includes(recognized);
  return extendCode(code, printed) ?? trimCode(code, printed) ?? (isMisread ? code.text : null);
};

/** The printed values, each linked to and respelt by the code that repeats it, if one does. */
export const checkAgainstCodes = (values, codes) => {
  const matches = codes.flatMap((code) => {
    const alike = values
      .map((value) => ({
        value,
        code,
        text: isWrappedByCode(value, code) ? value.text : resolveSpelling(code, value.text),
      }))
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
