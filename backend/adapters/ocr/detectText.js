import { offset, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { runDetector } from "./models.js";
import { cutOutArea, withFullContrast } from "./picture.js";

const TEXT_CHANCE = 0.25;
const LINE_CHANCE = 0.45;
/** The model marks a shrunken core of each line; this is PP-OCR's ratio for growing it back. */
const REGROWTH = 1.6;
const LONGEST_SIDE = 2048;

const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;

/** Clears the pixels of `mask` that are connected to `seed`, and returns their indexes. */
const floodFill = (mask, width, seed) => {
  const indexes = [];
  const visitPixel = (index) => {
    if (!mask[index]) return;
    mask[index] = 0;
    indexes.push(index);
  };
  visitPixel(seed);
  for (const index of indexes) {
    if (index % width) visitPixel(index - 1);
    if ((index + 1) % width) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index + width < mask.length) visitPixel(index + width);
  }
  return indexes;
};

/** The groups of touching pixels that the model took for text. */
const blobsIn = (chances, width) => {
  const isOpen = new Uint8Array(chances.length);
  for (let at = 0; at < chances.length; at++) isOpen[at] = chances[at] > TEXT_CHANCE ? 1 : 0;
  const blobs = [];
  for (let seed = isOpen.indexOf(1); seed >= 0; seed = isOpen.indexOf(1, seed)) {
    const pixels = floodFill(isOpen, width, seed);
    if (pixels.length < 12 || mean(pixels, (at) => chances[at]) < LINE_CHANCE) continue;
    blobs.push(pixels.map((at) => ({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 })));
  }
  return blobs;
};

const extent = (numbers) => {
  const low = numbers.reduce((a, b) => Math.min(a, b));
  const high = numbers.reduce((a, b) => Math.max(a, b));
  return { middle: (low + high) / 2, length: high - low };
};

const axisOf = (points) => {
  const [x, y] = [mean(points, (p) => p.x), mean(points, (p) => p.y)];
  const skew = mean(points, (p) => 2 * (p.x - x) * (p.y - y));
  const spread = mean(points, (p) => (p.x - x) ** 2 - (p.y - y) ** 2);
  return { x, y, angle: Math.atan2(skew, spread) / 2 };
};

/** The box along a blob's axis, bent by the parabola that fits it best. */
const boxAround = (points, pixel) => {
  const axis = axisOf(points);
  const places = points.map((point) => offset(axis, point));
  const along = extent(places.map((place) => place.along));
  const width = along.length + pixel;
  const bow = (place) => ((2 * (place.along - along.middle)) / width) ** 2;
  const meanBow = mean(places, bow);
  const thickness = (points.length * pixel ** 2) / width;
  const sag =
    width > 6 * thickness
      ? mean(places, (p) => (bow(p) - meanBow) * p.down) /
        mean(places, (p) => (bow(p) - meanBow) ** 2)
      : 0;
  const margin = (REGROWTH * width * thickness) / (width + thickness);
  return {
    ...pointIn(axis, along.middle, -sag * meanBow),
    width: width + margin,
    height: thickness + margin,
    angle: axis.angle,
    sag,
  };
};

/**
 * The boxes of the lines of text in `area` of the picture, which is looked at with about `pixels`
 * pixels after `enhance`. A box may be upside down, and its `pixel` is the size of the view's pixels.
 */
export const detectText = async (picture, area, pixels, enhance = withFullContrast) => {
  const pixel = Math.max(
    Math.sqrt((area.width * area.height) / pixels),
    Math.max(area.width, area.height) / LONGEST_SIDE,
  );
  const [width, height] = [area.width, area.height].map(
    (side) => Math.ceil(side / pixel / 32) * 32,
  );
  const view = { ...area, width: width * pixel, height: height * pixel };
  const { data } = await runDetector(await enhance(await cutOutArea(picture, view, width, height)));
  const inPicture = ({ x, y }) => pointIn(view, (x - width / 2) * pixel, (y - height / 2) * pixel);
  return blobsIn(data, width).map((blob) => ({ ...boxAround(blob.map(inPicture), pixel), pixel }));
};
