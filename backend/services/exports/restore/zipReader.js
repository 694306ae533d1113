import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { checkExportSize } from "@tendbook/domain/features/exports/exportFile.js";
import yauzl from "yauzl";
import { MANIFEST } from "../layout.js";

const MAX_ENTRIES = 200_000;
const STORED = 0;

export const damaged = () => invalid("export_damaged");

const refuseAs = (code) => (error) => {
  throw error instanceof Refusal ? error : invalid(code);
};

/** Returns the few plain values that unpack `entry`, or null if it cannot be unpacked. */
const describeEntry = async (zip, entry) => {
  const header = await zip.readLocalFileHeaderPromise(entry, { minimal: true }).catch(() => null);
  if (!header || !entry.canDecodeFileData()) return null;
  return {
    start: header.fileDataStart,
    packedSize: entry.compressedSize,
    isDeflated: entry.compressionMethod !== STORED,
    size: entry.uncompressedSize,
    checksum: entry.crc32,
  };
};

/** Names are only ever looked up, never written to, so no name can do harm. */
const listEntries = async (zip) => {
  if (zip.entryCount > MAX_ENTRIES) throw invalid(`export_too_many:${MAX_ENTRIES}`);
  const entries = new Map();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileName.toString().normalize().replaceAll("\\", "/");
    entries.set(name, await describeEntry(zip, entry));
    unpackedBytes += entry.uncompressedSize;
  }
  checkExportSize(unpackedBytes);
  return entries;
};

/** Safari unpacks a download, and zipping it again puts everything one folder down. */
const rootOf = (entries) => {
  const manifest = [...entries.keys()].find((name) => name.split("/").at(-1) === MANIFEST);
  if (!manifest) throw invalid("not_an_export");
  return manifest.slice(0, -MANIFEST.length);
};

/** Has its own descriptor: yauzl's shared one crashes the process if a stream ends out of turn. */
const openEntry = (path, { start, packedSize, isDeflated }) => {
  if (!packedSize) return [];
  const packedBytes = createReadStream(path, { start, end: start + packedSize - 1 });
  // An error reaches the reader of the last stream.
  return isDeflated ? pipeline(packedBytes, createInflateRaw(), () => {}) : packedBytes;
};

/** Yields the bytes of an `entry` of the export at `path`, up to the size that it claims. */
export async function* unpackEntry(path, entry) {
  let size = 0;
  let checksum = 0;
  try {
    for await (const chunk of openEntry(path, entry)) {
      size += chunk.length;
      if (size > entry.size) break;
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch {
    throw damaged();
  }
  if (size !== entry.size || checksum !== entry.checksum) throw damaged();
}

/** Returns `{ path, findEntry(name) }` for the export at `path`. An entry has a `size`. */
export const indexExport = async (path) => {
  const zip = await yauzl
    .openPromise(path, { autoClose: false, decodeStrings: false })
    .catch(refuseAs("not_an_export"));
  const entries = await listEntries(zip)
    .catch(refuseAs("export_damaged"))
    .finally(() => zip.close());
  const root = rootOf(entries);
  return { path, findEntry: (name) => entries.get(root + name) };
};
