import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import express from "express";
import multer from "multer";

const toDomainError = ({ code, field }, uploads) => {
  if (code === "LIMIT_FILE_SIZE") return invalid(`file_too_large:${MAX_FILE_BYTES / 1024 ** 2}`);
  const isOverCount = code === "LIMIT_UNEXPECTED_FILE" && Object.hasOwn(uploads, field);
  return invalid(isOverCount ? `too_many:${uploads[field].maxCount}` : "bad_request");
};

/** Returns the middleware that reads a multipart POST, and writes its `req.files` to `folder`. */
export const readLinkUploads = (uploads, folder) => {
  const fields = Object.entries(uploads).map(([name, { maxCount }]) => ({ name, maxCount }));
  const receive = multer({
    dest: folder,
    defParamCharset: "utf8",
    limits: { fileSize: MAX_FILE_BYTES, fields: 20, fieldSize: 100_000 },
  }).fields(fields);
  return (req, res, next) =>
    receive(req, res, (error) => next(error && toDomainError(error, uploads)));
};

/** Reads a POST with no files into `req.body`. */
export const readLinkForm = [express.json(), express.urlencoded()];
