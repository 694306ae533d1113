import { dateIn, DAY, MINUTE } from "../../utils/dates.js";
import { entryOf } from "../../utils/lists.js";

/** Every time zone's offset is a multiple of this. */
const STEP = 15 * MINUTE;

const clocks = new Map();

const hourIn = (instant, timeZone) => {
  const digits = { timeZone, hour: "numeric", hourCycle: "h23" };
  const clock = entryOf(clocks, timeZone, () => new Intl.DateTimeFormat("en-US", digits));
  return Number(clock.format(instant));
};

/** The ISO instant at which a time zone's clocks first reach an hour of a date, or skip past it. */
export const instantAt = (date, hour, timeZone) => {
  const hasCome = (instant) => {
    const there = dateIn(instant, timeZone);
    return there > date || (there === date && hourIn(instant, timeZone) >= hour);
  };
  let instant = Date.parse(date) + hour * 60 * MINUTE - DAY;
  while (!hasCome(instant)) instant += STEP;
  return new Date(instant).toISOString();
};
