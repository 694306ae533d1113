import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { listFiles, OUTPUT_DIRECTORY } from "./output.js";

const toUrlPath = (path) => `/app/${relative(OUTPUT_DIRECTORY, path).replaceAll("\\", "/")}`;

export const writeServiceWorker = () => {
  const paths = listFiles(OUTPUT_DIRECTORY);
  const hash = createHash("sha256");
  for (const path of paths) hash.update(readFileSync(path));

  const build = { name: hash.digest("hex"), files: paths.map(toUrlPath) };
  const source = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
  writeFileSync(
    join(OUTPUT_DIRECTORY, "serviceWorker.js"),
    `const BUILD = ${JSON.stringify(build)};\n${source}`,
  );
};
