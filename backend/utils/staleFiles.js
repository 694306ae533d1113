import { lstat, readdir, rm } from "node:fs/promises";
import { DAY } from "@tendbook/domain/utils/dates.js";

/** No write takes this long, so whatever is unfinished by then has failed. */
const STALE_AFTER_MS = DAY;

export const defaultIfMissing = (defaultValue) => (error) => {
  if (error.code === "ENOENT") return defaultValue;
  throw error;
};

export const listDirectory = (directory) => readdir(directory).catch(defaultIfMissing([]));

/** Removes the file or directory at `target`, if it is this user's and unchanged for a day. */
export const removeIfStale = async (target) => {
  const stats = await lstat(target).catch(defaultIfMissing(null));
  const isStale = stats?.uid === process.getuid() && Date.now() - stats.mtimeMs > STALE_AFTER_MS;
  if (isStale) await rm(target, { recursive: true, force: true });
};
