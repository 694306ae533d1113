import { createWording } from "../../templates/wording.js";
import { findSameSerial } from "../equipment/serials.js";

/** Who stands behind an entry: a firm whose job was signed, or a contractor who used a link. */
export const ORIGINS = ["firm", "contractor"];

/** What an entry's `origin` vouches for. It is cleared when any of these is changed. */
const VOUCHED_FIELDS = [
  "date",
  "kind",
  "summary",
  "notes",
  "cost",
  "currency",
  "precision",
  "provider",
  "photoKeys",
  "readings",
  "billKey",
];

export const serializeVouchedValues = (entry) =>
  JSON.stringify(VOUCHED_FIELDS.map((field) => entry[field] ?? null));

/** Returns the `edited` entry, with the `origin` of `entry` only if it still says the same. */
export const reviseOrigin = (entry, edited) =>
  serializeVouchedValues(entry) === serializeVouchedValues(edited)
    ? edited
    : { ...edited, origin: null };

/**
 * True if an entry keeps its origin when it moves from `source` to `destination`, each a
 * `{ scope, item }`: to an item with the same serial, or to its own home as a whole.
 */
export const keepsOriginOnMove = (source, destination) =>
  destination.item
    ? Boolean(source.item && findSameSerial([destination.item], source.item))
    : destination.scope === source.scope;

const wording = createWording({
  en: {
    firm: "From a firm's signed report",
    contractor: "Submitted by a contractor",
    owner: "Owner's own entry",
  },
  ar: { firm: "من تقرير شركة موقّع", contractor: "قدّمه مقاول", owner: "من إدخال المالك" },
});

export const describeOrigin = ({ origin }, language) => wording(language)(origin ?? "owner");
