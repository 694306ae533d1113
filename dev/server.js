import path from "node:path";
import { createMediaFolder } from "@tendbook/backend/adapters/mediaFolder.js";
import { createApp } from "@tendbook/backend/app.js";
import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import { assembleParts, closeParts } from "@tendbook/backend/parts.js";
import { listen } from "@tendbook/backend/utils/listen.js";
import express from "express";
import pino from "pino";
import { DEFAULT_DEV_DATABASE, ensureDatabase, getDevDatabaseName } from "./database.js";
import { seedDemo } from "./demo/index.js";
import { createLocalPush } from "./standIns/localPush.js";
import { createMailbox } from "./standIns/mailbox.js";
import { createMemoryStore } from "./standIns/memoryStore.js";
import { createTemporaryMedia } from "./standIns/temporaryMedia.js";

const openPersistentStorage = async (logger) => {
  const name = getDevDatabaseName(process.env.DATABASE_URL);
  const mediaFolder = name === DEFAULT_DEV_DATABASE ? "media" : `media-${name}`;
  return {
    store: await openPostgresStore((await ensureDatabase(name)).url, logger),
    media: createMediaFolder(path.join(import.meta.dirname, ".data", mediaFolder)),
  };
};

const openTemporaryStorage = async () => ({
  store: createMemoryStore(),
  media: await createTemporaryMedia(),
});

/** The real app, handed the stand-ins and filled with the test logins' records. */
export const startDevServer = async ({ memory, apiUrl, appUrl, host }) => {
  const logger = pino({ level: "warn" });
  const mailbox = createMailbox();
  const { port: appPort } = new URL(appUrl);
  const parts = assembleParts({
    ...(await (memory ? openTemporaryStorage() : openPersistentStorage(logger))),
    logger,
    mailer: mailbox.mailer,
    createPush: createLocalPush,
    publicUrl: apiUrl,
    appOrigins: [appUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
    chromiumPath: process.env.CHROMIUM_PATH,
    speechCommand: process.env.SPEECH_COMMAND,
  });
  await seedDemo(parts);
  // Logs the demo data's mail now, so that it does not bury the startup message.
  await parts.worker.runPeriodicJobs();

  // Mails link to the app at the API's address, as in production; here Expo serves it.
  const toExpo = (req, res) => res.redirect(appUrl + req.originalUrl);
  const app = express()
    .use(mailbox.routes)
    .get(["/", "/app{/*screen}"], toExpo)
    .use(createApp(parts));
  const server = await listen(app, { port: new URL(apiUrl).port, host });
  parts.worker.start();
  const close = async () => {
    await Promise.all([parts.subscriptions.close(), server.close()]);
    await closeParts(parts);
  };
  return { close };
};
