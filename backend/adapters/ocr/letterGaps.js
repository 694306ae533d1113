/** How far a grey must be from the background's to count as ink. */
const MIN_INK_CONTRAST = 75;
/** The share of a strip's height, at its top and its bottom, where adjacent lines may intrude. */
const MARGIN_SHARE = 0.04;

const findMedian = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

/** Returns the `{ centre, width }` of each run of columns with no ink. */
const findBlankRuns = ({ data, width, height }) => {
  const background = data.toSorted()[data.length >> 1];
  const margin = Math.round(MARGIN_SHARE * height);
  const hasInk = new Uint8Array(width);
  for (let index = margin * width; index < (height - margin) * width; index++) {
    if (Math.abs(data[index] - background) > MIN_INK_CONTRAST) hasInk[index % width] = 1;
  }
  return [...hasInk.join("").matchAll(/0+/g)].map(({ index, 0: run }) => ({
    centre: index + run.length / 2,
    width: run.length,
  }));
};

/**
 * Measures the gap before each of the letters at `positions` across a `strip`: its `width`, and its
 * `excess` over the median gap, both in letter widths. Returns none if a rule or a stain fills them.
 */
export const measureLetterGaps = (strip, positions) => {
  const runs = findBlankRuns(strip);
  const gaps = positions.slice(1).map((position, index) => {
    const runsBetween = runs.filter(
      ({ centre }) => centre > positions[index] && centre <= position,
    );
    return Math.max(0, ...runsBetween.map(({ width }) => width));
  });
  if (!gaps.some(Boolean)) return [];
  const letterWidth = (positions.at(-1) - positions[0]) / gaps.length;
  const medianGap = findMedian(gaps);
  return [0, ...gaps].map((gap) => ({
    width: gap / letterWidth,
    excess: (gap - medianGap) / letterWidth,
  }));
};
