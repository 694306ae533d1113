import { SSF } from "@e965/xlsx";
import { CurrencyCell, PartialDateCell } from "@tendbook/domain/features/imports/cells.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";

/** These formats only round or group a number, and its exact value is the better one to keep. */
const PLAIN_FORMAT = /^(general|@|[#,]*0?(\.[0#]*)?(e\+0+)?)$/i;
/** A currency as in "[$€-407]" or "[$CHF]", or a bare symbol. "[$-409]" only names a locale. */
const CURRENCY = /\[\$([^\]-]+)|(?<!\[)([A-Z]{0,2}\p{Sc})/u;
const LOCALE = /\[\$-[^\]]*\]/g;
const PADDING = /[_*].|\\ /g;
const LITERAL = /"[^"]*"|\[[^\]]*\]|\\./g;

const createDateReader = (format, date1904) => {
  const codes = format.replace(LITERAL, "");
  const shownLength = /m/i.test(codes) ? "YYYY-MM".length : "YYYY".length;
  const datesBySerial = new Map();
  const readDate = (serial) => {
    const { y, m, d } = SSF.parse_date_code(serial, { date1904 }) ?? {};
    if (!y) return serial;
    const date = new Date(Date.UTC(y, m - 1, d));
    return /d/i.test(codes) ? date : new PartialDateCell(date.toJSON().slice(0, shownLength));
  };
  // Equal dates share one cell, so that each is parsed once.
  return (serial) => entryOf(datesBySerial, serial, () => readDate(serial));
};

const formatNumber = (format, number) => {
  try {
    return SSF.format(format, number);
  } catch {
    return number;
  }
};

/** Returns the function that turns a number into the cell that `format` displays. */
export const createNumberReader = (format, date1904) => {
  if (SSF.is_date(format) && /[dy]/i.test(format.replace(LITERAL, ""))) {
    return createDateReader(format, date1904);
  }
  const [, bracketedSign, sign = bracketedSign] = CURRENCY.exec(format.replace(/["\\]/g, "")) ?? [];
  if (sign) return (number) => new CurrencyCell(number, sign);
  const bareFormat = format.replace(LOCALE, "");
  if (PLAIN_FORMAT.test(bareFormat.split(";")[0].replace(PADDING, ""))) return (number) => number;
  // Past 15 digits a spreadsheet shows zeros, so such a number stays one, to be flagged.
  return (number) => (Math.abs(number) < 1e15 ? formatNumber(bareFormat, number) : number);
};
