import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

const WEIGHTS = [400, 700];

// Where two subsets hold a character, the later one is used.
const FONTS = [
  {
    family: "Noto Sans",
    id: "noto-sans",
    subsets: ["cyrillic-ext", "cyrillic", "greek", "vietnamese", "latin-ext", "latin"],
  },
  { family: "Noto Sans Arabic", id: "noto-sans-arabic", subsets: ["arabic"] },
];

const fontFace = async ({ family, id }, subset, weight) => {
  const file = require.resolve(`@fontsource/${id}/files/${id}-${subset}-${weight}-normal.woff2`);
  return `@font-face {
    font-family: "${family}";
    font-weight: ${weight};
    src: url(data:font/woff2;base64,${await readFile(file, "base64")});
    unicode-range: ${require(`@fontsource/${id}/unicode.json`)[subset]};
  }`;
};

/** CSS that carries its own fonts, so that a PDF does not depend on those the server has. */
export const loadFontCss = async () => {
  const faces = FONTS.flatMap((font) =>
    font.subsets.flatMap((subset) => WEIGHTS.map((weight) => fontFace(font, subset, weight))),
  );
  return (await Promise.all(faces)).join("\n");
};
