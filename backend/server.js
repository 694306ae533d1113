import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import pino from "pino";
import { createMediaFolder } from "./adapters/mediaFolder.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { createApp } from "./app.js";
import { openPostgresStore } from "./database/postgresStore.js";
import { assembleParts, closeParts } from "./parts.js";
import { readSettings } from "./settings.js";
import { listen } from "./utils/listen.js";

const start = async () => {
  dotenv.config({ quiet: true });
  const { databaseUrl, smtp, mediaDir, port, host, ...settings } = readSettings(process.env);
  // PostgreSQL quotes the offending row in these two fields.
  const logger = pino({ redact: ["err.detail", "err.where"] });
  await mkdir(mediaDir, { recursive: true });
  const parts = assembleParts({
    ...settings,
    logger,
    store: await openPostgresStore(databaseUrl, logger),
    mailer: createSmtpMailer(smtp),
    media: createMediaFolder(mediaDir),
    webRoot: fileURLToPath(new URL("../mobile/dist/web", import.meta.url)),
  });
  const server = await listen(createApp(parts), { port, host });
  parts.worker.start();
  logger.info({ port: server.port }, "Tendbook is listening");
  parts.healthChecker.check();

  await new Promise((resolve) => process.once("SIGTERM", resolve).once("SIGINT", resolve));
  await Promise.all([parts.subscriptions.close(), server.close()]);
  await closeParts(parts);
};

start().catch((error) => {
  console.error(`Tendbook stopped: ${error.message || error.code}`);
  process.exit(1);
});
