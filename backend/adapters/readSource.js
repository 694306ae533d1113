import { readFile } from "node:fs/promises";

/** A source is a file's bytes, or its path, which takes no memory while it waits in a queue. */
export const readSource = (source) => (typeof source === "string" ? readFile(source) : source);
