import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { defaultIfMissing, listDirectory, removeIfStale } from "../utils/staleFiles.js";

const EXTENSION = ".json";

/**
 * Facts that a database restore must not roll back, as JSON values under server-made keys. Each is
 * a file of its own that never changes, so copying an older backup over `root` loses none.
 */
export const createJournal = (root) => {
  const getPath = (topic, key) => path.join(root, topic, key + EXTENSION);
  return {
    write: async (topic, key, value) => {
      const temporaryPath = path.join(root, topic, randomUUID());
      await mkdir(path.dirname(temporaryPath), { recursive: true, mode: 0o700 });
      await writeFile(temporaryPath, JSON.stringify(value), { flush: true, mode: 0o600 });
      await rename(temporaryPath, getPath(topic, key));
    },
    remove: (topic, key) => rm(getPath(topic, key), { force: true }),
    /** Resolves to null if `key` was never written. */
    read: (topic, key) =>
      readFile(getPath(topic, key), "utf8").then(JSON.parse, defaultIfMissing(null)),
    /** Resolves to the topic's keys, sorted. */
    listKeys: async (topic) => {
      const names = await listDirectory(path.join(root, topic));
      return names
        .filter((name) => name.endsWith(EXTENSION))
        .map((name) => path.basename(name, EXTENSION))
        .sort();
    },
    /** Removes the temporary files of writes that failed. */
    sweepFragments: async () => {
      for (const topic of await listDirectory(root)) {
        for (const name of await listDirectory(path.join(root, topic))) {
          if (!name.endsWith(EXTENSION)) await removeIfStale(path.join(root, topic, name));
        }
      }
    },
  };
};
