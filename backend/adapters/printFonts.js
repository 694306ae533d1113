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

const loadFace = async ({ family, id }, subset, weight) => {
  const file = require.resolve(`@fontsource/${id}/files/${id}-${subset}-${weight}-normal.woff2`);
  return {
    family,
    source: `url(data:font/woff2;base64,${await readFile(file, "base64")})`,
    descriptors: { weight, unicodeRange: require(`@fontsource/${id}/unicode.json`)[subset] },
  };
};

/** Returns the arguments of each `FontFace`, so that a PDF does not depend on the server's fonts. */
export const loadFontFaces = () =>
  Promise.all(
    FONTS.flatMap((font) =>
      font.subsets.flatMap((subset) => WEIGHTS.map((weight) => loadFace(font, subset, weight))),
    ),
  );
