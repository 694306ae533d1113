import * as WORDS from "./vocabulary.js";

// These read text whose digits, spaces and dashes have been made ASCII.

const { raw } = String;
const pattern = (...template) => new RegExp(raw(...template), "giu");

// Only Latin letters make a number part of a code: Arabic and Chinese join words to numbers.
const START = raw`(?<![a-z\d])`;
const END = raw`(?![a-z\d])`;
const ALONE_START = raw`(?<![a-z\d]|\d[-./,])`;
const ALONE_END = raw`(?![a-z\d]|[-./,]\d)`;

const YEAR = raw`(?:19|20)\d\d`;
const NUMBER = raw`(?:\d{1,3}(?:['’ ]\d{3})+(?!\d)|\d+)(?:[.,]\d+)*`;
const SCALED = raw`${NUMBER}(?:k| ${WORDS.NUMBER_WORDS}|[.,]-{1,2})?`;
const SUM = raw`${SCALED}(?:(?:-| to )${SCALED})?`;
const SUM_START = raw`(?:${START}|(?<=\dx))`;
const SIGN = WORDS.CURRENCY_SIGNS;
const LEADING_SIGN = raw`(?:(?<![a-z])${SIGN}|\p{Sc})`;
const CURRENCY = raw`(?:${WORDS.CURRENCY_NAMES}|${SIGN})(?![a-z])`;

const MAILBOX = raw`(?<![\p{L}\d._%+'-])[\p{L}\d._%+'-]+`;
const HOST = raw`[\p{L}\d-]+`;
const SPELLED_DOT = raw`(?: dot | ?[(\[]dot[)\]] ?)`;
const DOMAIN = raw`(?:${HOST}(?:\.|${SPELLED_DOT}))+\p{L}{2,}`;

export const EMAILS = [
  pattern`${MAILBOX} ?(?:@|[(\[]at[)\]]) ?${DOMAIN}`,
  pattern`${MAILBOX} at (?=${HOST}${SPELLED_DOT}|${WORDS.MAIL_HOSTS}\.)${DOMAIN}`,
  pattern`${MAILBOX}@\p{L}${HOST}`,
];

const HOUSE_NUMBER = raw`(?<![\p{L}\d/.-])\d{1,5}[A-Za-z]?,?`;
const STREET_WORD = raw`(?:\p{Lu}[\p{L}'.-]{0,20}|\d{1,3}(?:st|nd|rd|th))`;
const NUMBER_AND_STREET = raw`${HOUSE_NUMBER}(?: (?!the |at |to |from )${STREET_WORD}){1,3}`;

export const STREET_ADDRESSES = [
  // "Street elbow" and "street tee" are pipe fittings, and "st. steel" is stainless.
  pattern`${NUMBER_AND_STREET} (?:street|st|avenue|ave|road|rd|lane|ln|boulevard|blvd|cir|highway|hwy|parkway|pkwy|trl)\b(?! (?:el[bl]|tee|90|45)|\.? steel)`,
  // Only at the end of a clause, since "2 new CT clamps" and "2 new PL lamps" are parts.
  pattern`${NUMBER_AND_STREET} (?:dr|ct|pl)(?=\.?(?:[,;)]|$))`,
  // Case-sensitive, since "2 new belt drive" and "1 three way valve" are parts.
  new RegExp(
    raw`${HOUSE_NUMBER}(?: ${STREET_WORD}){1,3} (?:St|Ln|Dr|Drive|Ct|Court|Circle|Pl|Place|Plaza|Ter|Terrace|Trail|Way)\b`,
    "gu",
  ),
  pattern`(?<!\p{L})(?:\d{1,5} )?ب?شارع(?: [\p{L}\d]+){1,3}`,
];

/** A sign belongs to the number that it touches. Between two that it does not, it hides both. */
export const AMOUNTS_WITH_CURRENCY = [
  pattern`${SUM_START}${SUM}${CURRENCY}(?!\d)`,
  pattern`(?:${START}${NUMBER})?\p{Sc}${SUM}`,
  pattern`${LEADING_SIGN}[-.]?${SUM}${END}`,
  pattern`${SUM_START}${SUM}[ -]+${CURRENCY}(?!\.?\d)`,
  pattern`(?<!\d)${LEADING_SIGN}:? +${SUM}${END}`,
  pattern`(?<!\p{L})(?:${WORDS.NUMBER_WORDS}(?: and)?[ -]){1,8}${CURRENCY}`,
];

const LINKING = raw`(?:[ :=~(_-]|of|came to|was|is|about|around|approx\.?|me|us|him|her|them|حوالي|كانت?){0,8}`;

export const BARE_AMOUNTS = [
  pattern`(?=\d)(?<=(?<![a-z])${WORDS.BEFORE_AMOUNT}${LINKING})${SUM}${ALONE_END}`,
  pattern`(?=\d\d|\d,)(?<=${WORDS.PAYING}(?: \p{L}+){1,3} )(?!${YEAR}\b|\d{6})${SUM}${ALONE_END}`,
  pattern`${ALONE_START}${SUM}(?= ?${WORDS.AFTER_AMOUNT}(?![a-z]))`,
  pattern`(?<=\b(?:for:? |parts[ :=(-]{1,3}))(?!${YEAR})(?:\d{1,2},)?\d{2,4}${ALONE_END}(?= ?[.,;)+]|$)`,
  pattern`(?:${ALONE_START}|(?<=\dx))[1-9]\d*(?:[.,'’]\d{3})*[.,](?:\d\d|-)${ALONE_END}`,
];

const GAP = raw`[-./()_•· ]{0,3}`;
const EXTENSION = raw`(?: ?(?:x|ext\.?) ?\d{1,5})?`;

