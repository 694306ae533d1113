import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { listDirectory, removeIfStale } from "./staleFiles.js";

const PREFIX = "tendbook-work-";

/** Runs `work(folder)` in a folder that only this server can read, then deletes the folder. */
export const withTemporaryFolder = async (work) => {
  const folder = await mkdtemp(path.join(tmpdir(), PREFIX));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};

/** Removes the folders of processes that died during their work. */
export const sweepTemporaryFolders = async () => {
  for (const name of await listDirectory(tmpdir())) {
    if (name.startsWith(PREFIX)) await removeIfStale(path.join(tmpdir(), name));
  }
};
