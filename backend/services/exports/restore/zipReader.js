import { promisify } from "node:util";
import { crc32 } from "node:zlib";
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

/** The library stops at the size that an entry claims, but does not check its checksum. */
async function* unpack(zip, { start, packedSize, isDeflated, size, checksum: expectedChecksum }) {
  let checksum = 0;
  try {
    // In yauzl 3.4, `openReadStreamLowLevelPromise` calls the wrong method.
    const openStream = promisify(zip.openReadStreamLowLevel.bind(zip));
    for await (const chunk of await openStream(
      start,
      packedSize,
      0,
      packedSize,
      isDeflated,
      size,
    )) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch {
    throw damaged();
  }
  if (checksum !== expectedChecksum) throw damaged();
}

const withZip = async (path, work) => {
  const zip = await yauzl
    .openPromise(path, { autoClose: false, decodeStrings: false })
    .catch(refuseAs("not_an_export"));
  try {
    return await work(zip);
  } finally {
    zip.close();
  }
};

/** Runs `work({ findEntry(name), stream(entry) })` on the export at `path`. An entry has a `size`. */
export const withExport = (path, work) =>
  withZip(path, async (zip) => {
    const entries = await listEntries(zip).catch(refuseAs("export_damaged"));
    const root = rootOf(entries);
    return work({
      findEntry: (name) => entries.get(root + name),
      stream: (entry) => unpack(zip, entry),
    });
  });

/** Runs `work({ stream(entry) })`, for entries that were found before. It holds no list of them. */
export const withExportEntries = (path, work) =>
  withZip(path, (zip) => work({ stream: (entry) => unpack(zip, entry) }));
