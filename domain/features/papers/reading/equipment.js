import { unique } from "../../../utils/lists.js";
import { TYPES } from "../../equipment/catalog/equipment.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { parseTerms, splitWords } from "../../equipment/catalog/nameTerms.js";
import { DISTINCT_BRANDS, EVERYDAY_BRANDS } from "../../labels/brandNames.js";

const CODE = String.raw`(?=[A-Z/.-]*\d)[A-Z\d][A-Z\d/.-]{3,38}[A-Z\d]`;
const NUMBER_WORD = String.raw`[ .-]?(?:no|nr|number|nummer)?[ .:#]*`;

const MODEL = new RegExp(String.raw`\b(?:mod[eè]l[elo]?|m/n|e-nr)${NUMBER_WORD}(${CODE})`, "i");
const SERIAL = new RegExp(
  String.raw`\b(?:serial|serien|s[eé]rie\b|s/n|sn\b)${NUMBER_WORD}(${CODE})`,
  "i",
);

/** A model number without a caption has letters, then digits. */
const BARE_MODEL = /\b(?=[A-Z\d-]{7,20}\b)[A-Z]{1,6}\d{2,}[A-Z\d-]*\b/;

/** What is sold beside equipment, and often names it. */
const ACCESSORY =
  /\b(?:filters?|kit|hoses?|cord|cable|parts?|fits|compatible|cleaner|detergent|bulbs?|cartridge|bracket|cover|delivery|shipping|haul|removal|recycling|protection|plan|warranty|labou?r|repair\w*|r[eé]para\w*|wartung|entretien|servic\w*|fee|permit|for|für|pour|para|lieferung|versand|livraison)\b/i;

const INSTALLATION =
  /^(?:(?:supply|supplied|furnish) (?:and|&) )?(?:install(?:ed|ation of)?|fit(?:ted)?|replaced?)\b/i;

const FEATURE = /\b(?:stainless steel|energy star|fingerprint resistant|ss)\b/gi;

const joinWords = (text) => ` ${splitWords(text).join(" ")} `;

const findBrand = (text, brands) => {
  const words = joinWords(text);
  return brands.find((brand) => words.includes(joinWords(brand)));
};

/** A shop lists features after the name: "Dishwasher, Stainless Steel". */
const getLeadingPhrase = (text) => text.split(/, | [-–|] | (?:with|w\/|incl\.?|mit|avec) /i)[0];

const isAccessory = (text) => ACCESSORY.test(getLeadingPhrase(text));

const guessType = (text) =>
  guessKind(getLeadingPhrase(text).replace(MODEL, "").replace(FEATURE, ""))?.type;

/** Returns the `{ brand, model, serial }` that `text` states. Each may be undefined. */
export const findIdentifiers = (text) => ({
  brand: findBrand(text, DISTINCT_BRANDS),
  model: MODEL.exec(text)?.[1],
  serial: SERIAL.exec(text)?.[1],
});

/** Returns what one of `listCharges` sold, with its `type` if it is known, or null for a service or part. */
export const toProduct = ({ title, details, price }) => {
  if (!title || isAccessory(title)) return null;
  const name = title.replace(INSTALLATION, "").trim();
  const lines = [name, ...details.filter((detail) => !isAccessory(detail))];
  const text = lines.join("\n");
  const type = lines.slice(0, 2).map(guessType).find(Boolean);
  const { brand, model, serial } = findIdentifiers(text);
  return {
    text,
    type,
    price,
    isInstalled: INSTALLATION.test(title),
    brand: brand ?? (type && findBrand(name, EVERYDAY_BRANDS)),
    model: model ?? (type && BARE_MODEL.exec(text.replace(SERIAL, ""))?.[0]),
    serial,
  };
};

/** Returns the types of equipment that `texts` mention, the most often mentioned first. */
export const listMentionedTypes = (texts) => {
  const types = texts
    .flatMap(parseTerms)
    .filter(({ kind, isModifier, isAmbiguous }) => kind in TYPES && !isModifier && !isAmbiguous)
    .map(({ kind }) => kind);
  const countMentions = (type) => types.filter((other) => other === type).length;
  return unique(types).sort((a, b) => countMentions(b) - countMentions(a));
};
