import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { LOGINS } from "./demo/index.js";
import { startDevServer } from "./server.js";

const { phone, memory } = parseArgs({
  options: { phone: { type: "boolean" }, memory: { type: "boolean" } },
}).values;
const API_PORT = Number(process.env.PORT ?? 4000);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

const networkAddress = () => {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new Error("This computer is on no network that a phone could reach.");
  return found.address;
};

const startExpo = (apiUrl) => {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = {
    ...process.env,
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DEPENDENCY_VALIDATION: "1",
    EXPO_UNSTABLE_BONJOUR: "0",
    // Headless hides the QR code, which only a phone needs.
    EXPO_UNSTABLE_HEADLESS: phone ? "0" : "1",
    BROWSER: "none",
  };
  const options = ["--port", String(APP_PORT), phone ? "--lan" : "--localhost"];
  const cwd = fileURLToPath(new URL("app", import.meta.url));
  return spawn(process.execPath, [cli, "start", ...options], { cwd, env, stdio: "inherit" });
};

const greeting = ({ appUrl, apiUrl }) => `
Tendbook   ${appUrl}/app/
Mailbox    ${apiUrl}/mailbox  (sign-in codes also show here in the terminal)
API        ${apiUrl}

Test logins (any other address starts empty):
${LOGINS.map(({ email, about }) => `  ${email.padEnd(28)}${about}`).join("\n")}
`;

const main = async () => {
  const hostname = phone ? networkAddress() : "localhost";
  const apiUrl = `http://${hostname}:${API_PORT}`;
  const appUrl = `http://${hostname}:${APP_PORT}`;
  const server = await startDevServer({
    memory,
    apiUrl,
    appUrl,
    host: phone ? "0.0.0.0" : "127.0.0.1",
  });
  console.log(greeting({ appUrl, apiUrl }));

  const expo = startExpo(apiUrl);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
  [process.exitCode] = await once(expo, "exit");
  await server.close();
};

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
