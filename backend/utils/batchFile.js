// A batch file holds more values than should be in memory at once: one JSON array on each line.
import { createReadStream, existsSync } from "node:fs";
import { appendFile } from "node:fs/promises";

/** A larger chunk can become a string of over 128 kB, which V8 keeps until a full collection. */
const READ_OPTIONS = { encoding: "utf8", highWaterMark: 32 * 1024 };

export const appendBatch = async (path, values) => {
  if (values.length) await appendFile(path, `${JSON.stringify(values)}\n`);
};

/** Yields each batch that was appended to `path`, in order. */
export async function* readBatches(path) {
  if (!existsSync(path)) return;
  // Unlike this, `readline` reads hundreds of lines ahead.
  let partialLine = "";
  for await (const text of createReadStream(path, READ_OPTIONS)) {
    const lines = text.split("\n");
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}
