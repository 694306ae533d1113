import { daysBetween, fromLocalDate } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { selectTechnicianName } from "../../../selectors/business";

export const NEAR_DAYS = ["common.today", "job.tomorrow"];

/** Returns the job's formatted time as `when` and its technician as `who`, each if it is set. */
export const useVisit = (job) => {
  const { scheduledAt } = job;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const who = useRecords(selectTechnicianName, job);
  if (!scheduledAt) return { who };
  const near = NEAR_DAYS[daysBetween(today, fromLocalDate(new Date(scheduledAt)))];
  const day = near ? t(near) : format.day(scheduledAt);
  return { who, when: t("job.dayAndTime", { day, time: format.time(scheduledAt) }) };
};
