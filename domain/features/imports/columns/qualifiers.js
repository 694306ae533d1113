import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { parseTitle } from "./concepts.js";
import { TITLE_SUFFIX } from "./patterns.js";

// A qualifier is a word of a title that the vocabulary lacks. It may name what the sheet lists, as
// in "Laptop model", or another thing, as in "Battery model".

/** Things that a list of equipment describes as parts of its items. */
const PART_WORDS = new Set(
  splitWords(`cpu processor gpu graphics ram memory storage disk drive hdd ssd motherboard screen
    keyboard mouse charger adapter cable battery engine motor transmission axle tire tyre filter belt
    bulb toner cartridge ink oil refrigerant software license licence antivirus network connection`),
);

const IDENTITY_CONCEPTS = ["brand", "model", "serial"];

/** True for "Monitor serial" beside "Serial", which leaves the monitor to be another thing. */
const hasUnqualifiedTwin = ({ concepts }, titles) =>
  IDENTITY_CONCEPTS.some(
    (concept) =>
      concepts.has(concept) &&
      titles.some((other) => !other.unknownCount && other.concepts.has(concept)),
  );

const isNameTitle = ({ concepts }) => concepts.has("name") || [...concepts].join() === "item";

/** True if `word` is in most titles, or in the one that leads or names the rows. */
const isSubject = (word, titles) => {
  const hasWord = ({ unknownWords }) => unknownWords.includes(word);
  const nameTitles = titles.filter(isNameTitle);
  return (
    hasWord(titles[0]) ||
    (nameTitles.length > 0 && nameTitles.every(hasWord)) ||
    titles.filter(hasWord).length > titles.length / 2
  );
};

/** Returns those of `allColumns` whose title is about another thing than the sheet's items. */
export const listForeignColumns = (allColumns) => {
  // A row count may have the title "Serial no".
  const columns = allColumns.filter(({ shapes }) => !shapes.includes("ordinal"));
  const titles = columns.map(({ title }) => parseTitle(title.replace(TITLE_SUFFIX, "")));
  const twinWords = new Set(
    titles.filter((title) => hasUnqualifiedTwin(title, titles)).flatMap((one) => one.unknownWords),
  );
  const isForeign = (word) =>
    (PART_WORDS.has(word) || twinWords.has(word)) && !isSubject(word, titles);
  return columns.filter((_, index) => titles[index].unknownWords.some(isForeign));
};