/** Phone numbers that no serial number looks like. */
export const MARKED_PHONES = [
  pattern`\(?\+ ?\(?\d(?:${GAP}\d){7,14}${EXTENSION}`,
  pattern`(?:\b1[- ]?)?\(\d{3}\)[- ]?\d{3}[-. ]?\d{4}(?!\d)${EXTENSION}`,
];

export const GROUPED_PHONES = [
  pattern`(?<!\d)(?:1[-. ])?\d{3}[-./ ]\d{3}[-. ]\d{4}(?!\d)${EXTENSION}`,
  pattern`${START}(?:1[-. ]8(?:00|33|44|55|66|77|88)[-. ]|800-(?=[a-z]{2}))[a-z\d](?:-?[a-z\d]){6,10}`,
];

export const CAPTIONED_PHONES = [
  pattern`(?=[(\d])(?<=(?<![a-z])${WORDS.BEFORE_PHONE}(?:(?![a-z])\D{0,20}[^a-z\d])?)\(?\d(?:${GAP}\d){6,14}${EXTENSION}${END}`,
];

/** Ten digits; nine after a trunk zero; a local number; eight in spaced groups. */
export const BARE_PHONES = [
  raw`\(?\d(?:${GAP}\d){9,}`,
  raw`\(?0(?:${GAP}\d){8}`,
  raw`(?:\(\d{1,4}\) ?)?\d{3,4}[-. ]\d{4}`,
  raw`(?=(?:\d ?){8})\d{2,4}(?: \d{2,4})+`,
].map((shape) => pattern`${ALONE_START}${shape}${EXTENSION}${ALONE_END}`);

const DAY = raw`(?:3[01]|[12]\d|0?[1-9])`;
const LENGTH = raw`\d{1,4}(?:\.\d+|[- ]\d/\d+)?"?`;

export const DATES_AND_SIZES = [
  pattern`${ALONE_START}(?:${YEAR}([-./])${DAY}\1${DAY}|${DAY}([-./])${DAY}\2${YEAR})${ALONE_END}`,
  pattern`${ALONE_START}(?:${DAY}/${DAY}/\d\d|${DAY}/${YEAR}|\d\d?:\d\d)${ALONE_END}`,
  pattern`${START}(?:${DAY} ${WORDS.MONTHS}|${WORDS.MONTHS}\.? ${DAY},?) ${YEAR}${ALONE_END}`,
  pattern`${START}${LENGTH}(?: ?[x×*] ?${LENGTH}){2}(?!\d)`,
];

const NUMBER_SIGN = raw`(?:[ :#.]|no|number|رقم){0,6}`;

export const PART_NUMBERS = [
  // As currencies, these letters are not written in capitals.
  /\b(?:RP ?|(?:RS|FR|KR|DH)-?)\d+\b(?![.,]\d)/g,
  pattern`(?=\d)(?<=(?<![a-z])${WORDS.BEFORE_PART}${NUMBER_SIGN})\d(?:[-.]?\d){6,}`,
];

const MEASURED = raw`(?:pressure|static|draft|gap|draw|amperage|voltage|resistance|reading)`;
const CONTROL = raw`(?:thermostat|aquastat|humidistat|timer|temp(?:erature)?|limit)`;

/** Readings with no unit. The ranges are narrow, since "checked pressure 85.00" is a price. */
const READINGS = [
  pattern`\b${MEASURED}(?:[ :=-]|is|was|of|at|set|to){1,6}1?\d[.,]\d\d${ALONE_END}`,
  pattern`\bnozzle:? [12][.,]\d\d${ALONE_END}`,
  // An oil nozzle's flow rate, spray angle and spray pattern.
  pattern`${ALONE_START}\d\.\d\d (?:30|45|[6-9]0)°?[abw]\b`,
  pattern`\b(?:set (?:the )?${CONTROL}|${CONTROL} (?:is |was )?set) for \d{2,3}${ALONE_END}(?! \d)`,
];

/** Measurements, versions, days, spans of years, and part numbers known by their shape. */
export const TECHNICAL_NUMBERS = [
  ...READINGS,
  pattern`${ALONE_START}(?<!\d )\d{1,6}(?:[.,]\d+)? ?${WORDS.UNITS}(?![a-z])`,
  pattern`${ALONE_START}(?:\d\.\d+ ?in|\d+\.\d+a)\b`,
  pattern`\b(?:version|firmware|software|rev|ph)\.? (?:to )?\d{1,2}\.\d+${ALONE_END}`,
  pattern`${ALONE_START}(?<!\d )${YEAR} ?[-/] ?${YEAR}${ALONE_END}`,
  pattern`${ALONE_START}(?<!\d )(?:${DAY} ${WORDS.MONTHS}|${WORDS.MONTHS} ${DAY})${ALONE_END}(?! \d)`,
  pattern`${ALONE_START}(?!0)\d{6,9}(?: \d{6,9})+${ALONE_END}`,
  pattern`${ALONE_START}(?!0)(?:\d{2,3}-)?\d{5,6}-\d{1,3}${ALONE_END}`,
];

/** Models such as "KD-55" or "PH1234567" are not money or phones, so these ask for more. */
export const ASIDES_IN_CODES = [
  pattern`\p{Sc} ?${SUM}|${START}${SUM} ?\p{Sc}(?!\d)`,
  pattern`(?<=[ (])(?:${SUM} (?:${SIGN}|dollars)|${SIGN} ${SUM})${END}`,
  pattern`(?<=\b(?:call|tel|phone)[ :.]{1,3})\d(?:${GAP}\d){6,14}`,
  pattern`(?<=[ (])\d{3}-\d{3}-\d{4}${END}`,
];
