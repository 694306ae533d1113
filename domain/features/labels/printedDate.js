import { isExists } from "date-fns/isExists";
import { closeness } from "./layout.js";
import { capitals } from "./spelling.js";

const EARLIEST_DATE = "1940-01-01";
const MONTH_NAMES = "JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC".split(" ");
const MIN_CLOSENESS = 0.6;

const MANUFACTURE_CAPTION =
  /MANUFACTUR(?:ED?|ING)|\bMF[GDR](?:D\b)?|\bMANUF?\b|\bBUIL[DT]|\bPROD(?:UCTION|UCED)?[. ]*DATE|FABRICA[CT]ION|BAUJAHR|\bBJ\b|HERSTELL\w*|\bD\.?O\.?M\b|DATE|\bYEAR\b/g;
const OTHER_DATE = /INSTAL|PURCHAS|SERVIC|INSPECT|EXPIR|WARRANT|\bREV|ISSUE|REPLACE|\bTEST/;
/** What may stand between a caption and its date: the rest of the caption, and its translation. */
const CAPTION_REMAINDER =
  /^(?:[^A-Z0-9]|DATE|CODE|MONTH|YEAR|ANNEE|FECHA|FABRICA[CT]ION|FAB|DE(?!C)|ON|IN|MO|YR|MM|DD|YY)*/;

const YEAR = "(?<year>(?:19|20)\\d\\d)";
const SHORT_YEAR = "(?<year>(?:19|20)?\\d\\d)";
const MONTH = "(?<month>\\d\\d?)";
const DAY = "(?<day>\\d\\d?)";
const MONTH_NAME = `(?<monthName>${MONTH_NAMES.join("|")})[A-Z]{0,6}`;
const MARK = " ?[./-] ?";
const GAP = "[ .,/'-]{0,3}";

const compileFormat = (...parts) => new RegExp(`^${parts.join("")}(?![./-]?\\d)`);

/** Formats that are unmistakably a date, even with no caption. */
const STANDALONE_FORMATS = [
  compileFormat(YEAR, MARK, MONTH, MARK, DAY),
  compileFormat(MONTH_NAME, GAP, YEAR),
  compileFormat(YEAR, GAP, MONTH_NAME),
  compileFormat("(?<month>\\d\\d)", MARK, YEAR),
  compileFormat(YEAR, MARK, "(?<month>\\d\\d)"),
];

/** A date that fits two formats is offered in both readings, in this order. */
const CAPTIONED_FORMATS = [
  compileFormat(DAY, GAP, MONTH_NAME, GAP, SHORT_YEAR),
  compileFormat(MONTH_NAME, GAP, DAY, "[ .,/-]{1,2}", SHORT_YEAR),
  compileFormat(DAY, "\\.", MONTH, "\\.", SHORT_YEAR),
  compileFormat(MONTH, MARK, DAY, MARK, SHORT_YEAR),
  compileFormat(DAY, MARK, MONTH, MARK, SHORT_YEAR),
  ...STANDALONE_FORMATS,
  compileFormat(MONTH_NAME, GAP, SHORT_YEAR, "(?!,? \\d)"),
  compileFormat(MONTH, `(?:${MARK}| )`, SHORT_YEAR),
  compileFormat(YEAR, "(?<month>\\d\\d)(?<day>\\d\\d)?"),
  compileFormat(YEAR, MARK, MONTH),
  compileFormat("(?<month>\\d\\d)", YEAR),
  compileFormat(YEAR, "(?= *$| {2})"),
];

/** Bosch, Siemens and Neff print the years since 1920 and the month after "FD". */
const FD_CODE = /\bFD[ .:]*(?<years>\d\d)(?<month>\d\d)(?!\d{1,3}\b)/;

const listYears = (digits) =>
  digits.length === 4 ? [Number(digits)] : [2000 + Number(digits), 1900 + Number(digits)];

const padNumber = (number) => String(number).padStart(2, "0");

/** Returns the date in the first of `years` that is neither too old nor after `today`, if any. */
const resolveDate = (years, month, day, today) =>
  years
    .filter((year) => isExists(year, month - 1, day))
    .map((year) => `${year}-${padNumber(month)}-${padNumber(day)}`)
    .filter((date) => date >= EARLIEST_DATE && date <= today)
    .slice(0, 1);

const parseDates = (text, formats, today) =>
  formats.flatMap((format) => {
    const { year, monthName, month = 1, day = 1 } = format.exec(text)?.groups ?? {};
    const monthNumber = monthName ? MONTH_NAMES.indexOf(monthName) + 1 : Number(month);
    return year ? resolveDate(listYears(year), monthNumber, Number(day), today) : [];
  });

const listTextsAfterCaptions = (text) =>
  [...text.matchAll(MANUFACTURE_CAPTION)]
    .filter(({ 0: caption }) => !/DATE|YEAR/.test(caption) || !OTHER_DATE.test(text))
    .map(({ index, 0: caption }) =>
      text.slice(index + caption.length).replace(CAPTION_REMAINDER, ""),
    );

/** Whether `text` ends with the caption of a manufacture date, whose value is on another line. */
export const endsWithDateCaption = (text) => listTextsAfterCaptions(capitals(text)).includes("");

const findDatesByCaption = (line, lines, today) => {
  const inlineDates = listTextsAfterCaptions(line.text).flatMap((text) =>
    parseDates(text, CAPTIONED_FORMATS, today),
  );
  if (inlineDates.length || !endsWithDateCaption(line.text)) return inlineDates;

  const measureCloseness = ({ box }) => closeness(line.box, box);
  return (
    lines
      .filter((other) => measureCloseness(other) > MIN_CLOSENESS)
      .sort((a, b) => measureCloseness(b) - measureCloseness(a))
      .map(({ text }) => parseDates(text, CAPTIONED_FORMATS, today))
      .find((dates) => dates.length) ?? []
  );
};

const parseFdCode = ({ text }, today) => {
  const { years, month } = FD_CODE.exec(text)?.groups ?? {};
  const candidateYears = [2020, 1920].map((epoch) => epoch + Number(years));
  return years ? resolveDate(candidateYears, Number(month), 1, today) : [];
};

const startsWithDate = (text) =>
  STANDALONE_FORMATS.some(
    (format) => format.test(text) && /^(?: |$)/.test(text.replace(format, "")),
  );

/** OCR reads a zero as the letter O, and the O of October as a zero. */
const normalizeText = (text) =>
  capitals(text)
    .replace(/(?<![A-Z])O(?=\d)|(?<=\d)O(?![A-Z])/g, "0")
    .replace("0CT", "OCT");

/**
 * Returns the manufacture dates that a label's `lines` print, best first, as YYYY-MM-DD and never
 * after `today`. A month or a year is given as its first day.
 */
export const findPrintedDates = (printedLines, today) => {
  const lines = printedLines.map(({ text, box }) => ({ text: normalizeText(text), box }));
  const captionedDates = lines.flatMap((line) => [
    ...findDatesByCaption(line, lines, today),
    ...parseFdCode(line, today),
  ]);
  if (captionedDates.length) return captionedDates;

  const isBesideOtherCaption = ({ box }) =>
    lines.some((other) => OTHER_DATE.test(other.text) && closeness(other.box, box) > MIN_CLOSENESS);
  return lines
    .filter(({ text }) => startsWithDate(text))
    .filter((line) => !isBesideOtherCaption(line))
    .flatMap(({ text }) => parseDates(text, STANDALONE_FORMATS, today));
};
