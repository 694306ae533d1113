import { selectRecords } from "../../schema/selectRecords.js";
import { groupBy, sortedBy, unique } from "../../utils/lists.js";
import { ageOf } from "../equipment/age.js";
import { byItem, newestFirst } from "../equipment/itemRecords.js";
import { warrantyStatus } from "../equipment/warranty.js";
import { getDifferingSerial } from "../maintenance/origin.js";
import { isFilterChange } from "./filterChange.js";
import { getLinkShare } from "./recipients.js";

/** An entry logged without a task defaults to "repair", even if it is only a filter change. */
const getEntryKind = ({ kind, summary }) =>
  kind === "repair" && isFilterChange(summary) ? "maintenance" : kind;

const isRepair = (entry) => getEntryKind(entry) === "repair";

const listLatestEntries = (entries) => {
  const sorted = newestFirst(entries);
  return unique([sorted[0], sorted.find(isRepair)]).filter(Boolean);
};

/** Narrows `records` to what a link's page has room for: the latest work and open warranties. */
export const selectLinkRows = ({ serviceRecords = [], warranties = [], ...records }, today) => ({
  ...records,
  serviceRecords: [...groupBy(serviceRecords, ({ itemId }) => itemId).values()].flatMap(
    listLatestEntries,
  ),
  warranties: warranties.filter((warranty) => warrantyStatus(warranty, today) !== "expired"),
});

/** The precision of the one date that a link shows. That of an amount stays private. */
const pickPrecision = ({ precision }, field) =>
  precision?.[field] && { precision: { [field]: precision[field] } };

const toPublicEntry = (entry, item) => {
  if (!entry) return null;
  const differingSerial = getDifferingSerial(entry, item);
  return {
    date: entry.date,
    kind: entry.kind,
    summary: entry.summary,
    ...(entry.origin && { origin: entry.origin }),
    ...(differingSerial && { differingSerial }),
    ...pickPrecision(entry, "date"),
  };
};

const toPublicWarranties = (warranties, today) =>
  sortedBy(warranties, ({ startDate, id }) => startDate + id).map(
    ({ id, itemId, createdAt, precision, ...warranty }) => ({
      ...warranty,
      ...(precision && { precision }),
      status: warrantyStatus(warranty, today),
    }),
  );

/** Returns what the page of `link` shows of `records`. Its JSON and the app's preview do too. */
export const buildPublicItems = (records, link, { today, language }) => {
  const rows = selectLinkRows(records, today);
  // The kind is read from the summary, so it must be settled before that is withheld.
  const serviceRecords = rows.serviceRecords.map((entry) => ({
    ...entry,
    kind: getEntryKind(entry),
  }));
  const { recipient } = getLinkShare(link);
  const shown = selectRecords({ ...rows, serviceRecords }, recipient, { language });
  const unitLabels = new Map(shown.units.map(({ id, label }) => [id, label]));
  const getWarranties = byItem(shown.warranties);
  const getEntries = byItem(newestFirst(shown.serviceRecords));
  return shown.items.map((item) => {
    const { id, createdAt, unitId, purchaseDate, manufactureDate, precision, ...facts } = item;
    return {
      ...facts,
      ...pickPrecision(item, "installDate"),
      unit: unitLabels.get(unitId) ?? null,
      age: ageOf(item, today),
      lastService: toPublicEntry(getEntries(item)[0], item),
      lastRepair: toPublicEntry(
        getEntries(item).find(({ kind }) => kind === "repair"),
        item,
      ),
      warranties: toPublicWarranties(getWarranties(item), today),
    };
  });
};
