import { invalid } from "@tendbook/domain/errors/refusal.js";
import sharp from "sharp";
import { openImage } from "../images.js";

// A picture is `{ data, width, height }`, with one grey byte for each pixel.

const LONGEST_SIDE = 4096;
const MAX_SAMPLES = 3;
const MIDDLE_GREY = 128;
const SHARPENING = { sigma: 2, amount: 2 };
const LOCAL_CONTRAST = { sigma: 16, deviation: 40, maxGain: 4 };

const toPicture = async (image) => {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

export const decodePicture = (bytes) =>
  toPicture(
    openImage(bytes, { autoOrient: true })
      .flatten({ background: "white" })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true }),
  ).catch(() => {
    throw invalid("image_damaged");
  });

const blurPicture = ({ data, width, height }, sigma) =>
  toPicture(sharp(data, { raw: { width, height, channels: 1 } }).blur(sigma));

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

const greyAt = ({ data, width, height }, atX, atY) => {
  const x = Math.max(0, Math.min(width - 1, atX - 0.5));
  const y = Math.max(0, Math.min(height - 1, atY - 0.5));
  const fx = x - (x | 0);
  const fy = y - (y | 0);
  const above = (y | 0) * width + (x | 0);
  const below = fy ? above + width : above;
  const right = fx ? 1 : 0;
  const top = data[above] + (data[above + right] - data[above]) * fx;
  const bottom = data[below] + (data[below + right] - data[below]) * fx;
  return top + (bottom - top) * fy;
};

const getNearestGrey = ({ data, width, height }, x, y) =>
  data[Math.max(0, Math.min(height - 1, y | 0)) * width + Math.max(0, Math.min(width - 1, x | 0))];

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
  const [middleXs, middleYs] = [new Float64Array(columnCount), new Float64Array(columnCount)];
  for (let column = 0; column < columnCount; column++) {
    const fraction = (column + 0.5) / columnCount - 0.5;
    const [along, down] = [fraction * box.width, 4 * sag * fraction * fraction];
    middleXs[column] = x + along * cos - down * sin;
    middleYs[column] = y + along * sin + down * cos;
  }
  const sums = new Float32Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    const start = Math.floor(row / samples) * width;
    const level = ((row + 0.5) / rowCount - 0.5) * box.height;
    const shiftX = level * (slant * cos - sin);
    const shiftY = level * (slant * sin + cos);
    for (let index = 0, column = 0; index < width; index++) {
      let sum = 0;
      for (const end = column + samples; column < end; column++) {
        const sampleX = middleXs[column] + shiftX;
        const sampleY = middleYs[column] + shiftY;
        // The mean of this many samples needs no interpolation.
        sum +=
          samples === MAX_SAMPLES
            ? getNearestGrey(picture, sampleX, sampleY)
            : greyAt(picture, sampleX, sampleY);
      }
      sums[start + index] += sum / (samples * samples);
    }
  }
  return { data: new Uint8ClampedArray(sums), width, height };
};

// sharp's own `sharpen` and `clahe` take several times as long as the next two.

export const sharpenPicture = async (picture) => {
  const { data } = picture;
  const { data: means } = await blurPicture(picture, SHARPENING.sigma);
  return mapPixels(picture, (i) => data[i] + SHARPENING.amount * (data[i] - means[i]));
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
  const data = new Uint8ClampedArray(picture.data);
  for (let index = 0; index < data.length; index++) data[index] = (data[index] - dark) * gain;
  return { ...picture, data };
};
