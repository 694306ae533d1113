import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { CAPTIONS, DECOYS, RATINGS, SMALL_PRINT, WARNINGS } from "./wording.js";

const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

const WIDTH = 1400;
const FONTS = ["Liberation Sans", "Liberation Sans Narrow", "Liberation Mono", "Liberation Serif"];

const text = (x, y, size, words) => `<text x="${x}" y="${y}" font-size="${size}">${words}</text>`;

const cell = (x, y, width, height) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="black" stroke-width="2"/>`;

const code = async (x, y, content, format) => {
  const { data, width } = (await writeBarcode(content, { format })).symbol;
  const isLinear = format.startsWith("Code");
  const [across, down] = isLinear ? [2.6, 44] : [5, 5];
  const modules = [...(isLinear ? data.subarray(0, width) : data)].map((grey, i) =>
    grey ? "" : `M${i % width} ${Math.floor(i / width)}h1v1h-1z`,
  );
  return `<path transform="translate(${x} ${y}) scale(${across} ${down})" d="${modules.join("")}"/>`;
};

/** Each places the model (0) or the serial (1), and says where its barcode would go. */
const LAYOUTS = {
  inline: (i, caption, value, size) => ({
    svg: text(40, 40 + i * 110, size, `${caption} ${value}`),
    codeAt: [40, 54 + i * 110],
  }),
  columns: (i, caption, value, size) => ({
    svg: text(40, 90 + i * 46, 24, caption) + text(470, 96 + i * 46, size, value),
    codeAt: [470, 10 + i * 146],
  }),
  cramped: (i, caption, value, size) => ({
    svg: text(40, 100 + i * size * 0.95, size, `${caption} ${value}`),
    codeAt: [40, 10 + i * 140],
  }),
  overprinted: (i, caption, value, size) => ({
    svg: text(40, 76 + i * 40, 24, caption) + text(470, 98 + i * 40, size, value),
    codeAt: [470, 10 + i * 146],
  }),
  table: (i, caption, value, size) => ({
    svg:
      cell(30 + i * 670, 10, 670, 160) +
      text(60 + i * 670, 38, 20, caption) +
      text(60 + i * 670, 84, size, value),
    codeAt: [70 + i * 670, 104],
  }),
  oneRow: (i, caption, value) => ({
    svg: text(40 + i * 640, 70, 26, `${caption} ${value}`),
    codeAt: [40 + i * 640, 90],
  }),
  underBars: (i, caption, value) => ({
    svg: text(40, 36 + i * 104, 24, caption) + text(500, 80 + i * 104, 26, value),
    codeAt: [470, 10 + i * 104],
  }),
};

const identity = async (random, { model, serial, codes }) => {
  const names = Object.keys(LAYOUTS).filter((name) => name !== "underBars" || codes === "both");
  const layout = LAYOUTS[random.pick(names)];
  const [captions, size] = [random.pick(CAPTIONS), random.between(26, 40)];
  const parts = [model, serial].map(async (value, i) => {
    const { svg, codeAt } = layout(i, captions[i], value, size);
    const hasBars = codes === "both" || (codes === "serial" && i === 1);
    return svg + (hasBars ? await code(...codeAt, value, "Code128") : "");
  });
  return { svg: (await Promise.all(parts)).join(""), height: 215 };
};

const heading = async (random, { brand, model, serial, codes }) => {
  const content = {
    DataMatrix: `${model}\x1d${serial}`,
    QRCode: `https://example.com/r?${new URLSearchParams({ M: model, S: serial })}`,
  }[codes];
  const words = text(40, 90, 60, brand) + text(660, 130, 28, random.fill(random.pick(DECOYS)));
  return { svg: words + (content ? await code(1170, 8, content, codes) : ""), height: 200 };
};

const ratings = (random) => {
  const rows = random.pick([1, 3, 6, 10]);
  const cells = Array.from({ length: rows * 4 }, (_, i) => {
    const [x, y] = [30 + (i % 4) * 335, Math.floor(i / 4) * 40];
    return cell(x, y, 335, 40) + text(x + 8, y + 29, 24, random.fill(random.pick(RATINGS)));
  });
  return { svg: cells.join(""), height: rows * 40 + 10 };
};

const smallPrint = (random) => {
  const lines = Array.from({ length: random.pick([1, 3, 7]) }, (_, i) =>
    text(40, 26 + i * 28, 22, random.fill(random.pick(SMALL_PRINT))),
  );
  return { svg: lines.join(""), height: lines.length * 28 + 14 };
};

/** A sticker in larger print than the plate's, with more of it than there is time to read. */
const warning = (random) => {
  const lines = Array.from({ length: 26 }, (_, i) =>
    text(40, 60 + i * 64, 52, random.pick(WARNINGS)),
  );
  return { svg: lines.join(""), height: 1850 };
};

/** A flat plate, black on white, as SVG. The model and serial may be above or below the ratings. */
export const drawPlate = async (random, facts, { hasWarning }) => {
  const blocks = [await heading(random, facts), ratings(random), smallPrint(random)];
  blocks.splice(random.pick([1, 1, 2, 3]), 0, await identity(random, facts));
  if (hasWarning) blocks.unshift(warning(random));
  const top = (index) => blocks.slice(0, index).reduce((sum, { height }) => sum + height, 20);
  const body = blocks.map(({ svg }, i) => `<g transform="translate(0 ${top(i)})">${svg}</g>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${top(blocks.length) + 20}"
    font-family="${random.pick(FONTS)}, sans-serif" font-weight="${random.pick(["normal", "bold"])}">
    <rect width="100%" height="100%" fill="white"/>${body.join("")}</svg>`;
};
