import { createWording } from "../../templates/wording.js";
import { findSameSerial, normalizeSerial } from "../equipment/serials.js";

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
  "reportedSerial",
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

/** Returns the serial in the signed report of `entry`, if its `item` now has another, or null. */
export const getDifferingSerial = ({ origin, reportedSerial }, item) => {
  const normalized = origin && item && normalizeSerial(reportedSerial);
  return normalized && normalized !== normalizeSerial(item.serial) ? reportedSerial : null;
};

const wording = createWording({
  en: {
    firm: "From a firm's signed report",
    firmOtherSerial: "From a firm's signed report, for serial number {{serial}}",
    contractor: "Submitted by a contractor",
    owner: "From the owner's records",
  },
  ar: {
    firm: "من تقرير شركة موقّع",
    firmOtherSerial: "من تقرير شركة موقّع، للرقم التسلسلي {{serial}}",
    contractor: "قدّمه مقاول",
    owner: "من سجلات المالك",
  },
});

export const describeOrigin = ({ origin, differingSerial: serial }, language) =>
  wording(language)(serial ? "firmOtherSerial" : (origin ?? "owner"), { serial });
