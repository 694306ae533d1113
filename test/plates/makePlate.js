import { drawPlate } from "./drawPlate.js";
import { photograph } from "./photograph.js";
import { createRandom } from "./random.js";
import { MAKERS } from "./wording.js";

/** How each kind of photo differs from a handheld one in fair light. */
export const CONDITIONS = {
  handheld: () => ({}),
  tilted: ({ pick }) => ({ degrees: pick([-30, 30]), fill: 0.6, yaw: pick([-0.4, 0.4]) }),
  sideways: ({ pick, between }) => ({ degrees: pick([90, 270]) + between(-6, 6), fill: 0.62 }),
  upsideDown: ({ between }) => ({ degrees: between(170, 190) }),
  curved: ({ between }) => ({ wrap: between(1.4, 2.1) }),
  dark: () => ({ light: 0.18, grain: 9 }),
  glare: () => ({ glare: 0.93 }),
  blurred: () => ({ blur: 1.9 }),
  stamped: () => ({ isStamped: true, glare: 0.3 }),
  byAWarning: () => ({ width: 1800, height: 2400, fill: 0.46, hasWarning: true }),
  lowResolution: () => ({ width: 800, height: 600, fill: 0.8, blur: 0.55 }),
  smallIn12MP: ({ between }) => ({
    width: 4032,
    height: 3024,
    fill: between(0.17, 0.26),
    x: between(0.25, 0.75),
    y: between(0.25, 0.75),
  }),
};

/** Half of the plates carry no code, as with real ones. */
const CODES = ["none", "none", "none", "none", "both", "serial", "DataMatrix", "QRCode"];

const handheld = ({ between, pick }) => ({
  width: 1600,
  height: 1200,
  x: between(0.47, 0.53),
  y: between(0.47, 0.53),
  fill: between(0.62, 0.78),
  degrees: between(-6, 6),
  yaw: between(-0.2, 0.2),
  pitch: between(-0.2, 0.2),
  light: between(0.75, 1),
  glare: between(0, 0.4),
  blur: between(0.6, 1.1),
  grain: 12,
  isInverted: pick([false, false, false, true]),
});

/** A generated `photo` of a rating plate, with the `brand`, `model` and `serial` that it shows. */
export const makePlate = async (seed, { condition = "handheld", codes } = {}) => {
  const random = createRandom(`${condition}:${seed}`);
  const [brand, model, serial] = random.pick(MAKERS).map(random.fill);
  const shot = { ...handheld(random), ...CONDITIONS[condition](random) };
  const facts = { brand, model, serial, codes: codes ?? random.pick(CODES) };
  const photo = await photograph(await drawPlate(random, facts, shot), shot);
  return { photo, brand, model, serial };
};
