import helmet from "helmet";

// The web app keeps files in IndexedDB and shows them through blob: addresses.
const LOCAL = ["'self'", "blob:", "data:"];

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: LOCAL,
      imgSrc: LOCAL,
      mediaSrc: LOCAL,
      connectSrc: LOCAL,
      frameSrc: ["blob:"],
      objectSrc: ["blob:"],
      upgradeInsecureRequests: null,
    },
  },
});

/** Replies hold private records, which no browser or proxy should keep. */
export const noStore = (req, res, next) => {
  res.set("Cache-Control", "no-store");
  next();
};
