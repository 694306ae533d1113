/** A page cannot make a PDF of its own, so a browser always takes the server's. */
export const printer = null;
