import { createApp } from "@tendbook/backend/app.js";
import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import { assembleParts, closeParts } from "@tendbook/backend/parts.js";
import { openSession } from "@tendbook/backend/services/accounts/sessions.js";
import { listen } from "@tendbook/backend/utils/listen.js";
import pino from "pino";
import supertest from "supertest";
import { createMemoryStore } from "../../dev/standIns/memoryStore.js";
import { createTemporaryMedia } from "../../dev/standIns/temporaryMedia.js";
import { newEmail, toAccount } from "./account.js";
import { createTestClock } from "./clock.js";
import { cloneTemplateDatabase } from "./database.js";
import { createFakeMailer } from "./fakeMailer.js";
import { createFakePrinter } from "./fakePrinter.js";
import { FAKE_SPEECH_COMMAND } from "./speech.js";

/** The stores that the API tests run on. test/stores.test.js checks that the two behave alike. */
export const STORES = (process.env.TEST_STORES ?? "postgres").split(",");

/** The real server on a loopback port, with a throwaway database. `given` replaces any part. */
export const startServer = async (storeKind = "postgres", given = {}) => {
  const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? "silent" });
  const database = storeKind === "postgres" ? await cloneTemplateDatabase() : null;
  const parts = assembleParts({
    logger,
    store: database ? await openPostgresStore(database.url, logger) : createMemoryStore(),
    media: await createTemporaryMedia(),
    mailer: createFakeMailer(),
    clock: createTestClock(),
    chromiumPath: process.env.CHROMIUM_PATH,
    speechCommand: FAKE_SPEECH_COMMAND,
    ...given,
  });
  const app = createApp(parts);
  const http = await listen(app, { port: 0, host: "127.0.0.1" });
  const url = `http://127.0.0.1:${http.port}`;
  parts.publicUrl = url;

  return {
    url,
    app,
    parts,
    database,
    anonymous: supertest(url),
    // Skips the one-time code, whose hash is slow by design.
    signIn: async (profile) =>
      toAccount(url, await openSession(parts, { email: newEmail(), ...profile })),
    rows: (table, where) => parts.store.read((tx) => tx.find(table, where)),
    close: async () => {
      await Promise.all([parts.subscriptions.close(), http.close()]);
      await closeParts(parts);
      await database?.drop();
    },
  };
};

/** Like `useServer`, for the tests that read a PDF that the server printed. */
export const usePrintingServer = (...options) => {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(...options)));
  afterEach(() => {
    server.parts.clock.reset();
    server.parts.mailer.refusal = null;
  });
  afterAll(() => server.close?.());
  return server;
};

/** One server for a Jest file or `describe`. Tests keep apart by signing in as new users. */
export const useServer = (storeKind, given) =>
  usePrintingServer(storeKind, { printer: createFakePrinter(), ...given });
