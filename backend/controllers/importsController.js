import { promisify } from "node:util";
import { MAX_ARCHIVE_BYTES } from "@tendbook/domain/features/imports/limits.js";
import { importOptions } from "@tendbook/domain/features/imports/options.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { upload } from "../middleware/upload.js";
import { importSheet, previewSheet } from "../services/imports/imports.js";
import { withTemporaryFolder } from "../utils/temporaryFolder.js";

/** Room for every option, and for a decision on each row of the longest sheet. */
const FIELD_LIMITS = { fields: 30, fieldSize: 1024 ** 2 };

const withSheet = (service) => async (req, res) => {
  const reply = await withTemporaryFolder(async (folder) => {
    await promisify(upload(MAX_ARCHIVE_BYTES, folder, FIELD_LIMITS))(req, res);
    const { path, size } = req.file;
    return service(req.parts, req.viewer, { path, size }, parse(importOptions, req.body));
  });
  res.json(reply);
};

export const preview = withSheet(previewSheet);

export const save = withSheet(importSheet);
