const ONES = "zero one two three four five six seven eight nine".split(" ");
const TEENS =
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ");
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

const VALUES = new Map([
  ...[...ONES, ...TEENS].map((word, value) => [word, value]),
  ...TENS.map((word, index) => [word, 20 + 10 * index]),
]);

const anyOf = (patterns) => `(?:${patterns.join("|")})\\b`;

const DIGIT = anyOf(ONES);
const BELOW_HUNDRED = anyOf([`${anyOf(TENS)}(?: ${anyOf(ONES.slice(1))})?`, ...TEENS, ...ONES]);
// In "two hundred and three hundred", the "three" starts the next number.
const HUNDREDS = `${BELOW_HUNDRED}(?: hundred\\b(?:(?: and)? (?!${BELOW_HUNDRED} hundred)${BELOW_HUNDRED})?)?`;
const THOUSANDS = `${HUNDREDS}(?: thousand\\b(?:(?: and)? (?!${HUNDREDS} thousand)${HUNDREDS})?)?`;
const NUMBER = new RegExp(`\\b(${THOUSANDS})(?: point((?: ${DIGIT})+))?`, "g");

const STARTS_WITH_UNIT =
  /^ (amp|degree|dollar|feet|foot|gallon|inch|inches|microfarad|ohm|percent|pound|ton|volt|watt)s?\b/;

const parseInteger = (text) =>
  text.split(" ").reduce((total, word) => {
    if (word === "thousand") return total * 1000;
    if (word !== "hundred") return total + (VALUES.get(word) ?? 0);
    const count = total % 1000;
    return total - count + count * 100;
  }, 0);

/** Writes numbers in digits. Below ten only a measurement is, so "a new one" stays as it is. */
export const convertSpokenNumbers = (text) =>
  text.replace(NUMBER, (spoken, integer, decimals, offset) => {
    const value = parseInteger(integer);
    if (decimals) return `${value}.${decimals.trim().split(" ").map(parseInteger).join("")}`;
    const isMeasurement = STARTS_WITH_UNIT.test(text.slice(offset + spoken.length));
    return value >= 10 || isMeasurement ? String(value) : spoken;
  });
