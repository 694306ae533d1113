import { squash } from "../search/search.js";

/** Another live item with the same serial, if there is one. It earns a warning, not a refusal. */
export const findSameSerial = (items, { id, serial }) => {
  const wanted = squash(serial ?? "");
  if (!wanted) return undefined;
  return items.find(
    (item) => item.id !== id && !item.deletedAt && squash(item.serial ?? "") === wanted,
  );
};
