import sharp from "sharp";

// Jest's sandbox makes each use of a global slow, and these run for every pixel.
const { asin, cos, exp, floor, sin } = Math;

const BACKDROP = 110;

/** Stamped letters have no ink, only a lit edge and a shaded one. */
const RELIEF = {
  width: 3,
  height: 3,
  kernel: [-2, -1, 0, -1, 1, 1, 0, 1, 2],
  scale: 6,
  offset: 120,
};

const greys = (image) => image.greyscale().raw().toBuffer({ resolveWithObject: true });

const surface = async (svg, width, { isStamped, isInverted }) => {
  const flat = sharp(await sharp(Buffer.from(svg)).removeAlpha().png().toBuffer());
  const finished = isStamped ? flat.blur(0.8).convolve(RELIEF) : flat.negate(Boolean(isInverted));
  return greys(sharp(await finished.toBuffer()).resize(Math.round(width)));
};

/** For a point of the frame, in plate widths from the plate's centre, the point of the plate. */
const projection = ({ degrees, yaw, pitch, wrap }) => {
  const [ux, uy] = [cos, sin].map((wave) => wave((degrees * Math.PI) / 180));
  return (x, y) => {
    const along = x * ux + y * uy;
    const down = y * ux - x * uy;
    const depth = Math.max(0.01, 1 + yaw * along + pitch * down);
    if (!wrap) return { u: along / depth, v: down / depth };
    const turn = asin((along / depth) * wrap);
    return { u: turn / wrap, v: down / depth + (0.3 * (1 - cos(turn))) / wrap };
  };
};

/** A JPEG of a plate as a phone would see it under the given conditions. */
export const photograph = async (svg, shot) => {
  const { width, height, light, glare } = shot;
  const span = shot.fill * width;
  const { data, info } = await surface(svg, 2 * span, shot);
  const project = projection(shot);
  const frame = new Uint8ClampedArray(width * height);
  for (let i = 0; i < frame.length; i++) {
    const { u, v } = project(
      ((i % width) - shot.x * width) / span,
      (floor(i / width) - shot.y * height) / span,
    );
    const column = floor((u + 0.5) * info.width);
    const row = floor(v * info.width + info.height / 2);
    const isOnPlate = column >= 0 && column < info.width && row >= 0 && row < info.height;
    const grey = isOnPlate ? 35 + 0.72 * data[row * info.width + column] : BACKDROP;
    const shine = isOnPlate ? glare * exp(-14 * ((u + 0.1) ** 2 + (v + 0.05) ** 2)) : 0;
    const grain = ((sin(i) * 43758.5453) % 1) * shot.grain;
    frame[i] = (grey + (255 - grey) * shine) * light + grain;
  }
  return sharp(frame, { raw: { width, height, channels: 1 } })
    .blur(shot.blur)
    .jpeg({ quality: 70 })
    .toBuffer();
};
