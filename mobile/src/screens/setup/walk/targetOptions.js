import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { VARIANT_WORDS } from "@tendbook/domain/features/equipment/catalog/words/kinds.js";
import {
  COMMON_LABELLED_TYPES,
  LABELLED_TYPES_BY_ROOM,
} from "@tendbook/domain/features/setup/roomTypes.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { alphabetical, getRoomKey } from "../../../selectors/equipment";
import { iconOfItem } from "../../../styles/equipmentIcons";

const toItemOption = (t, item) => ({
  value: item.id,
  label: item.name,
  detail: t("walk.recordedItem"),
  icon: iconOfItem(item),
});

const toTypeOption = (t, type) => ({
  value: type,
  label: t(`types.${type}`),
  detail: t("walk.newItem"),
  icon: iconOfItem({ type }),
});

/** Returns the recorded items that `scan` may be on: those with no serial and no other scan. */
const listCandidateItems = ({ scan, scans, recordedItems }) =>
  alphabetical(recordedItems).filter(
    ({ id, serial }) =>
      id === scan.target || (!serial && !scans.some(({ target }) => target === id)),
  );

/** A plate names these in general, where a recorded item has one of their variants. */
const GENERAL_TYPES = ["range", "air_conditioner"];

const generalizeType = (type) =>
  GENERAL_TYPES.find((general) => Object.hasOwn(VARIANT_WORDS[general], type)) ?? type;

/**
 * Returns the target for a label that prints `type`: the one recorded item of that type, or a new
 * one if there is none. Returns "" if it could be on several, which is for the user to say.
 */
export const suggestTarget = (type, context) => {
  const items = listCandidateItems(context).filter(
    (item) =>
      [type, generalizeType(type)].includes(item.type) || generalizeType(item.type) === type,
  );
  if (items.length > 1) return "";
  return items[0]?.id ?? type;
};

const listRoomTypes = (t, room) => {
  const isRoom = (key) => getRoomKey(t(`rooms.${key}`)) === getRoomKey(room);
  return (
    LABELLED_TYPES_BY_ROOM[Object.keys(LABELLED_TYPES_BY_ROOM).find(isRoom)] ??
    COMMON_LABELLED_TYPES
  );
};

/** Lists what a scan is probably on. A recorded item stands in for its type, to avoid a duplicate. */
export const listLikelyTargets = (t, context) => {
  const { room, read } = context.scan;
  const items = listCandidateItems(context);
  const listTypeTargets = (type) => {
    const matches = items.filter((item) => item.type === type);
    return matches.length ? matches : [type];
  };
  // The printed type is last, so that no option moves under the user's finger when it arrives.
  const printedTargets = (read?.type ?? []).flatMap(listTypeTargets);
  const usualTargets = listRoomTypes(t, room).flatMap(listTypeTargets);
  const roomItems = items.filter((item) => getRoomKey(item.room) === getRoomKey(room));
  return unique([...roomItems, ...usualTargets, ...items, ...printedTargets]).map((target) =>
    typeof target === "string" ? toTypeOption(t, target) : toItemOption(t, target),
  );
};

export const listAllTargets = (t, context) => [
  { value: "", label: t("walk.otherTarget"), icon: "shape-outline" },
  ...listCandidateItems(context).map((item) => toItemOption(t, item)),
  ...Object.keys(TYPES).map((type) => toTypeOption(t, type)),
];
