import { constants as zlibConstants } from "node:zlib";
import { MAX_REQUEST_BYTES } from "@tendbook/domain/features/sync/protocol.js";
import compression from "compression";
import cors from "cors";
import express from "express";
import { clientLimit } from "./middleware/clientLimit.js";
import { replyWithError, unknownRoute } from "./middleware/failures.js";
import { requestLog } from "./middleware/requestLog.js";
import { noStore, setSecurityHeaders } from "./middleware/securityHeaders.js";
import { signedIn } from "./middleware/signedIn.js";
import { ROUTES_FOR_ANYONE, ROUTES_FOR_USERS } from "./routes/index.js";
import { webAppRoutes } from "./routes/webAppRoutes.js";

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
