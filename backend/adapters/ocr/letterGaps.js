/** The least range of greys in a column that has ink. */
const MIN_INK_CONTRAST = 90;
/** The share of a strip's height, at its top and its bottom, where adjacent lines may intrude. */
const MARGIN_SHARE = 0.04;

const findMedian = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

const hasInk = ({ data, width, height }, column) => {
  const margin = Math.round(MARGIN_SHARE * height);
  let [darkest, lightest] = [255, 0];
  for (let row = margin; row < height - margin; row++) {
    darkest = Math.min(darkest, data[row * width + column]);
    lightest = Math.max(lightest, data[row * width + column]);
  }
  return lightest - darkest > MIN_INK_CONTRAST;
};

/** Returns the `{ centre, width }` of each run of columns with no ink. */
const findBlankRuns = (strip) => {
  const columns = Array.from({ length: strip.width }, (_, x) => (hasInk(strip, x) ? "#" : " "));
  return [...columns.join("").matchAll(/ +/g)].map(({ index, 0: run }) => ({
    centre: index + run.length / 2,
    width: run.length,
  }));
};

/**
 * Measures the gap before each of the letters at `positions` across a `strip`: its `width`, and its
 * `excess` over the median gap, both in letter widths.
 */
export const measureLetterGaps = (strip, positions) => {
  const runs = findBlankRuns(strip);
  const gaps = positions.slice(1).map((position, index) => {
    const runsBetween = runs.filter(
      ({ centre }) => centre > positions[index] && centre <= position,
    );
    return Math.max(0, ...runsBetween.map(({ width }) => width));
  });
  const letterWidth = (positions.at(-1) - positions[0]) / gaps.length;
  const medianGap = findMedian(gaps);
  return [0, ...gaps].map((gap) => ({
    width: gap / letterWidth,
    excess: (gap - medianGap) / letterWidth,
  }));
};
