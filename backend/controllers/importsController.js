import { MAX_ARCHIVE_BYTES } from "@tendbook/domain/features/imports/limits.js";
import { importOptions } from "@tendbook/domain/features/imports/options.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { withUpload } from "../middleware/upload.js";
import { importSheet, previewSheet } from "../services/imports/imports.js";

/** Room for every option, and for a decision on each row of the longest sheet. */
const FIELD_LIMITS = { fields: 30, fieldSize: 1024 ** 2 };

const withSheet = (service) => {
  const sendResult = async ({ parts, viewer, body, file: { path, size } }, res) =>
    res.json(await service(parts, viewer, { path, size }, parse(importOptions, body)));
  return withUpload(MAX_ARCHIVE_BYTES, sendResult, FIELD_LIMITS);
};

export const preview = withSheet(previewSheet);

export const save = withSheet(importSheet);
