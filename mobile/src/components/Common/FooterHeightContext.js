import { createContext } from "react";

/** The height of the footer that rises with the keyboard, and so covers the content too. */
export const FooterHeightContext = createContext(0);
