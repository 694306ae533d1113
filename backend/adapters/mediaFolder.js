import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { createJournal } from "./journal.js";

/** Files under server-made names. A name is written once, before any row refers to it. */
export const createMediaFolder = (root) => {
  const pathOf = (name) => path.join(root, name.slice(0, 2), name);
  return {
    put: async (name, bytes) => {
      await mkdir(path.dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true, mode: 0o600 });
    },
    read: (name) => readFile(pathOf(name)),
    stream: async (name) => (await open(pathOf(name))).createReadStream(),
    remove: (name) => rm(pathOf(name), { force: true }),
    journal: createJournal(path.join(root, "journal")),
  };
};
