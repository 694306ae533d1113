import { directionOf } from "./format.js";

const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

const ISOLATE_CONTROLS = /[\u200e\u200f]\u2068|\u2069/g;

const PLAIN_NUMBER = /^[\d.,]*$/;

/**
 * Returns `value` as a bidirectional isolate, if it could reorder a plain-text sentence in `language`
 * or set its direction. In HTML, use `typed`.
 */
export const isolateValue = (value, language) => {
  const direction = directionOf(language);
  const isNeeded =
    direction === "rtl" ? !PLAIN_NUMBER.test(value) : RIGHT_TO_LEFT_LETTER.test(value);
  return isNeeded ? `${DIRECTION_MARKS[direction]}\u2068${value}\u2069` : value;
};

/** Undoes `isolateValue`, for text that programs sort and filter, such as a mail's subject. */
export const removeIsolates = (text) => text.replace(ISOLATE_CONTROLS, "");

/** Joins the non-empty `parts`, as in "Carrier · Basement", in the order in which `language` reads. */
export const joinWithDots = (parts, language) => {
  const texts = parts.filter(Boolean);
  if (texts.length < 2) return texts.join("");
  return texts.map((text) => isolateValue(text, language)).join(" · ");
};
