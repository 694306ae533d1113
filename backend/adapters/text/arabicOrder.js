// In a line with Arabic, PDFium reverses the letters of the ligature "لا", and turns "E:24" into
// ":24E". The positions that it gives the characters are right.

const ARABIC_LETTER = /[\u0621-\u064a\ufb50-\ufefc]/;
const ALEF = /[اأإآ]/;
const LAM = "ل";

const hasArabic = (characters) => characters.some(({ text }) => ARABIC_LETTER.test(text));

const isLevel = (characters) =>
  characters.every(({ bounds }) => Math.abs(bounds.top - characters[0].bounds.top) < 1);

const splitWhere = (characters, isBoundary) => {
  const groups = [];
  for (const [index, character] of characters.entries()) {
    if (index === 0 || isBoundary(characters[index - 1], character)) groups.push([]);
    groups.at(-1).push(character);
  }
  return groups;
};

const repairWord = (word) => {
  if (!hasArabic(word)) {
    return isLevel(word) ? word.toSorted((a, b) => a.bounds.left - b.bounds.left) : word;
  }
  const repaired = [...word];
  for (let index = 1; index < word.length; index++) {
    const [first, second] = [word[index - 1], word[index]];
    const isAlefLam = ALEF.test(first.text) && second.text === LAM && isLevel([first, second]);
    if (isAlefLam && first.bounds.left <= second.bounds.left)
      repaired.splice(index - 1, 2, second, first);
  }
  return repaired;
};

const repairLine = (line) =>
  splitWhere(line, (a, b) => !a.text.trim() || !b.text.trim()).flatMap(repairWord);

/** Returns a page's `characters`, which are `{ text, bounds, endsLine }`, with each word in order. */
export const repairArabicOrder = (characters) =>
  hasArabic(characters)
    ? splitWhere(characters, ({ endsLine }) => endsLine).flatMap((line) =>
        hasArabic(line) ? repairLine(line) : line,
      )
    : characters;
