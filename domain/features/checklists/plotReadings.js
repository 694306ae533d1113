import { daysBetween } from "../../utils/dates.js";

/**
 * Places two or more `readings`, newest first, in a unit square: `x` by date from the oldest, and
 * `y` by value from the lowest. `band` is the newest one's normal range, if it has one.
 */
export const plotReadings = (readings) => {
  const [newest] = readings;
  const oldest = readings.at(-1);
  const values = [newest.min, newest.max, ...readings.map(({ value }) => value)]
    .filter(Boolean)
    .map(Number);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const getY = (value) => (highest > lowest ? (value - lowest) / (highest - lowest) : 0.5);

  const dayCount = daysBetween(oldest.date, newest.date);
  // Readings of a single day are spread evenly.
  const getX = ({ date }, index) =>
    dayCount ? daysBetween(oldest.date, date) / dayCount : 1 - index / (readings.length - 1);

  const { min, max } = newest;
  return {
    points: readings.map((reading, index) => ({
      reading,
      x: getX(reading, index),
      y: getY(reading.value),
    })),
    band: min || max ? { bottom: min ? getY(min) : 0, top: max ? getY(max) : 1 } : null,
  };
};
