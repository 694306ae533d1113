import { constants as zlibConstants } from "node:zlib";
import { MAX_REQUEST_BYTES } from "@tendbook/domain/records/sync.js";
import compression from "compression";
import cors from "cors";
import express from "express";
import { ROUTES_FOR_ANYONE, ROUTES_FOR_USERS } from "./routes/index.js";
import { webAppRoutes } from "./routes/webAppRoutes.js";
import { clientLimit } from "./utils/clientLimit.js";
import { replyWithError, unknownRoute } from "./utils/failures.js";
import { requestLog } from "./utils/requestLog.js";
import { noStore, setSecurityHeaders } from "./utils/securityHeaders.js";
import { signedIn } from "./utils/signedIn.js";

// At the default Brotli quality, compressing a sync page takes longer than reading it.
const COMPRESSION_OPTIONS = { brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } } };

/** Builds the HTTP app from the parts that it is handed. Handlers reach them as `req.parts`. */
export const createApp = (parts) => {
  const app = express();
  app.request.parts = parts;
  app.set("trust proxy", parts.trustProxy ?? false);
  app.set("etag", false);

  app.use(requestLog, setSecurityHeaders, compression(COMPRESSION_OPTIONS));
  if (parts.appOrigins) app.use(cors({ origin: parts.appOrigins, maxAge: 3600 }));
  if (parts.webRoot) app.use(webAppRoutes(parts.webRoot));

  app.use(noStore);
  app.use("/auth", clientLimit());
  app.use(ROUTES_FOR_ANYONE);
  app.use(signedIn, express.json({ limit: MAX_REQUEST_BYTES }), ROUTES_FOR_USERS);
  app.use(unknownRoute, replyWithError);
  return app;
};
