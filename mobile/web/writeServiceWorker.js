import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";

const OUTPUT = new URL("../dist/web/", import.meta.url);

const names = readdirSync(OUTPUT, { recursive: true })
  .map((name) => name.replaceAll("\\", "/"))
  .filter((name) => statSync(new URL(name, OUTPUT)).isFile());

const hash = createHash("sha256");
for (const name of names) hash.update(readFileSync(new URL(name, OUTPUT)));

const build = { name: hash.digest("hex"), files: names.map((name) => `/app/${name}`) };
const source = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
writeFileSync(
  new URL("serviceWorker.js", OUTPUT),
  `const BUILD = ${JSON.stringify(build)};\n${source}`,
);
