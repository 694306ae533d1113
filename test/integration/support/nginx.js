import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { findFreePort, LOOPBACK, startDaemon } from "./programs.js";

const TEMPORARY_PATHS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

const buildConfig = ({ port, upstreamPort, serverConfig }) => `
daemon off;
master_process off;
pid nginx.pid;
error_log error.log;
events {}
http {
  access_log access.log;
  ${TEMPORARY_PATHS.map((name) => `${name}_temp_path ${name};`).join("\n")}
  upstream tendbook { server ${LOOPBACK}:${upstreamPort}; }
  server {
    listen ${LOOPBACK}:${port};
    ${serverConfig}
  }
}`;

/** Starts nginx in `directory`, with `serverConfig` in its one `server` block. */
export const startNginx = async (directory, { upstreamPort, serverConfig }) => {
  const port = await findFreePort();
  const configPath = path.join(directory, "nginx.conf");
  await mkdir(directory);
  await writeFile(configPath, buildConfig({ port, upstreamPort, serverConfig }));
  const stop = await startDaemon("nginx", ["-p", directory, "-c", configPath], { port });
  return { url: `http://${LOOPBACK}:${port}`, stop };
};
