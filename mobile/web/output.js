import { readdirSync } from "node:fs";
import { join } from "node:path";

export const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist/web");

/** Returns the absolute path of every file under `directory`. */
export const listFiles = (directory) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
