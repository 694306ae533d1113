import { promisify } from "node:util";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import multer from "multer";
import { withTemporaryFolder } from "../utils/temporaryFolder.js";

/**
 * Returns a handler that streams the multipart field `file`, of up to `maxBytes`, to the temporary
 * `req.file.path`, and then runs `handle(req, res)`. `fieldLimits` replace multer's limits on the
 * other fields. multer's `fileFilter` may refuse a file before any of it is written.
 */
export const withUpload =
  (maxBytes, handle, { fieldLimits, fileFilter } = {}) =>
  (req, res) =>
    withTemporaryFolder(async (folder) => {
      const receive = multer({
        dest: folder,
        fileFilter,
        defParamCharset: "utf8",
        limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 100_000, ...fieldLimits },
      }).single("file");

      await promisify(receive)(req, res).catch((error) => {
        if (error instanceof Refusal) throw error;
        // A full disk is the server's failure, and the upload is retried.
        if (error.syscall) throw error;
        if (error.code !== "LIMIT_FILE_SIZE") throw invalid("file_missing");
        throw invalid(`file_too_large:${Math.round(maxBytes / 1024 ** 2)}`);
      });
      if (!req.file) throw invalid("file_missing");
      return handle(req, res);
    });
