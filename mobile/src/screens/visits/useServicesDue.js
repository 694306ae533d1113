import { useRecords } from "../../context/RecordsContext";
import { selectTasksDue, selectUnbooked } from "../../selectors/servicesDue";

/** The customers' tasks that are due by the date `until`, and not booked yet. */
export const useServicesDue = (scope, until) =>
  useRecords(selectUnbooked, useRecords(selectTasksDue, scope, until), scope);
