import leven from "leven";
import { groupBy } from "../../../utils/lists.js";
import { keyOf } from "./likeness.js";

const MAX_TYPO_DISTANCE = 2;
const MIN_AGREEING_TRAITS = 3;

/** What two pieces of one make differ in. */
const DISTINGUISHING_TRAITS = ["name", "serial", "room", "unitId"];

const listDigits = (text) => text.replace(/\D/g, "");

/** "Fan 2" is no correction of "Fan 1". */
const isTypo = (name, savedName) =>
  leven(name, savedName) <= MAX_TYPO_DISTANCE && listDigits(name) === listDigits(savedName);

/**
 * Pairs `records` with the `saved` ones from which they differ in a single trait, as after a cell
 * was corrected. A record that `isRepeated(record)` needs no further sign of being the same one.
 */
export const pairByCorrection = (records, saved, kind, isRepeated) => {
  const toMembers = (list) =>
    list.map((record) => ({ record, traits: kind.likenesses(record).at(-1) }));
  const [members, savedMembers] = [toMembers(records), toMembers(saved)];
  const pairs = new Map();

  for (const trait of kind.correctableTraits ?? []) {
    const taken = new Set(pairs.values());
    const getKey = ({ traits }) => keyOf({ ...traits, [trait]: null });
    const free = savedMembers.filter(({ record }) => !taken.has(record));
    const candidatesByKey = groupBy(free, getKey);
    for (const member of members.filter(({ record }) => !pairs.has(record))) {
      const { record, traits } = member;
      const candidates = candidatesByKey.get(getKey(member));
      if (!candidates?.length) continue;
      const agreeingCount = Object.values(traits).filter(Boolean).length - 1;
      const isAlike =
        agreeingCount >= MIN_AGREEING_TRAITS && !DISTINGUISHING_TRAITS.includes(trait);
      if (!isAlike && !isRepeated(record)) continue;
      if (trait === "name" && !(agreeingCount && isTypo(traits.name, candidates[0].traits.name))) {
        continue;
      }
      pairs.set(record, candidates.shift().record);
    }
  }
  return pairs;
};
