import { filetypemime, register } from "magic-bytes.js";
import { invalid } from "../../errors/refusal.js";

const MAX_FILE_MB = 25;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** How much of a file's beginning `checkFile` needs. */
export const FILE_HEAD_BYTES = 64;

export const PDF = "application/pdf";

const EXTENSIONS = {
  [PDF]: "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "image/gif": "gif",
  "image/heif": "heic",
};

// The library knows 8-bit HEIC, but not the 10-bit kind that newer phones write.
const TEN_BIT_HEIC = [..."ftypheix"].map((letter) => `0x${letter.charCodeAt(0).toString(16)}`);
register("heif", TEN_BIT_HEIC, { mime: "image/heif" }, 4);

/** Returns a file's type, judged by its content, or refuses it. */
export const checkFile = ({ head, sizeBytes }) => {
  if (sizeBytes === 0) throw invalid("file_empty");
  if (sizeBytes > MAX_FILE_BYTES) throw invalid(`file_too_large:${MAX_FILE_MB}`);
  const mime = filetypemime(head.subarray(0, FILE_HEAD_BYTES)).find((type) => type in EXTENSIONS);
  if (!mime) throw invalid("file_type");
  return mime;
};

/** A name whose extension tells the truth, since a HEIC is stored as a JPEG. */
export const nameForType = (name, mime) => {
  const extension = EXTENSIONS[mime];
  const given = /\.(pdf|jpe?g|png|webp|gif|hei[cf])$/i.exec(name);
  if (given?.[1].toLowerCase().replace("jpeg", "jpg") === extension) return name;
  return `${name.slice(0, given?.index)}.${extension}`;
};
