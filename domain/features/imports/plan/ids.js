import { derivedId } from "../../../utils/ids.js";
import { groupBy } from "../../../utils/lists.js";
import { keyOf } from "./likeness.js";

/** Any two sheets may use the same short number for different things. */
const SHORT_NUMBER = /^\d{1,5}$/;

/** Returns a function that counts how often it has been given each key. */
export const createCounter = () => {
  const counts = new Map();
  return (key) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key);
};

/** The id of the record of `table` that was imported into a place under `tag`. */
export const deriveTaggedId = (placeId, table, tag) =>
  derivedId("import", placeId, keyOf({ table, tag }));

/**
 * Gives each entry the `id` that it gets in a place, every time that it is imported there: from
 * its exported id or its tag and name, or else from its content, and from how many like rows came
 * before it. A tag that stands for one record gives the id alone, so that the record can be renamed.
 * Its `formerId` is then the one that a stored record may still have.
 */
export const withIds = (entries, kind, placeId) => {
  const countKey = createCounter();
  const entriesByTag = groupBy(entries, ({ tag }) => tag && keyOf({ tag }));
  return entries.map((entry) => {
    const { exportedId, tag, record } = entry;
    const [traits] = kind.likenesses(record);
    const key = exportedId ?? keyOf(tag ? { tag, name: traits.name } : traits);
    const id = derivedId("import", placeId, key, countKey(key));
    const isUnique =
      tag && !SHORT_NUMBER.test(tag) && entriesByTag.get(keyOf({ tag })).length === 1;
    if (!isUnique) return { id, ...entry };
    return { id: deriveTaggedId(placeId, kind.type.table, tag), formerId: id, ...entry };
  });
};
