import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { ZipArchive } from "archiver";

/**
 * Streams a ZIP to `output`. `fill(add)` calls `add(stream, { name, store })` for each entry, and
 * that resolves once the entry is written, so only one source is open at a time.
 */
export const writeZip = async (output, fill) => {
  const zip = new ZipArchive();
  const ended = new AbortController();
  const sent = pipeline(zip, output);
  sent.catch((error) => ended.abort(error));

  const add = async (source, entry) => {
    try {
      // The archive does not watch its sources, and would wait for a failed one forever.
      source.on("error", (error) => zip.destroy(error));
      zip.append(source, entry);
      await once(zip, "entry", { signal: ended.signal });
    } finally {
      source.destroy();
    }
  };

  await fill(add).then(
    () => void zip.finalize().catch((error) => zip.destroy(error)),
    (error) => zip.destroy(error),
  );
  await sent;
};
