import { groupBy } from "../../utils/lists.js";
import { newestFirst } from "../equipment/itemRecords.js";
import { listReportedPoints } from "./jobChecklists.js";

/** Returns what the service record of a report's `piece` keeps of its readings, or null if none. */
export const listRecordedReadings = (piece) => {
  const readings = listReportedPoints(piece)
    .filter(({ value }) => value)
    .map(({ label, unit, value, min, max }) => ({ label, unit, value, min, max }));
  return readings.length ? readings : null;
};

/** The unit keeps its case: mV is not MV. */
export const getSeriesKey = ({ label, unit }) => `${label.toLowerCase()}/${unit ?? ""}`;

/** Maps each series key to the dated readings of an item's service `records`, newest first. */
export const groupReadings = (records) =>
  groupBy(
    newestFirst(records).flatMap(({ date, readings }) =>
      (readings ?? []).map((reading) => ({ ...reading, date })),
    ),
    getSeriesKey,
  );
