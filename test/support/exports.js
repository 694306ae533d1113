import { createHash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { ZipArchive } from "archiver";
import yauzl from "yauzl";

export const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

export const download = async (account, path) =>
  (await account.get(path).responseType("blob").expect(200)).body;

/** A ZIP's entries, as bytes by name. */
export const unzip = async (bytes) => {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return entries;
};

export const zip = (entries, options) => {
  const archive = new ZipArchive(options);
  for (const [name, content] of Object.entries(entries)) archive.append(content, { name });
  archive.finalize();
  return buffer(archive);
};

/** An account's export: its `bytes`, its `entries`, and `rows(table)` from its JSON. */
export const exportOf = async (account) => {
  const bytes = await download(account, "/export");
  const entries = await unzip(bytes);
  const rows = (table) => JSON.parse(entries[`json/${table}.json`] ?? "[]");
  return { bytes, entries, rows };
};

export const restoreTo = (account, bytes) => account.sendFile("/restore", bytes, "export.zip");

/** Returns the bytes of an export whose JSON entries went through `edit(text, name)`. */
export const editJsonEntries = ({ entries }, edit) =>
  zip(
    Object.fromEntries(
      Object.entries(entries).map(([name, bytes]) => [
        name,
        name.endsWith(".json") ? edit(String(bytes), name) : bytes,
      ]),
    ),
  );
