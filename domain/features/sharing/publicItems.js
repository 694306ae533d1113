import { sortedBy } from "../../utils/lists.js";
import { ageOf } from "../equipment/age.js";
import { byItem, newestFirst } from "../equipment/itemRecords.js";
import { warrantyStatus } from "../equipment/warranty.js";
import { isFilterChange } from "./filterChange.js";
import { maskCode, maskProse } from "./masking.js";

/** An entry logged without a task defaults to "repair", even if it is only a filter change. */
const getEntryKind = ({ kind, summary }) =>
  kind === "repair" && isFilterChange(summary) ? "maintenance" : kind;

const getLatestEntry = (entries) => {
  const [entry] = newestFirst(entries);
  return entry
    ? { date: entry.date, kind: getEntryKind(entry), summary: maskProse(entry.summary) }
    : null;
};

const openOf = (warranties, today) =>
  sortedBy(warranties, ({ startDate, id }) => startDate + id)
    .map((warranty) => ({
      provider: maskProse(warranty.provider),
      startDate: warranty.startDate,
      endDate: warranty.endDate,
      lifetime: warranty.lifetime,
      status: warrantyStatus(warranty, today),
    }))
    .filter(({ status }) => status !== "expired");

/** All that a link makes public. The page, its JSON and the app's preview show nothing else. */
export const publicItems = ({ items, warranties, serviceRecords }, today) => {
  const warrantiesOf = byItem(warranties);
  const entriesOf = byItem(serviceRecords);
  return items.map((item) => ({
    name: maskProse(item.name),
    category: item.category,
    brand: maskProse(item.brand),
    model: maskCode(item.model),
    serial: maskCode(item.serial),
    installDate: item.installDate,
    retiredDate: item.retiredDate,
    age: ageOf(item, today),
    lastService: getLatestEntry(entriesOf(item)),
    lastRepair: getLatestEntry(entriesOf(item).filter((entry) => getEntryKind(entry) === "repair")),
    warranties: openOf(warrantiesOf(item), today),
  }));
};
