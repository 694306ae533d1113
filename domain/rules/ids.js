import { v4, v5 } from "uuid";

export const newId = () => v4();

/** The same id on every device and in every replay, for a row that follows from others. */
export const derivedId = (...parts) => v5(parts.join("/"), v5.URL);
