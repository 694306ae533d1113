import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { waitUntil } from "../../support/waitUntil.js";

export const LOOPBACK = "127.0.0.1";

// Debian installs servers in /usr/sbin, which only root has on its PATH.
const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };

/** Runs a program to its end, and resolves to its standard output. */
export const runProgram = async (command, args, options) =>
  (await promisify(execFile)(command, args, { env, ...options })).stdout;

/** One temporary directory for a Jest file. Returns a function that resolves names inside it. */
export const useTemporaryDirectory = () => {
  let directory;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), "tendbook-integration-"));
  });
  afterAll(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return (...names) => path.join(directory, ...names);
};

export const findFreePort = async () => {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
};

const isListening = (port) => {
  const socket = connect(port, LOOPBACK);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
};

/** Starts a server in the foreground. Once it listens on `port`, resolves to its stop function. */
export const startDaemon = async (command, args, { port, ...options }) => {
  const child = spawn(command, args, { env, stdio: ["ignore", "ignore", "inherit"], ...options });
  await once(child, "spawn");
  const exited = once(child, "exit");
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`${command} exited with code ${child.exitCode}.`);
    return isListening(port);
  });
  return async () => {
    child.kill();
    await exited;
  };
};
