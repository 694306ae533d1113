import { spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import { openSession } from "@tendbook/backend/services/accounts/sessions.js";
import pino from "pino";
import { createTemporaryMedia } from "../../dev/standIns/temporaryMedia.js";
import { newEmail, signIn, toAccount } from "./account.js";
import { createTestClock } from "./clock.js";
import { cloneTemplateDatabase } from "./database.js";
import { lastCodeIn } from "./fakeMailer.js";
import { startSmtp } from "./smtp.js";

export const ENTRY = fileURLToPath(new URL("../../backend/server.js", import.meta.url));

const startProcess = async (env) => {
  const child = spawn(process.execPath, [ENTRY], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const log = [];
  const port = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error("The server did not start.")));
    createInterface(child.stdout).on("line", (line) => {
      log.push(line);
      if (line.includes("is listening")) resolve(JSON.parse(line).port);
    });
  });
  const stop = async (signal = "SIGTERM") => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url: `http://127.0.0.1:${port}`, port, log, stop };
};

/** A throwaway database, media folder and mail server, on which `start` runs the production entry point. */
export const createDeployment = async () => {
  const smtp = await startSmtp();
  const database = await cloneTemplateDatabase();
  const media = await createTemporaryMedia();
  const processes = [];
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: "Tendbook <mail@tendbook.test>",
    MEDIA_DIR: media.root,
    PUBLIC_URL: "http://127.0.0.1",
    HOST: "127.0.0.1",
    PORT: "0",
  };

  /** Works on the database directly, with as many parts as writing records takes. */
  const withParts = async (work) => {
    const store = await openPostgresStore(database.url, pino({ level: "silent" }));
    try {
      return await work({ store, clock: createTestClock(), signals: new EventEmitter() });
    } finally {
      await store.close();
    }
  };

  return {
    settings,
    database,
    media,
    smtp,
    withParts,
    start: async (changes) => {
      const server = await startProcess({ ...settings, ...changes });
      processes.push(server);
      return {
        ...server,
        signIn: (who) => signIn(server.url, (email) => lastCodeIn(smtp.to(email)), who),
      };
    },
    /** New signed-in accounts, without the cost of a code for each. */
    newAccounts: ({ url }, count) =>
      withParts((parts) =>
        Promise.all(
          Array.from({ length: count }, async () =>
            toAccount(url, await openSession(parts, { email: newEmail() })),
          ),
        ),
      ),
    close: async () => {
      await Promise.all(processes.map(({ stop }) => stop()));
      await smtp.close();
      await media.close();
      await database.drop();
    },
  };
};
