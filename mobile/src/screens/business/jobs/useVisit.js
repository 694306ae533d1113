import { listCurrentVisits } from "@tendbook/domain/features/visits/visits.js";
import { getLocalPeriod } from "@tendbook/domain/utils/dates.js";
import { useVisitFormat } from "../../../components/Visits/useVisitFormat";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { selectTechnicianName } from "../../../selectors/business";

const selectCurrentVisit = (view, job, userId, today) => {
  const visits = listCurrentVisits(job, getLocalPeriod(today, 1));
  const visit = visits.find(({ technicianId }) => technicianId === userId) ?? visits[0] ?? job;
  return { visit, who: selectTechnicianName(view, job, visit) };
};

/** Returns the time of the job's current visit as `when` and its technician as `who`, each if set. */
export const useVisit = (job) => {
  const visitFormat = useVisitFormat();
  const { visit, who } = useRecords(selectCurrentVisit, job, useClient().user.id, useToday());
  const { scheduledAt, technicianId } = visit;
  return { who, technicianId, when: scheduledAt ? visitFormat.start(scheduledAt) : undefined };
};
