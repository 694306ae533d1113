import { toCompactKey } from "../search/search.js";

/** What people type for a number that they do not have. */
const PLACEHOLDERS = new Set(
  [
    ["n/a", "not applicable", "not available", "unavailable", "none", "no", "nil", "null"],
    ["unknown", "unk", "not known", "don't know", "tbd", "tba", "tbc", "missing", "not found"],
    ["unreadable", "illegible", "not visible", "no label", "no serial", "no serial number", "s/n"],
    ["لا يوجد", "لا شيء", "بدون", "غير معروف", "غير متوفر", "غير متاح", "غير موجود", "غير واضح"],
  ]
    .flat()
    .map(toCompactKey),
);

/** Returns the form in which serial or model numbers are compared, or "" for a placeholder. */
export const normalizeSerial = (serial) => {
  const normalized = toCompactKey(serial ?? "");
  return PLACEHOLDERS.has(normalized) || /^(0+|x+)$/.test(normalized) ? "" : normalized;
};

/** Another live item with the same serial, if there is one. It earns a warning, not a refusal. */
export const findSameSerial = (items, { id, serial }) => {
  const normalized = normalizeSerial(serial);
  if (!normalized) return undefined;
  return items.find(
    (item) => item.id !== id && !item.deletedAt && normalizeSerial(item.serial) === normalized,
  );
};
