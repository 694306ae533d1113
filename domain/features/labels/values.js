import { toAlphanumeric } from "./spelling.js";

const UNIT =
  "V(?:AC|DC|OLTS?)?|HZ|AMPS?|M?A|K?W|WATTS?|PSIG?|[KM]PA|M?BAR|BTU[/A-Z]*|LBS?|OZ|K?G|GAL|L|HP|RPM|R/MIN|L/(?:S|MIN)|CFM|GPM|PH|[CM]M|[GT]B|°[CF]?";
const AMOUNT = "\\d{1,4}(?:[.,/-]\\d{1,4}){0,3}";
const RATING = new RegExp(`^(?:AC|DC)?(?:${AMOUNT}(?:${UNIT})[~,/.-]*){1,4}$`);
const LONE_AMOUNT = new RegExp(`^${AMOUNT}$`);
const LONE_UNIT = new RegExp(`^(?:${UNIT})$`);

const NEVER_A_VALUE = [
  /^(?:\d\d?[/.-]){1,2}(?:19|20)\d\d$|^(?:19|20)\d\d(?:[/.-]\d\d?){1,2}$|^\d\d?\/\d\d?\/\d\d$/,
  /^\d{0,2}(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]{0,6}[.-]?(?:19|20)\d\d$/,
  /^R-?(?:22$|32$|290$|134A|4[01][07O][AC]|454B|600A$)/,
  /^(?:ANSI?|CSA|CAN\/|ASHRAE|NFPA|NOM-|IPX\d|CE[0-2]\d{3}$)|Z21\.|C22\.|[56]0HZ|\dVAC|\dPSI|\dLBS|BTU|HZ[56]0|^PH\dHZ|LRA\d+$/,
  /^(?:1-)?\d{3}-\d{3}-\d{4}$|^1-8\d\d-|^\d{1,3}(?:,\d{3})+|^\d{1,3}\.\d\d?$|^[12]\d[058][/-]2[0-4][08]$/,
  /^WWW\.|\.COM|^HTTP|[A-Z]{9}|[^A-Z0-9./+_-]/,
];

const STOP_WORDS = new Set(
  `AC AIR AMP AMPS AND ARE AT BE BTU BY CAP CE CO CODE CORP DC DE DU EMC EN ET FAN FLA FOR FUEL GAL GAS
  HAS HEAT HIGH HP HZ IN INC IS KPA LBS LOW LRA LTD MADE MAX MAY MFD MFG MIN MUST NAT NO NOT OF ON ONLY
  OR OZ PH PSI PSIG RLA SEE SIZE THE THIS TO UNIT US USA USE VAC VOLT WATT WITH YEAR`.split(/\s+/),
);

const ALPHABETIC_CODE = /^(?:[A-Z]{3}|[A-Z]{2,4}(?:[ -][A-Z]{1,4}){1,2})$/;
const SPACED_CODE = /^[A-Z]{1,4}(?: [A-Z0-9./+-]+)+$/;
const MIN_STANDALONE_LENGTH = 7;

const hasDigit = (text) => /\d/.test(text);

export const isStopWord = (text) => STOP_WORDS.has(toAlphanumeric(text));

const isPlainWord = (text) => /^[A-Z]{5,}$/.test(toAlphanumeric(text)) || isStopWord(text);

export const isRating = (text, nextText = "") =>
  RATING.test(text) || (LONE_AMOUNT.test(text) && LONE_UNIT.test(nextText));

const canBeInValue = ({ text, isCaption }, next) =>
  !isCaption &&
  !(isPlainWord(text) && !/^[A-Z]{1,4}-/.test(text)) &&
  !isRating(text, next?.text) &&
  !NEVER_A_VALUE.some((pattern) => pattern.test(text));

const standsApart = (sofar, more) => {
  const [before, after] = [toAlphanumeric(sofar).length, toAlphanumeric(more).length];
  if (!hasDigit(sofar)) return after >= 8 && (/^[A-Z]/.test(more) || sofar.includes(" "));
  if (/\d{7}$/.test(sofar)) return after > 1;
  return (before >= 7 && after >= 7) || (before >= 9 && after >= 3 && !hasDigit(more));
};

/** One space joins the parts of a value, such as `G 7106 SCU`, unless one is whole by itself. */
const continues = (value, word, text) => {
  const gap = text.slice(value.end, word.start);
  const prefix = text.slice(value.start, value.end);
  // Letters after a caption's colon are the value's own, and not the remains of the caption.
  const isValuePrefix = !hasDigit(prefix) && /: ?$/.test(text.slice(0, value.start));
  return /^(?: | ?[/.-] ?)$/.test(gap) && (isValuePrefix || !standsApart(prefix, word.text));
};

export const wordsIn = (text) =>
  [...text.matchAll(/[A-Z0-9](?:[^\s:;|()[\]*#]*[A-Z0-9+])?/g)].map(({ index, 0: word }) => ({
    text: word,
    start: index,
    end: index + word.length,
    isCaption: !hasDigit(word) && /^\.? ?:/.test(text.slice(index + word.length)),
  }));

/** Extends a value over the option code that touches it, as in `KFR-35GW(B)`. */
const addOptionCode = ({ start, end }, text) => {
  const [optionCode = ""] = /^\(-?[A-Z0-9]{1,3}\)(?:-?[A-Z0-9]+)?/.exec(text.slice(end)) ?? [];
  return { start, end: /[A-Z]/.test(text.slice(start, end)) ? end + optionCode.length : end };
};

/** The stretches of a line of capitals that could be a model or serial: `{ start, end }`. */
export const findValues = (text) => {
  const words = wordsIn(text);
  const values = [];
  for (const word of words.filter((each, i) => canBeInValue(each, words[i + 1]))) {
    const last = values.at(-1);
    if (last && continues(last, word, text)) last.end = word.end;
    else values.push({ start: word.start, end: word.end });
  }
  return values
    .filter(({ start, end }) => {
      const value = toAlphanumeric(text.slice(start, end));
      return value.length >= 3 && hasDigit(value);
    })
    .map((value) => addOptionCode(value, text));
};

/** Whether all of `text` could be one model, such as `HDV LP` or `J TP20C0F4CC`. */
export const isSingleCode = (text) => {
  if (!hasDigit(text)) return ALPHABETIC_CODE.test(text) && !text.split(/[ -]/).some(isPlainWord);
  const groups = text.split(" ");
  return (
    SPACED_CODE.test(text) &&
    groups.every((group) => canBeInValue({ text: group })) &&
    groups.filter((group) => group.length >= MIN_STANDALONE_LENGTH).length <= 1 &&
    !LONE_UNIT.test(groups.at(-1))
  );
};

export const isProse = (text) => (text.match(/\b[A-Z]{2,}\b/g) ?? []).join("").length >= 16;
