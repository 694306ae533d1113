import { invalid } from "@tendbook/domain/errors/refusal.js";
import multer from "multer";

/**
 * Middleware that reads the multipart field `file` into `req.file`, up to `maxBytes`. It holds
 * the bytes in memory, unless it is given a `folder` to write them to. `fieldLimits` replace
 * multer's limits on the other fields.
 */
export const upload = (maxBytes, folder, fieldLimits) => {
  const receive = multer({
    dest: folder,
    defParamCharset: "utf8",
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 100_000, ...fieldLimits },
  }).single("file");
  const tooLarge = `file_too_large:${Math.round(maxBytes / 1024 ** 2)}`;

  return (req, res, next) =>
    receive(req, res, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE") return next(invalid(tooLarge));
      next(error || !req.file ? invalid("file_missing") : undefined);
    });
};
