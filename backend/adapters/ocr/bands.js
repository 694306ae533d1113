/** The detector takes sides that are multiples of this. */
const ROW_STEP = 32;
/** The rows that a band sees above and below its own, so that a line across its edge is whole. */
const MARGIN_ROWS = 64;

/**
 * Returns what `run(picture)` would, one value for each pixel, but runs it on overlapping bands of
 * at most `maxPixels`.
 */
export const runInBands = async ({ data, width, height }, maxPixels, run) => {
  const maxSteps = Math.floor((maxPixels / width - 2 * MARGIN_ROWS) / ROW_STEP);
  const bandRows = Math.max(1, maxSteps) * ROW_STEP;
  const values = new Float32Array(data.length);
  for (let row = 0; row < height; row += bandRows) {
    const top = Math.max(0, row - MARGIN_ROWS);
    const bottom = Math.min(height, row + bandRows + MARGIN_ROWS);
    const band = { data: data.subarray(top * width, bottom * width), width, height: bottom - top };
    const start = (row - top) * width;
    values.set((await run(band)).subarray(start, start + bandRows * width), row * width);
  }
  return values;
};
