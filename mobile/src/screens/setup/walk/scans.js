import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { createNameAllocator } from "@tendbook/domain/features/setup/itemNames.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import {
  addDatePrecision,
  combine,
  LABEL_FIELDS,
  NOTHING_READ,
} from "../../../services/labelReadings";

// A scan is one label of a walk:
// - `live` and `read`: the suggestions from its barcodes, and from the server's reading of its photo
// - `checkedValues`: the brand, model, serial and manufacture date, once the user has edited them
// - `target`: the id of the recorded item that it is on, a new item's type, or "" with a `name`

/** Leaves room for a number after the name. */
const MAX_AUTOMATIC_NAME_LENGTH = 76;

export const createScan = ({ photo, live = NOTHING_READ }, room) => ({
  id: newId(),
  photoKey: photo?.key,
  live,
  room,
  target: "",
  name: "",
});

/** The type is left out, since a walk asks for it as the scan's `target`. */
export const getSuggestions = ({ live, read = NOTHING_READ }) => ({
  ...combine(live, read),
  type: [],
});

/** Returns the values that confirming would save, without the blank ones. */
export const getLabelValues = (scan) => {
  const suggestions = getSuggestions(scan);
  const bestValues = LABEL_FIELDS.map((field) => [field, suggestions[field][0]]);
  return scan.checkedValues ?? Object.fromEntries(bestValues.filter(([, value]) => value));
};

export const needsReading = (scan) => Boolean(scan.photoKey) && !scan.read;

export const findTargetItem = (scan, items) => items.find(({ id }) => id === scan.target);

const getTargetType = ({ target }) => (Object.hasOwn(TYPES, target) ? target : undefined);

export const getAutomaticName = (t, scan) => {
  const type = getTargetType(scan);
  if (type) return t(`types.${type}`);
  const { brand, model, serial } = getLabelValues(scan);
  const name = [brand, model ?? serial].filter(Boolean).join(" ");
  return name.slice(0, MAX_AUTOMATIC_NAME_LENGTH) || t("walk.newItem");
};

/** Returns an item for each scan that is not on one of the `recordedItems`. */
export const createItems = (t, scans, recordedItems) => {
  const allocateName = createNameAllocator(recordedItems);
  return scans
    .filter((scan) => !findTargetItem(scan, recordedItems))
    .map((scan) => ({
      ...addDatePrecision(getLabelValues(scan)),
      id: scan.id,
      type: getTargetType(scan),
      name: scan.name.trim() || allocateName(getAutomaticName(t, scan)),
      room: scan.room.trim() || null,
    }));
};

/** A label fills a recorded item's blank fields, and its room is where the label was scanned. */
export const createEditRequest = (scan, item) => {
  const blankValues = Object.entries(getLabelValues(scan)).filter(([field]) => !item[field]);
  const room = scan.room.trim() || undefined;
  const values = addDatePrecision(Object.fromEntries(blankValues), item);
  return { name: "editItem", input: { ...values, id: item.id, room } };
};
