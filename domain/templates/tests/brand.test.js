import { DARK, LIGHT } from "../brand.js";

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

const toLinear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);

const getLuminance = (color) =>
  color
    .match(/\w\w/g)
    .reduce(
      (sum, hex, index) => sum + CHANNEL_WEIGHTS[index] * toLinear(parseInt(hex, 16) / 255),
      0,
    );

/** WCAG's contrast ratio of two "#RRGGBB" colours. */
const getContrast = (...colors) => {
  const levels = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

describe.each(Object.entries({ LIGHT, DARK }))("the %s palette", (name, palette) => {
  test.each([
    ...["text", "muted", "link", "onTint"].flatMap((ink) =>
      ["page", "card", "tint"].map((ground) => [ink, ground]),
    ),
    ...["accent", "success", "warning", "danger"].map((ink) => [ink, `${ink}Tint`]),
  ])("has legible %s on %s", (ink, ground) =>
    expect(getContrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5),
  );

  test("has a tint that shows a selected row on its card", () =>
    expect(getContrast(palette.tint, palette.card)).toBeGreaterThan(1.15));
});
