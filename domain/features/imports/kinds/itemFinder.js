import { newId } from "../../../utils/ids.js";
import { entryOf, groupBy } from "../../../utils/lists.js";
import { guessKind } from "../../equipment/catalog/guessKind.js";
import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { normalizeSerial } from "../../equipment/serials.js";
import { squash } from "../../search/search.js";
import { deriveTaggedId } from "../plan/ids.js";

/** "Fridge" and "Garage fridge" can mean the "Refrigerator" in the garage. "Bar fridge" cannot. */
const canMeanItem = (name, item) => {
  const itemWords = splitWords([item.name, item.brand, item.room].join(" "));
  const otherWords = splitWords(name).filter((word) => !itemWords.includes(word));
  return otherWords.every((word) => guessKind(word)?.type === item.type);
};

/** Returns those of `items` that pass `filter`, or all of them if none does. */
const narrow = (items, filter) => (items.some(filter) ? items.filter(filter) : items);

/**
 * Returns a function from what a row of a log says of its equipment, `{ name, tag, serial, room }`,
 * to the matching `items` of a property. Equipment that it does not have is one item that `isNew`.
 */
export const createItemFinder = (items, placeId) => {
  const indexBy = (getKey) => {
    const groups = groupBy(items, getKey);
    return (key) => (key && groups.get(key)) || [];
  };
  const findById = indexBy(({ id }) => id);
  const findBySerial = indexBy(({ serial }) => normalizeSerial(serial));
  const findByName = indexBy(({ name }) => squash(name));
  const findByType = indexBy(({ type }) => type);

  const listCandidates = ({ name, tag, serial, room }) => {
    const serialKey = normalizeSerial(serial);
    const isCompatible = (item) =>
      !(serialKey && normalizeSerial(item.serial)) &&
      !(room && item.room && squash(room) !== squash(item.room));
    const ofType = findByType(guessKind(name)?.type).filter((item) => canMeanItem(name, item));
    const lists = [
      tag ? [tag, deriveTaggedId(placeId, "items", tag)].flatMap(findById) : [],
      findBySerial(serialKey),
      ...[findByName(squash(name)), ofType].map((list) => list.filter(isCompatible)),
    ];
    return lists.find(({ length }) => length) ?? [];
  };

  const findItems = ({ tag, ...values }) => {
    const matches = narrow(listCandidates({ tag, ...values }), (item) => !item.retiredDate);
    if (!matches.length) return [{ ...values, id: newId(), isNew: true }];
    return matches.map(({ id, name }) => ({ id, name }));
  };

  const matchesByKey = new Map();
  return (description) => {
    const { name, tag, serial, room } = description;
    // A bare number may be that of a flat, with several pieces of equipment.
    const traits = /\p{L}/u.test(tag ?? "") ? [tag] : [tag ?? "", name, room ?? ""];
    const key = normalizeSerial(serial) || traits.map(squash).join("/");
    return entryOf(matchesByKey, key, () => findItems(description));
  };
};
