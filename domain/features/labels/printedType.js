import { unique } from "../../utils/lists.js";
import { selectVariant } from "../equipment/catalog/guessKind.js";
import { splitWords } from "../equipment/catalog/nameTerms.js";
import { APPLIANCE_WORDS } from "../equipment/catalog/words/appliances.js";
import { AMBIGUOUS_WORDS } from "../equipment/catalog/words/kinds.js";
import { SYSTEM_WORDS } from "../equipment/catalog/words/systems.js";

/** What makers call a type, where that differs from what owners do. */
const PLATE_WORDS = {
  air_conditioner: "room air conditioner",
  central_air: "central cooling air conditioner, split system air conditioner",
  dryer: "clothes dryer, electric dryer, gas dryer, tumble dryer",
  range: "household range",
  oven: "wall oven, built-in oven, household oven",
  tankless_heater: "instantaneous water heater",
};

/** On a plate, these are ratings, places, parts or other equipment. */
const DECOY_WORDS = `air dryer, hair dryer, filter drier, toaster oven, rice cooker, pressure cooker,
  slow cooker, pressure washer, boiler pressure vessel, boiler and pressure vessel, split system,
  air conditioning, freezer compartment, fuse box`;

/** These name a type only alone on a line: a "voltage range" is no range. */
const STANDALONE_WORDS = ["range"];

/** Other equipment's plates rate these as their components, or name them in warnings. */
const COMPONENT_TYPES = `ice_maker thermostat water_filter water_pump water_tank water_main
  space_heater radiator chimney ductwork exhaust_fan electrical_panel gfci_outlet lighting faucet
  shower bathtub toilet co_alarm fire_extinguisher fuel_tank vacuum`.split(/\s+/);

/** OCR drops spaces, so a phrase this long counts even inside a longer word. */
const MIN_EMBEDDED_LENGTH = 6;
const MIN_PHRASE_LENGTH = 3;
/** The least share of a line's letters that a phrase must be, so that sentences do not count. */
const MIN_SHARE = 0.2;
const MIN_STANDALONE_SHARE = 0.9;
const COMPONENT_WEIGHT = 0.2;

const toKey = (phrase) => splitWords(phrase).join("");

const listPhrases = (phrases, type) =>
  phrases.split(",").map((phrase) => ({ key: toKey(phrase), type }));

const buildPhrases = () => {
  const ambiguousKeys = new Set(AMBIGUOUS_WORDS.split(",").map(toKey));
  const typePhrases = [PLATE_WORDS, APPLIANCE_WORDS, SYSTEM_WORDS]
    .flatMap(Object.entries)
    .flatMap(([type, phrases]) => listPhrases(phrases, type))
    .filter(({ key }) => key.length >= MIN_PHRASE_LENGTH && !ambiguousKeys.has(key));
  return [...listPhrases(DECOY_WORDS, null), ...typePhrases].sort(
    (a, b) => b.key.length - a.key.length,
  );
};

// Built on first use, to keep it out of the app's start-up.
let phrases;

/** Returns `{ type, score }` for each phrase in a line. The longest wins where two overlap. */
const findMentions = (text) => {
  const words = splitWords(text);
  const lineKey = words.join("");
  const mentions = [];
  let remainder = lineKey;
  for (const { key, type } of (phrases ??= buildPhrases())) {
    const isEmbeddable = key.length >= MIN_EMBEDDED_LENGTH;
    if (!remainder.includes(key) || !(isEmbeddable || words.includes(key))) continue;
    remainder = remainder.replace(key, " ");
    const share = key.length / lineKey.length;
    const isComponent = COMPONENT_TYPES.includes(type) || /\d ?WATTS/i.test(text);
    const mustStandAlone = isComponent || STANDALONE_WORDS.includes(key);
    if (!type || share < (mustStandAlone ? MIN_STANDALONE_SHARE : MIN_SHARE)) continue;
    mentions.push({
      type: selectVariant(type, words),
      score: isComponent ? COMPONENT_WEIGHT : share,
    });
  }
  return mentions;
};

/** Returns the keys of `TYPES` that a label's `lines` name, best first. */
export const findPrintedTypes = (lines) => {
  const mentions = lines.flatMap(({ text }) => findMentions(text));
  const sumScores = (type) =>
    mentions.reduce((sum, mention) => sum + (mention.type === type ? mention.score : 0), 0);
  const types = unique(mentions.map(({ type }) => type)).sort(
    (a, b) => sumScores(b) - sumScores(a),
  );
  // A refrigerator's plate also rates its freezer compartment.
  return types.filter((type) => type !== "freezer" || !types.includes("refrigerator"));
};
