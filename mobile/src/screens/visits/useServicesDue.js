import { useMemo } from "react";
import { useSharedRecords } from "../../context/RecordsContext";
import { selectFirmBookedTasks, selectServices } from "../../selectors/servicesDue";

/** Those of `selectServices` that are due by the date `until`, and not booked yet. */
export const useServicesDue = (scope, until) => {
  const services = useSharedRecords(selectServices, scope);
  const bookedTasks = useSharedRecords(selectFirmBookedTasks, scope);
  return useMemo(
    () => services.filter(({ id, task }) => task.nextDueDate <= until && !bookedTasks.has(id)),
    [services, bookedTasks, until],
  );
};
