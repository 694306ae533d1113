import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { checkExportSize } from "@tendbook/domain/features/exports/exportFile.js";
import yauzl from "yauzl";
import { MANIFEST } from "../layout.js";

const MAX_ENTRIES = 200_000;

export const damaged = () => invalid("export_damaged");

const refuseAs = (code) => (error) => {
  throw error instanceof Refusal ? error : invalid(code);
};

/** Names are only ever looked up, never written to, so no name can do harm. */
const listEntries = async (zip) => {
  if (zip.entryCount > MAX_ENTRIES) throw invalid(`export_too_many:${MAX_ENTRIES}`);
  const entries = new Map();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName.toString().normalize().replaceAll("\\", "/"), entry);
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
async function* unpack(zip, entry) {
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch {
    throw damaged();
  }
  if (checksum !== entry.crc32) throw damaged();
}

/** Runs `work({ sizeOf(name), read(name), stream(name) })` on the export at `file`. */
export const withExport = async (file, work) => {
  const zip = await yauzl
    .openPromise(file, { autoClose: false, decodeStrings: false })
    .catch(refuseAs("not_an_export"));
  try {
    const entries = await listEntries(zip).catch(refuseAs("export_damaged"));
    const root = rootOf(entries);
    const entryAt = (name) => {
      if (!entries.has(root + name)) throw damaged();
      return entries.get(root + name);
    };
    return await work({
      sizeOf: (name) => entryAt(name).uncompressedSize,
      read: (name) => buffer(unpack(zip, entryAt(name))),
      stream: (name) => unpack(zip, entryAt(name)),
    });
  } finally {
    zip.close();
  }
};
