import { ENTITIES } from "../../schema/registry.js";
import { ageOf } from "../equipment/age.js";
import { newestFirst } from "../equipment/itemRecords.js";
import { isInForce } from "../equipment/warranty.js";
import { getFactWording } from "../sharing/factWording.js";
import { isSensitiveText } from "../sharing/listDisclosures.js";
import { MAX_SNAPSHOT_WARRANTIES } from "./snapshot.js";

const pickDate = (row, field) => ({
  [field]: row[field],
  precision: row.precision?.[field] ? { [field]: row.precision[field] } : null,
});

const describeWarranty = (warranty) => ({
  coversWork: Boolean(warranty.coversWork),
  lifetime: Boolean(warranty.lifetime),
  ...pickDate(warranty, "endDate"),
});

const describeEntry = (entry) => ({ summary: entry.summary, ...pickDate(entry, "date") });

/** A name that may hold a price, such as "Fridge $900", gives way to the item's type. */
const getPublicName = (item, language) =>
  isSensitiveText(item.name)
    ? ENTITIES.items.fields.name.getFallback(item, getFactWording(language))
    : item.name;

/** Returns a request's `equipment`: the item, its warranties in force and the chosen `entries`. */
export const describeEquipment = ({ item, warranties, entries }, { today, language }) => ({
  name: getPublicName(item, language),
  category: item.category,
  type: item.type,
  brand: item.brand,
  model: item.model,
  serial: item.serial,
  age: ageOf(item, today),
  warranties: warranties
    .filter((warranty) => isInForce(warranty, today))
    .slice(0, MAX_SNAPSHOT_WARRANTIES)
    .map(describeWarranty),
  history: newestFirst(entries).map(describeEntry),
});
