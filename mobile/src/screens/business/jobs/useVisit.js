import { daysBetween, fromLocalDate } from "@tendbook/domain/rules/dates.js";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { selectMemberName } from "../selectors";

export const NEAR_DAYS = ["job.today", "job.tomorrow"];

/** `when` a job is booked for and `who` has it, in words, where it has either. */
export const useVisit = ({ scope, scheduledAt, technicianId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const who = useRecords(selectMemberName, scope, technicianId);
  if (!scheduledAt) return { who };
  const near = NEAR_DAYS[daysBetween(today, fromLocalDate(new Date(scheduledAt)))];
  const day = near ? t(near) : format.day(scheduledAt);
  return { who, when: t("job.dayAndTime", { day, time: format.time(scheduledAt) }) };
};
