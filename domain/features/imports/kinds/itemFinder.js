import { newId } from "../../../utils/ids.js";
import { entryOf, groupBy } from "../../../utils/lists.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { normalizeSerial } from "../../equipment/serials.js";
import { toCompactKey } from "../../search/search.js";
import { isSameText } from "../cells.js";
import { deriveTaggedId } from "../plan/ids.js";

/** A tag like this may be the number of a flat, with several pieces of equipment. */
const FLAT_NUMBER = /^\d{1,4}$/;

/** "Fridge" and "Garage fridge" can mean the "Refrigerator" in the garage. "Bar fridge" cannot. */
const canMeanItem = (name, item) => {
  const itemWords = splitWords([item.name, item.brand, item.room].join(" "));
  const otherWords = splitWords(name).filter((word) => !itemWords.includes(word));
  return otherWords.every((word) => guessKind(word)?.type === item.type);
};

/** Returns those of `items` that pass `filter`, or all of them if none does. */
const narrow = (items, filter) => (items.some(filter) ? items.filter(filter) : items);

/**
 * Returns a function from what a row of a log says of its equipment, such as its name and tag, to the
 * matching `items` of a property. Equipment that it does not have is one item that `isNew`.
 */
export const createItemFinder = (items, placeId) => {
  const indexBy = (getKey) => {
    const groups = groupBy(items, getKey);
    return (key) => (key && groups.get(key)) || [];
  };
  const findById = indexBy(({ id }) => id);
  const findBySerial = indexBy(({ serial }) => normalizeSerial(serial));
  const findByName = indexBy(({ name }) => toCompactKey(name));
  const findByType = indexBy(({ type }) => type);

  const listCandidates = ({ name, tag, serial, room }) => {
    const serialKey = normalizeSerial(serial);
    const isCompatible = (item) =>
      !(serialKey && normalizeSerial(item.serial)) &&
      !(room && item.room && toCompactKey(room) !== toCompactKey(item.room));
    const ofType = findByType(guessKind(name)?.type).filter((item) => canMeanItem(name, item));
    const lists = [
      tag ? [tag, deriveTaggedId(placeId, "items", tag)].flatMap(findById) : [],
      findBySerial(serialKey),
      ...[findByName(toCompactKey(name)), ofType].map((list) => list.filter(isCompatible)),
    ];
    return lists.find(({ length }) => length) ?? [];
  };

  const findItems = ({ tag, ...values }) => {
    const preferences = [
      (item) => !item.retiredDate,
      (item) => values.notes && item.notes?.split("\n").includes(values.notes),
      (item) => isSameText(item.model, values.model),
    ];
    const matches = preferences.reduce(narrow, listCandidates({ tag, ...values }));
    return matches.length ? matches : [{ ...values, id: newId(), isNew: true }];
  };

  const matchesByKey = new Map();
  return (description) => {
    const { name, tag = "", serial, brand, model = brand, room = "" } = description;
    const identity = normalizeSerial(serial) || (!FLAT_NUMBER.test(tag) && toCompactKey(tag));
    const key = identity || [tag, name, room].map(toCompactKey).join("/");
    const matchesByModel = entryOf(matchesByKey, key, () => new Map());
    // Two models, or else two brands, are two items. A row with neither is about the first.
    const [firstModel = ""] = matchesByModel.keys();
    const isOwnModel = !identity && model && !matchesByModel.has("");
    return entryOf(matchesByModel, isOwnModel ? toCompactKey(model) : firstModel, () =>
      findItems(description),
    );
  };
};
