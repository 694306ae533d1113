import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import {
  MAX_ARCHIVE_BYTES,
  MAX_SHEET_BYTES,
  MAX_SHEET_MB,
} from "@tendbook/domain/features/imports/limits.js";
import { importOptions } from "@tendbook/domain/features/imports/options.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { withUpload } from "../middleware/upload.js";
import { importSheet, previewSheet } from "../services/imports/imports.js";

/** Room for every option, and for a decision on each row of the longest sheet. */
const FIELD_LIMITS = { fields: 30, fieldSize: 1024 ** 2 };

const MAX_SHEET_REQUEST_BYTES = MAX_SHEET_BYTES + 5 * FIELD_LIMITS.fieldSize;

/** Only a Homebox export may be larger than a spreadsheet. */
const refuseLargeSheet = (req, { originalname }, callback) => {
  const isLarge = Number(req.get("Content-Length")) > MAX_SHEET_REQUEST_BYTES;
  if (isLarge && !/\.zip$/i.test(originalname)) callback(invalid(`file_too_large:${MAX_SHEET_MB}`));
  else callback(null, true);
};

/** `sendResult(res, result)` replies with the result of `service`. */
const withSheet = (service, sendResult) => {
  const handleSheet = async ({ parts, viewer, body, file: { path, size } }, res) =>
    sendResult(res, await service(parts, viewer, { path, size }, parse(importOptions, body)));
  return withUpload(MAX_ARCHIVE_BYTES, handleSheet, {
    fieldLimits: FIELD_LIMITS,
    fileFilter: refuseLargeSheet,
  });
};

const sendJsonFile = (res, path) => pipeline(createReadStream(path), res.type("json"));

export const preview = withSheet(previewSheet, sendJsonFile);

export const save = withSheet(importSheet, (res, result) => res.json(result));
