import { importOptions } from "@tendbook/domain/features/imports/options.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { importSheet, previewSheet } from "../services/imports/imports.js";

const withSheet = (service) => async (req, res) =>
  res.json(await service(req.parts, req.viewer, req.file.buffer, parse(importOptions, req.body)));

export const preview = withSheet(previewSheet);

export const save = withSheet(importSheet);
