import { parse, v5, v7 } from "uuid";

// The library's own conversion of text to bytes takes as long as its hash.
const NAMESPACE = parse(v5.URL);
const encoder = new TextEncoder();

/** Time-ordered, so that a batch of inserts touches few index pages. Only its suffix is random. */
export const newId = () => v7();

/** The same id on every device and in every replay, for a row that follows from others. */
export const derivedId = (...parts) => v5(encoder.encode(parts.join("/")), NAMESPACE);
