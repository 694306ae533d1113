import QRCode from "qrcode";

/** Scanners need this many blank modules around a code. */
const QUIET_ZONE = 4;

// A quarter of a code may be scuffed. A random token needs no search for the best mask.
const OPTIONS = { errorCorrectionLevel: "Q", maskPattern: 2 };

/** A QR code as an SVG's `viewBox` and one `path`, to fill dark on a light ground. */
export const drawQrCode = (text) => {
  const { size, data } = QRCode.create(text, OPTIONS).modules;
  const rows = Array.from({ length: size }, (_, y) => {
    const runs = data
      .slice(y * size, (y + 1) * size)
      .join("")
      .matchAll(/1+/g);
    return [...runs].map(({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`);
  });
  const side = size + 2 * QUIET_ZONE;
  return { viewBox: `-${QUIET_ZONE} -${QUIET_ZONE} ${side} ${side}`, path: rows.flat().join("") };
};
