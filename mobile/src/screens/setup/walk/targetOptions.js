import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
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

const listRoomTypes = (t, room) => {
  const isRoom = (key) => getRoomKey(t(`rooms.${key}`)) === getRoomKey(room);
  return (
    LABELLED_TYPES_BY_ROOM[Object.keys(LABELLED_TYPES_BY_ROOM).find(isRoom)] ??
    COMMON_LABELLED_TYPES
  );
};

/** Lists what a scan is probably on. A recorded item stands in for its type, to avoid a duplicate. */
export const listLikelyTargets = (t, context) => {
  const { room } = context.scan;
  const items = listCandidateItems(context);
  const usualTargets = listRoomTypes(t, room).flatMap((type) => {
    const matches = items.filter((item) => item.type === type);
    return matches.length ? matches : [type];
  });
  const roomItems = items.filter((item) => getRoomKey(item.room) === getRoomKey(room));
  return unique([...roomItems, ...usualTargets, ...items]).map((target) =>
    typeof target === "string" ? toTypeOption(t, target) : toItemOption(t, target),
  );
};

export const listAllTargets = (t, context) => [
  { value: "", label: t("walk.otherTarget"), icon: "shape-outline" },
  ...listCandidateItems(context).map((item) => toItemOption(t, item)),
  ...Object.keys(TYPES).map((type) => toTypeOption(t, type)),
];
