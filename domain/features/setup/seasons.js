import { later, plusDays, plusMonths } from "../../utils/dates.js";
import { isSouthernTimeZone } from "./hemisphere.js";

/** The first month of each season's work in the northern hemisphere. */
const START_MONTHS = { spring: "04", springAndAutumn: "04", summer: "07", autumn: "09" };

const SEASON_LENGTH_MONTHS = 2;
const SOUTHERN_OFFSET_MONTHS = 6;

const getSeasonEnd = (start) => plusDays(plusMonths(start, SEASON_LENGTH_MONTHS), -1);

/** Returns the `{ earliest, latest }` dates of a suggestion's next season, from `date` on. */
export const getNextSeason = ({ season, intervalMonths }, date, timeZone) => {
  const earlierYear = Number(date.slice(0, 4)) - 2;
  const offset = isSouthernTimeZone(timeZone) ? SOUTHERN_OFFSET_MONTHS : 0;
  let start = plusMonths(`${earlierYear}-${START_MONTHS[season]}-01`, offset);
  while (getSeasonEnd(start) < date) start = plusMonths(start, intervalMonths);
  return { earliest: later(start, date), latest: getSeasonEnd(start) };
};
