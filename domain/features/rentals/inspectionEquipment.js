import { filterRecords, selectFields } from "../../schema/selectRecords.js";
import { sortedBy } from "../../utils/lists.js";
import { EQUIPMENT_FIELDS, listEquipmentValues } from "./inspections.js";

const serializeEntry = (entry) => JSON.stringify(listEquipmentValues(entry));

/** Returns an inspection's list of a unit's `items`: only what its tenant may read of them. */
export const buildEquipmentList = (items) => {
  const entries = filterRecords({ items }, "tenant").items.map((item) => {
    const tenantView = selectFields("items", item, "tenant");
    return Object.fromEntries(EQUIPMENT_FIELDS.map((field) => [field, tenantView[field]]));
  });
  return sortedBy(entries, serializeEntry);
};

export const isEquipmentOutdated = ({ equipment }, items) =>
  (equipment ?? []).map(serializeEntry).join() !==
  buildEquipmentList(items).map(serializeEntry).join();
