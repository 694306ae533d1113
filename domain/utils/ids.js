import { v5, v7 } from "uuid";

/** Time-ordered, so that a batch of inserts touches few index pages. Only its suffix is random. */
export const newId = () => v7();

/** The same id on every device and in every replay, for a row that follows from others. */
export const derivedId = (...parts) => v5(parts.join("/"), v5.URL);
