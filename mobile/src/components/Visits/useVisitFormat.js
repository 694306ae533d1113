import { fromLocalDate, plusDays } from "@tendbook/domain/utils/dates.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

export const NEAR_DAYS = ["common.today", "job.tomorrow"];

const WEEKDAY = { weekday: "short", month: "short", day: "numeric", timeZone: "UTC" };

const weekdayFormats = new Map();

const formatWeekday = (locale, date) =>
  entryOf(weekdayFormats, locale, () => new Intl.DateTimeFormat(locale, WEEKDAY)).format(
    new Date(date),
  );

/** The times of visits in the user's language. Today and tomorrow go by those names. */
export const useVisitFormat = () => {
  const { t } = useTranslation();
  const { locale } = useLook();
  const format = useFormat();
  const today = useToday();

  const formatDay = (instant, formatDate) => {
    const date = fromLocalDate(new Date(instant));
    const name = NEAR_DAYS.find((_, offset) => date === plusDays(today, offset));
    return name ? t(name) : formatDate(date);
  };
  return {
    start: (instant) =>
      t("job.dayAndTime", { day: formatDay(instant, format.date), time: format.time(instant) }),
    weekday: (instant) => formatDay(instant, (date) => formatWeekday(locale, date)),
    duration: (minutes) =>
      minutes % 60
        ? t("visit.minutes", { count: minutes })
        : t("visit.hours", { count: minutes / 60 }),
  };
};
