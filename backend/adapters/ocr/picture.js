import { invalid } from "@tendbook/domain/errors/refusal.js";
import sharp from "sharp";
import { openImage } from "../images.js";

// A picture is `{ data, width, height }`, with one grey byte for each pixel.

const LONGEST_SIDE = 4096;
const MAX_SAMPLES = 3;
const MAX_PRESHRINK_SCALE = 2 / 3;
const MIDDLE_GREY = 128;
const SHARPENING = { sigma: 2, amount: 2 };
const LOCAL_CONTRAST = { sigma: 16, deviation: 40, maxGain: 4 };

const toPicture = async (image) => {
  const { data, info } = await image
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
};

export const decodePicture = (source) =>
  toPicture(
    openImage(source, { autoOrient: true })
      .flatten({ background: "white" })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true }),
  ).catch(() => {
    throw invalid("image_damaged");
  });

const toImage = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 1 } });

const blurPicture = (picture, sigma) => toPicture(toImage(picture).blur(sigma));

/** Returns a picture whose pixel at each `index` is `getGrey(index)`. */
const mapPixels = (picture, getGrey) => {
  const data = new Uint8ClampedArray(picture.data.length);
  for (let index = 0; index < data.length; index++) data[index] = getGrey(index);
  return { ...picture, data };
};

export const wholeOf = ({ width, height }) => ({
  x: width / 2,
  y: height / 2,
  width,
  height,
  angle: 0,
});

const clamp = (value, max) => (value < 0 ? 0 : value > max ? max : value);

/** Adds the greys at the points `xs` and `ys`, moved by `shift`, to `sums`, by bilinear sampling. */
const addSamples = ({ data, width, height }, { xs, ys }, shift, sums) => {
  const [maxX, maxY] = [width - 1, height - 1];
  const [shiftX, shiftY] = [shift.x - 0.5, shift.y - 0.5];
  for (let index = 0; index < sums.length; index++) {
    const x = clamp(xs[index] + shiftX, maxX);
    const y = clamp(ys[index] + shiftY, maxY);
    const fx = x - (x | 0);
    const fy = y - (y | 0);
    const above = (y | 0) * width + (x | 0);
    const below = fy > 0 ? above + width : above;
    const right = fx > 0 ? 1 : 0;
    const top = data[above] + (data[above + right] - data[above]) * fx;
    const bottom = data[below] + (data[below + right] - data[below]) * fx;
    sums[index] += top + (bottom - top) * fy;
  }
};

const writeMeans = (sums, samples, pixels) => {
  for (let index = 0; index < pixels.length; index++) {
    let sum = 0;
    for (let sample = 0; sample < samples; sample++) sum += sums[index * samples + sample];
    pixels[index] = sum / (samples * samples);
  }
};

/**
 * What lies in `box`, turned level and scaled to `width` by `height`. A box with a `sag` is
 * curved, with its ends that far below its middle, and comes out straight. A box with a `slant` is
 * sheared by that ratio, and comes out upright.
 */
export const cutOut = (picture, box, width, height) => {
  const { x, y, sag = 0, slant = 0 } = box;
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Several samples for each pixel, so that thin strokes survive shrinking.
  const samples = Math.max(1, Math.min(MAX_SAMPLES, Math.round(box.height / height)));
  const [columnCount, rowCount] = [width * samples, height * samples];
  // Each row of samples is the middle one, shifted.
  const middleRow = { xs: new Float64Array(columnCount), ys: new Float64Array(columnCount) };
  for (let column = 0; column < columnCount; column++) {
    const fraction = (column + 0.5) / columnCount - 0.5;
    const along = fraction * box.width;
    const down = 4 * sag * fraction * fraction;
    middleRow.xs[column] = x + along * cos - down * sin;
    middleRow.ys[column] = y + along * sin + down * cos;
  }
  const data = new Uint8ClampedArray(width * height);
  const sums = new Float64Array(columnCount);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let sample = 0; sample < samples; sample++) {
      const level = ((row * samples + sample + 0.5) / rowCount - 0.5) * box.height;
      const shift = { x: level * (slant * cos - sin), y: level * (slant * sin + cos) };
      addSamples(picture, middleRow, shift, sums);
    }
    writeMeans(sums, samples, data.subarray(row * width, (row + 1) * width));
  }
  return { data, width, height };
};

export const shrinkPicture = (picture, scale) => {
  const size = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  return toPicture(toImage(picture).resize(...size, { fit: "fill", kernel: "linear" }));
};

/** Like `cutOut` for a large, straight `area`, which sharp shrinks faster than sampling would. */
export const cutOutArea = async (picture, area, width, height) => {
  const scale = height / area.height;
  if (scale > MAX_PRESHRINK_SCALE) return cutOut(picture, area, width, height);
  const shrunk = await shrinkPicture(picture, scale);
  const x = (area.x * shrunk.width) / picture.width;
  const y = (area.y * shrunk.height) / picture.height;
  return cutOut(shrunk, { x, y, width, height, angle: area.angle }, width, height);
};

// sharp's own `sharpen` and `clahe` take several times as long as the next two.

export const sharpenPicture = async (picture) => {
  const { data } = picture;
  const { data: means } = await blurPicture(picture, SHARPENING.sigma);
  const sharpened = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index++) {
    sharpened[index] = data[index] + SHARPENING.amount * (data[index] - means[index]);
  }
  return { ...picture, data: sharpened };
};

/** Evens out glare and shadow, and brings up letters that are only stamped. */
export const withLocalContrast = async (picture) => {
  const { data } = picture;
  const { sigma, deviation, maxGain } = LOCAL_CONTRAST;
  const { data: means } = await blurPicture(picture, sigma);
  const differences = mapPixels(picture, (i) => Math.abs(data[i] - means[i]));
  const { data: deviations } = await blurPicture(differences, sigma);
  const getGain = (i) => Math.min(maxGain, deviation / deviations[i]);
  return mapPixels(picture, (i) => MIDDLE_GREY + getGain(i) * (data[i] - means[i]));
};

/** Returns the grey that each of `shares` of the pixels in `data` are darker than. */
const findQuantiles = (data, shares) => {
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index++) counts[data[index]]++;
  let total = 0;
  const cumulativeCounts = counts.map((count) => (total += count));
  return shares.map((share) => cumulativeCounts.findIndex((count) => count > share * data.length));
};

/** Stretches the greys to run from black to white, which rescues dark and washed-out print. */
export const withFullContrast = (picture) => {
  const [dark, light] = findQuantiles(picture.data, [0.005, 0.995]);
  const gain = 255 / Math.max(24, light - dark);
  const greys = new Uint8ClampedArray(256).map((_, grey) => (grey - dark) * gain);
  const data = new Uint8ClampedArray(picture.data);
  for (let index = 0; index < data.length; index++) data[index] = greys[data[index]];
  return { ...picture, data };
};

export const withHalfContrast = (picture) =>
  mapPixels(picture, (index) => (picture.data[index] + MIDDLE_GREY) / 2);
