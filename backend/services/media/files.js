import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { userAudience } from "@tendbook/domain/access/audiences.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import {
  checkFile,
  FILE_HEAD_BYTES,
  nameForType,
  PDF,
} from "@tendbook/domain/features/media/files.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { isBlankPicture } from "../../adapters/blankPicture.js";
import { removeJobsAbout } from "../../background/removeJobs.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { removeFileText } from "./fileTexts.js";

const STORAGE_GB = 10;
const UNUSED_UPLOAD_DAYS = 2;

export const thumbnailName = ({ storedAs }) => `${storedAs}.thumb`;

const findFile = async (tx, id) => (await tx.find("media", { id }))[0];

const countStorage = async (tx, userId, change) => {
  const [use] = await tx.find("storageUse", { id: userId });
  const bytes = (use?.bytes ?? 0) + change;
  if (change > 0 && bytes > STORAGE_GB * 1024 ** 3) throw refused(`storage_full:${STORAGE_GB}`);
  await (bytes > 0
    ? tx.put("storageUse", [{ id: userId, bytes }])
    : tx.remove("storageUse", [userId]));
};

const eraseBytes = async (media, file) => {
  await media.remove(file.storedAs);
  await media.remove(thumbnailName(file));
};

/** Saves the file's row, unless a repeat of the same upload got there first. */
const register = async ({ store, media }, file) => {
  try {
    const twin = await store.write(
      [userAudience(file.uploaderId), `media:${file.id}`],
      async (tx) => {
        const existing = await findFile(tx, file.id);
        if (existing) return existing;
        await countStorage(tx, file.uploaderId, file.sizeBytes);
        await tx.put("media", [file]);
      },
    );
    if (twin) await eraseBytes(media, file);
    return twin ?? file;
  } catch (error) {
    // After any other failure the row may have committed all the same, so its bytes must stay.
    if (error.status) await eraseBytes(media, file);
    throw error;
  }
};

/** Returns the file at `path` as `{ path, mime }`, or refuses it. */
export const identifyFile = async (path) => {
  const head = await buffer(createReadStream(path, { end: FILE_HEAD_BYTES - 1 }));
  return { path, mime: checkFile({ head, sizeBytes: (await stat(path)).size }) };
};

/** Opens the file only once it is read, so that a write that fails earlier leaks no descriptor. */
async function* readChunks(path) {
  yield* createReadStream(path);
}

const writeBytes = async (media, file, { path, thumbnail }) => {
  try {
    await media.put(file.storedAs, readChunks(path));
    if (thumbnail) await media.put(thumbnailName(file), thumbnail);
  } catch (error) {
    await eraseBytes(media, file);
    throw error;
  }
};

const storeFromPath = async (parts, user, { id, name, path }) => {
  const { pictures, accountId = user.id } = parts;
  const original = await identifyFile(path);
  const kept = original.mime === PDF ? original : await pictures.prepare(original, { accountId });
  const file = {
    id,
    createdAt: parts.clock.now(),
    uploaderId: user.id,
    // Not the key: a file that is uploaded again must not meet the sweep of its earlier self.
    // Not time-ordered: the media folder is sharded by prefix.
    storedAs: randomUUID(),
    name: nameForType(name, kept.mime),
    mime: kept.mime,
    sizeBytes: (await stat(kept.path)).size,
    isBlank: kept.thumbnail ? await isBlankPicture(kept.thumbnail) : null,
    attached: false,
  };
  await writeBytes(parts.media, file, kept);
  return register(parts, file);
};

const storeFromBytes = (parts, user, { bytes, ...upload }) =>
  withTemporaryFolder(async (folder) => {
    const path = join(folder, "upload");
    await writeFile(path, bytes);
    return storeFromPath(parts, user, { ...upload, path });
  });

/**
 * Checks and keeps a file for a user, and returns its row. One `id` is stored only once. `upload`
 * has a `name`, and either a `path` in a temporary folder or `bytes`, which may be a stream.
 */
export const storeFile = async (parts, user, { id = newId(), ...upload }) => {
  const storeNew = upload.path ? storeFromPath : storeFromBytes;
  const existing = await parts.store.read((tx) => findFile(tx, id));
  const file = existing ?? (await storeNew(parts, user, { ...upload, id }));
  if (file.uploaderId !== user.id) throw refused("id_taken");
  return file;
};

/** Returns the bytes of a smaller copy of each of `files`. `output` is as in `pictures.shrink`. */
export const shrinkPhotos = async ({ media, pictures, accountId }, files, output) => {
  const photos = [];
  for (const { storedAs } of files) {
    photos.push(await pictures.shrink(media.getPath(storedAs), output, { accountId }));
  }
  return photos;
};

/** Erases each of the files that `where` finds, unless a record holds it. */
const eraseUnusedFiles = async ({ store, media }, where) => {
  const pendingTextKeys = [];
  for (const { id, uploaderId } of await store.read((tx) => tx.find("media", where))) {
    const erased = await store.write([userAudience(uploaderId)], async (tx) => {
      const file = await findFile(tx, id);
      const [link] = await tx.find("mediaLinks", { mediaKey: id }, { limit: 1 });
      if (!file || link) return null;
      if (await removeFileText(tx, id)) pendingTextKeys.push(id);
      await tx.remove("media", [id]);
      await countStorage(tx, uploaderId, -file.sizeBytes);
      return file;
    });
    if (erased) await eraseBytes(media, erased);
  }
  if (!pendingTextKeys.length) return;
  await store.write([], (tx) => removeJobsAbout(tx, pendingTextKeys, { queue: "texts" }));
};

export const eraseReleasedFiles = (parts, { keys }) => eraseUnusedFiles(parts, { id: keys });

export const sweepUploads = (parts) =>
  eraseUnusedFiles(parts, {
    attached: false,
    createdAt: { lt: shiftInstant(parts.clock.now(), -UNUSED_UPLOAD_DAYS * DAY) },
  });
