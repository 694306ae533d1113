import { once } from "node:events";
import { createServer } from "node:http";

const DRAIN_SECONDS = 25;

// Node allows a request five minutes, and an export of gigabytes takes longer to upload.
const REQUEST_HOURS = 3;

/** Starts an HTTP server. `close` lets the requests under way finish, and takes no new ones. */
export const listen = async (handler, { port, host }) => {
  const server = createServer({ requestTimeout: REQUEST_HOURS * 3_600_000 }, handler);
  server.listen(port, host);
  await once(server, "listening");
  const close = async () => {
    // A kept-alive connection goes idle only after its reply, so keep looking for those.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_SECONDS * 1000);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  };
  return { port: server.address().port, close };
};
