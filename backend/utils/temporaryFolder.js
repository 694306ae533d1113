import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Runs `work(folder)` in a folder that only this server can read, then deletes the folder. */
export const withTemporaryFolder = async (work) => {
  const folder = await mkdtemp(path.join(tmpdir(), "tendbook-work-"));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
