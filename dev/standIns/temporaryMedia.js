import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createMediaFolder } from "@tendbook/backend/adapters/mediaFolder.js";

/** A media folder that is deleted when the server closes. */
export const createTemporaryMedia = async () => {
  const root = await mkdtemp(path.join(tmpdir(), "tendbook-media-"));
  return {
    ...createMediaFolder(root),
    root,
    close: () => rm(root, { recursive: true, force: true }),
  };
};
