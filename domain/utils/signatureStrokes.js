// The public signing page loads this file as it is, so it must import nothing.

const MARGIN = 4;

/** In points. Ink that spans less than this is a stray tap. */
export const MIN_SIGNATURE_SPAN = 20;

/** Returns the `start` and `length` of the ink along `axis`, with a margin for the pen's width. */
const measureStrokes = (strokes, axis) => {
  const values = strokes.flatMap(({ points }) => points.map((point) => point[axis]));
  const start = Math.min(...values) - MARGIN;
  return { start, length: Math.max(...values) + MARGIN - start };
};

const mapPoints = (strokes, mapPoint) =>
  strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point) => ({ ...point, ...mapPoint(point) })),
  }));

/** Returns the `strokes` moved to the origin, with the `width` and `height` that they fill. */
export const cropStrokes = (strokes) => {
  const across = measureStrokes(strokes, "x");
  const down = measureStrokes(strokes, "y");
  return {
    strokes: mapPoints(strokes, ({ x, y }) => ({ x: x - across.start, y: y - down.start })),
    width: across.length,
    height: down.length,
  };
};

/** Returns `strokes` centred in a pad of a new size, and shrunk if need be, unless they fit as is. */
export const fitStrokes = (strokes, { width, height }) => {
  if (!strokes.length) return strokes;
  const across = measureStrokes(strokes, "x");
  const down = measureStrokes(strokes, "y");
  if (across.start + across.length <= width && down.start + down.length <= height) return strokes;

  const scale = Math.min(1, width / across.length, height / down.length);
  const centre = (value, { start, length }, size) =>
    (value - start - length / 2) * scale + size / 2;
  return mapPoints(strokes, ({ x, y }) => ({
    x: centre(x, across, width),
    y: centre(y, down, height),
  }));
};
