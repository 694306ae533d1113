import { createHash } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import subsetFont from "subset-font";
import { listFiles, OUTPUT_DIRECTORY } from "./output.js";

const FONT_NAME = "MaterialCommunityIcons";

const CODE_POINTS = createRequire(import.meta.url)(
  `@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/${FONT_NAME}.json`,
);

const listScripts = (directory) => listFiles(directory).filter((path) => path.endsWith(".js"));

/** An icon counts as used if its whole name is a string literal in `src/`. */
const listUsedGlyphs = () =>
  listScripts(join(import.meta.dirname, "../src"))
    .flatMap((path) => readFileSync(path, "utf8").match(/(?<=")[a-z\d-]+(?=")/g) ?? [])
    .filter((name) => Object.hasOwn(CODE_POINTS, name))
    .map((name) => String.fromCodePoint(CODE_POINTS[name]));

/** Replaces the exported font of 7,000 icons by one with those that the app uses. */
export const subsetIconFont = async () => {
  const fontPath = listFiles(OUTPUT_DIRECTORY).find((path) => basename(path).startsWith(FONT_NAME));
  const subset = await subsetFont(readFileSync(fontPath), listUsedGlyphs().join(""), {
    targetFormat: "woff2",
  });
  // Browsers cache assets forever, so the name must change with the content.
  const subsetName = `${FONT_NAME}.${createHash("md5").update(subset).digest("hex")}.woff2`;
  writeFileSync(join(dirname(fontPath), subsetName), subset);
  rmSync(fontPath);
  for (const path of listScripts(OUTPUT_DIRECTORY))
    writeFileSync(path, readFileSync(path, "utf8").replaceAll(basename(fontPath), subsetName));
};
