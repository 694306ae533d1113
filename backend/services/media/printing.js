import { writeFile } from "node:fs/promises";
import path from "node:path";
import { unique } from "@tendbook/domain/utils/lists.js";
import pLimit from "p-limit";
import { THUMBNAIL_PIXELS } from "../../adapters/pictures.js";
import { readSnapshot } from "../../database/reader.js";
import { thumbnailName } from "./files.js";

// A page names its pictures by URLs that only the printer resolves, so that its HTML stays small.
// No user's text can match the pattern, because its quotation marks are escaped.
const PICTURE_ORIGIN = "https://pictures.invalid";
const PICTURE_URLS = /(?<=src=")https:\/\/pictures\.invalid\/\w+\/[\w-]+(?=")/g;

const PICTURES_AT_ONCE = 2;

export const PRINTED_PHOTO = { maxSide: 900, format: "jpeg", quality: 82 };

/** Chromium holds several copies of every picture. The least is 230 dpi at a photo's printed size. */
const PHOTO_SIZES = [
  { maxCount: 260, maxSide: PRINTED_PHOTO.maxSide },
  { maxCount: 560, maxSide: 640 },
  { maxCount: Infinity, maxSide: THUMBNAIL_PIXELS },
];

/** Enough to read the small print of a receipt that fills an A4 page. */
const RECEIPT_PIXELS = 2000;

/** `kind` is "photo" or "receipt". */
export const getPictureUrl = ({ storedAs }, kind) => `${PICTURE_ORIGIN}/${kind}/${storedAs}`;

/** Maps each media key to a URL for `printPdf`. The caller has checked the right to see them. */
export const findPictureUrls = async (db, keys) => {
  await db.prefetch("media", keys);
  const files = await Promise.all(keys.filter(Boolean).map((key) => db.get("media", key)));
  return Object.fromEntries(
    files.filter(Boolean).map((file) => [file.id, getPictureUrl(file, "photo")]),
  );
};

/** Like `findPictureUrls`, in a snapshot of its own. */
export const loadPictureUrls = ({ store }, keys) =>
  readSnapshot(store, (db) => findPictureUrls(db, keys));

export const listPictureUrls = (html) => unique(html.match(PICTURE_URLS) ?? []);

/** Returns those of the results of `writePictures` that `html` names. */
export const selectPictures = (files, html) => {
  const urls = new Set(html.match(PICTURE_URLS));
  return files.filter(({ url }) => urls.has(url));
};

/**
 * Writes each picture that `html` names to `folder` as a JPEG, which goes into a PDF as it is.
 * Returns them as `{ url, path, sizeBytes }`, and calls `onReceipt(sizeBytes)` for each receipt.
 */
export const writePictures = ({ media, pictures, accountId }, html, { folder, onReceipt }) => {
  const urls = listPictureUrls(html);
  const photoSize = PHOTO_SIZES.find(({ maxCount }) => urls.length <= maxCount);

  const writePicture = async (url, index) => {
    const [kind, storedAs] = url.split("/").slice(-2);
    const maxSide = kind === "receipt" ? RECEIPT_PIXELS : photoSize.maxSide;
    const name = maxSide > THUMBNAIL_PIXELS ? storedAs : thumbnailName({ storedAs });
    const output = { ...PRINTED_PHOTO, maxSide };
    const bytes = await pictures.shrink(media.getPath(name), output, { accountId });
    if (kind === "receipt") onReceipt(bytes.length);
    const file = { url, path: path.join(folder, `${index}.jpg`), sizeBytes: bytes.length };
    await writeFile(file.path, bytes);
    return file;
  };

  const limit = pLimit(PICTURES_AT_ONCE);
  const writes = urls.map((url, index) => limit(writePicture, url, index));
  return Promise.all(writes).finally(limit.clearQueue);
};
