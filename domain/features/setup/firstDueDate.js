import { daysBetween, later, plusDays } from "../../utils/dates.js";
import { firstDueFrom } from "../maintenance/dueDates.js";
import { getNextSeason } from "./seasons.js";

// `context` is `{ item, lastDoneDate, today, timeZone }`, where `lastDoneDate` is optional.

/** A task this frequent falls due within one interval, whatever the item's age. */
const MAX_ROUTINE_DAYS = 90;
const MIN_NOTICE_DAYS = 7;
const CATCH_UP_DAYS = 30;
const UNKNOWN_AGE_DAYS = 365;

/** Seasonal work is not scheduled twice within this many days. */
export const MIN_SEASONAL_GAP_DAYS = 90;

const getStartDate = ({ item, lastDoneDate }) =>
  lastDoneDate ?? item.installDate ?? item.purchaseDate ?? item.manufactureDate;

const isRoutine = ({ intervalDays }) => intervalDays <= MAX_ROUTINE_DAYS;

/** True if a whole interval has passed since the work was last done, or since the item was new. */
const hasIntervalElapsed = (suggestion, context) => {
  const startDate = getStartDate(context);
  return Boolean(startDate) && firstDueFrom(suggestion, startDate) <= context.today;
};

const createWindow = (today, latest) => ({
  earliest: plusDays(today, Math.min(MIN_NOTICE_DAYS, daysBetween(today, latest))),
  latest,
});

const createCatchUpWindow = (today) => ({
  ...createWindow(today, plusDays(today, CATCH_UP_DAYS)),
  isCatchUp: true,
});

const getSeasonalWindow = (suggestion, context) => {
  const { today, timeZone } = context;
  const startDate = getStartDate(context);
  const notBefore = startDate ? plusDays(startDate, MIN_SEASONAL_GAP_DAYS) : today;
  const season = getNextSeason(suggestion, later(notBefore, today), timeZone);
  const canWait =
    suggestion.isWeatherDependent ||
    !hasIntervalElapsed(suggestion, context) ||
    daysBetween(today, season.earliest) <= CATCH_UP_DAYS;
  return canWait ? season : createCatchUpWindow(today);
};

/**
 * Returns the `{ earliest, latest }` dates on which a suggestion may first fall due. `isCatchUp`
 * marks work that is due soon because nothing shows that it was done within its interval.
 */
export const getDueWindow = (suggestion, context) => {
  if (suggestion.season) return getSeasonalWindow(suggestion, context);

  const { intervalDays } = suggestion;
  const { today, lastDoneDate } = context;
  const startDate = getStartDate(context);
  if (!lastDoneDate) {
    if (!startDate || isRoutine(suggestion))
      return createWindow(today, plusDays(today, Math.min(intervalDays, UNKNOWN_AGE_DAYS)));
    if (hasIntervalElapsed(suggestion, context)) return createCatchUpWindow(today);
  }
  const dueDate = plusDays(startDate, intervalDays);
  return { earliest: dueDate, latest: dueDate };
};

/** Returns the first due date of a suggestion that is accepted on its own. */
export const getFirstDueDate = (suggestion, context) => {
  const { earliest, latest, isCatchUp } = getDueWindow(suggestion, context);
  if (!suggestion.season && !isCatchUp) return latest;
  return plusDays(earliest, Math.floor(daysBetween(earliest, latest) / 2));
};
