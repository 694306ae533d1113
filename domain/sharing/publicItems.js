import { ageOf } from "../rules/age.js";
import { byItem, newestFirst } from "../rules/itemRecords.js";
import { sortedBy } from "../rules/lists.js";
import { warrantyStatus } from "../rules/warranty.js";
import { maskCode, maskProse } from "./masking.js";

const latestOf = (entries) => {
  const [entry] = newestFirst(entries);
  return entry ? { date: entry.date, kind: entry.kind, summary: maskProse(entry.summary) } : null;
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
    lastService: latestOf(entriesOf(item)),
    lastRepair: latestOf(entriesOf(item).filter(({ kind }) => kind === "repair")),
    warranties: openOf(warrantiesOf(item), today),
  }));
};
