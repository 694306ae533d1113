import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { listDirectory, removeIfStale } from "../utils/staleFiles.js";
import { createJournal } from "./journal.js";

const SHARD_NAME = /^[\da-f]{2}$/;

/** Files under server-made names. A name is written once, before any row refers to it. */
export const createMediaFolder = (root) => {
  const pathOf = (name) => path.join(root, name.slice(0, 2), name);
  return {
    getPath: pathOf,
    /** `bytes` may be a stream. */
    put: async (name, bytes) => {
      await mkdir(path.dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true, mode: 0o600 });
    },
    read: (name) => readFile(pathOf(name)),
    stream: async (name) => (await open(pathOf(name))).createReadStream(),
    remove: (name) => rm(pathOf(name), { force: true }),
    removeIfStale: (name) => removeIfStale(pathOf(name)),
    /** Yields the names of all files, one directory's at a time. */
    async *listByShard() {
      for (const shard of await listDirectory(root)) {
        if (SHARD_NAME.test(shard)) yield listDirectory(path.join(root, shard));
      }
    },
    journal: createJournal(path.join(root, "journal")),
  };
};
