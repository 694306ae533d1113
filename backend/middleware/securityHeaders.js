import helmet from "helmet";

// The web app keeps files in IndexedDB and shows them through blob: addresses.
const LOCAL = ["'self'", "blob:", "data:"];

const setHelmetHeaders = helmet({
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

/**
 * Every change makes open apps call `/sync`, where helmet's headers would double the traffic.
 * They protect documents, and a browser cannot navigate to a POST that needs a bearer token.
 */
export const setSecurityHeaders = (req, res, next) =>
  req.method === "POST" && req.path === "/sync" ? next() : setHelmetHeaders(req, res, next);

/** Replies hold private records, which no browser or proxy should keep. */
export const noStore = (req, res, next) => {
  res.set("Cache-Control", "no-store");
  next();
};
