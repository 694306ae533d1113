import { filetypemime, register } from "magic-bytes.js";
import { invalid } from "../../errors/refusal.js";

const MAX_FILE_MB = 25;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** How much of a file's beginning `checkFile` needs. PDF readers seek the header this far. */
export const FILE_HEAD_BYTES = 1024;

export const PDF = "application/pdf";

const EXTENSIONS = {
  [PDF]: "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "image/gif": "gif",
  "image/heif": "heic",
  "image/avif": "avif",
  "image/tiff": "tiff",
};

// The library knows 8-bit HEIC, but not the 10-bit kind that newer phones write.
const TEN_BIT_HEIC = [..."ftypheix"].map((letter) => `0x${letter.charCodeAt(0).toString(16)}`);
register("heif", TEN_BIT_HEIC, { mime: "image/heif" }, 4);

/** A file's type, judged by its first bytes, or undefined if Tendbook does not keep that type. */
export const detectFileType = (bytes) => {
  const head = bytes.subarray(0, FILE_HEAD_BYTES);
  const types = filetypemime(head).filter((type) => type && !type.startsWith("text/"));
  if (types.length) return types.find((type) => type in EXTENSIONS);
  // Some websites print a line break or a warning before the PDF that they generate.
  return /%PDF-\d/.test(String.fromCharCode(...head)) ? PDF : undefined;
};

export const checkFileSize = (sizeBytes) => {
  if (sizeBytes === 0) throw invalid("file_empty");
  if (sizeBytes > MAX_FILE_BYTES) throw invalid(`file_too_large:${MAX_FILE_MB}`);
};

/** Returns a file's type, or refuses the file. */
export const checkFile = ({ head, sizeBytes }) => {
  checkFileSize(sizeBytes);
  const mime = detectFileType(head);
  if (!mime) throw invalid("file_type");
  return mime;
};

/** A name whose extension tells the truth, since a HEIC is stored as a JPEG. */
export const nameForType = (name, mime) => {
  const extension = EXTENSIONS[mime];
  const given = /\.(pdf|jpe?g|png|webp|gif|hei[cf]|avif|tiff?)$/i.exec(name);
  if (given?.[1].toLowerCase().replace("jpeg", "jpg") === extension) return name;
  return `${name.slice(0, given?.index)}.${extension}`;
};
