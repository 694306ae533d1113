import { createContext } from "react";

/** A function that splits a string into `{ text, isMatch }` parts, for `Text` to mark. */
export const HighlightContext = createContext(null);
