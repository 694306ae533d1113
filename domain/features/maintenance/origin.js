import { createWording } from "../../templates/wording.js";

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

const wording = createWording({
  en: {
    firm: "From a firm's signed report",
    contractor: "Submitted by a contractor",
    owner: "Owner's own entry",
  },
  ar: { firm: "من تقرير شركة موقّع", contractor: "قدّمه مقاول", owner: "من إدخال المالك" },
});

export const describeOrigin = ({ origin }, language) => wording(language)(origin ?? "owner");
