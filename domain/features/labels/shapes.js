import { fitMask, joinRevision, mendLookalikes, toAlphanumeric } from "./spelling.js";

/**
 * How makers lay out their serials: 9 is a digit, A a letter, * either. Makers that never use O
 * have a third column: the letter that is likeliest to be recognised as 0.
 */
const SERIAL_MASKS = [
  [/^(?:Whirlpool|Maytag|KitchenAid|JennAir)$/, "A*9999999 AA*9999999"],
  [/^(?:GE|Hotpoint|Café|Monogram)$/, "AA999999A AA999999", "D"],
  [/^(?:Frigidaire|Electrolux)$/, "*A99999999 99999999"],
  [/^LG$/, "999AA****999 999AA*****999"],
  [/^Samsung$/, "*********99999*"],
  [/^(?:Rheem|Ruud|Richmond)$/, "A999999999 9999999999 9999A99999"],
  [/^(?:A\. O\. Smith|State|Reliance)$/, "9999A999999 9999999999999"],
  [/^Bradford White$/, "AA9999999 AA99999999", "D"],
  [/^(?:Carrier|Bryant|Payne|Lennox)$/, "9999A99999"],
  [/^(?:Goodman|Amana)$/, "9999999999"],
  [/^(?:Trane|American Standard)$/, "99999****A"],
].map(([makers, masks, letterForZero]) => ({ makers, masks: masks.split(" "), letterForZero }));

const ALL_MASKS = SERIAL_MASKS.flatMap(({ masks }) => masks);

/** A family, a size and options, as in WTW5100HW0, 24ACC636A003 and 4TTR6036J1000A. */
const MODEL_SHAPE = /^\d{0,2}[A-Z]{2,6}\d{2,5}[A-Z]/;

/** The numbers of the label itself and of its safety listing, which stand with no caption. */
const PART_NUMBER =
  /^(?:W1[01]\d{6}[A-Z]?|D[A-G]68\d{5}[A-Z]|M[EF][ZL]\d{8}|\d{3}D\d{4}[GP]\d{3}|E\d{5,6})$/;

/** The slash before Samsung's region code (/AA, /A3, /XAA), recognised as I or J. */
const MISREAD_SLASH = /^([A-Z]{2,3}\d\w{4,}[A-Z])[IJ]((?:X?AA|A[2-5])(?: ?\d\d)?)$/;

const fitsExactly = (text, masks) => masks.some((mask) => fitMask(text, mask) === text);

/** From −1 for a string shaped like a model to 1 for one shaped like a serial. */
export const serialLean = (text) => {
  const value = text.toUpperCase().replace(/ /g, "");
  if (fitsExactly(value, ALL_MASKS) || /^(?:SN|SER)[^/]*$/.test(text)) return 1;
  if (/\d{7}/.test(value)) return 0.7;
  if (MODEL_SHAPE.test(toAlphanumeric(text)) || /^[A-Z]{1,3} \d{3,5} [A-Z]{1,4}$/.test(text))
    return -1;
  return /^[A-Z]{3}|[A-Z].*[/-]/.test(text) ? -0.5 : 0;
};

/** From 0 to 1: how much a string looks like an identifier rather than any other number. */
export const plausibility = (text) => {
  const value = toAlphanumeric(text);
  if (!/\d/.test(value)) return 0;
  if (value.length > 22 || PART_NUMBER.test(value)) return 0.3;
  return Math.min(1, Math.max(0, value.length - (/[A-Z]/.test(value) ? 2 : 3)) / 5);
};

const respellModel = (text, brand) => {
  // These makers do put an I among a model's digits, as in SN236I00ME.
  if (/^(?:Bosch|Siemens|Neff)$/.test(brand) && !text.includes("O")) return text;
  return joinRevision(mendLookalikes(text))
    .replace(/^(PR|[KWJ])0(?=[A-Z+]{1,2}\d\d)/, "$1O")
    .replace(MISREAD_SLASH, "$1/$2");
};

const respellSerial = (text, brand) => {
  const mended = mendLookalikes(text);
  const { masks, letterForZero } = SERIAL_MASKS.find(({ makers }) => makers.test(brand)) ?? {};
  const compact = mended.replace(/ /g, "");
  if (!masks)
    return /^[A-Z] \d+$/.test(mended) && fitsExactly(compact, ALL_MASKS) ? compact : mended;
  if (fitsExactly(compact, masks)) return compact;
  const isClose = (fitted) => fitted && [...fitted].filter((c, i) => c !== compact[i]).length <= 1;
  return masks.map((mask) => fitMask(compact, mask, letterForZero)).find(isClose) ?? mended;
};

/** For each field, the likeliest true spelling of a printed value, given the brand if known. */
export const respell = { model: respellModel, serial: respellSerial };
