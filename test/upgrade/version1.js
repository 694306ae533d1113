// Opens test/fixtures/v1 on today's code.
import { readFileSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { connect } from "@tendbook/backend/database/connection.js";
import { migrationSource } from "@tendbook/backend/database/migrate.js";
import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import pino from "pino";
import { createTemporaryMedia } from "../../dev/standIns/temporaryMedia.js";
import { toAccount } from "../support/account.js";
import { createThrowawayDatabase } from "../support/database.js";
import { createDisk, openDevice } from "../support/device.js";
import { unzip } from "../support/exports.js";
import { createFakePrinter } from "../support/fakePrinter.js";
import { startServer } from "../support/server.js";

const MIGRATION_COUNT = 11;

const logger = pino({ level: "silent" });

export const readFixture = (name) =>
  readFileSync(new URL(`../fixtures/v1/${name}`, import.meta.url));

export const MANIFEST = JSON.parse(readFixture("manifest.json"));

const loadDatabase = async (url, rowsByTable) => {
  const knex = connect(url, logger);
  const getMigrations = async () =>
    (await migrationSource.getMigrations()).slice(0, MIGRATION_COUNT);
  try {
    await knex.migrate.latest({ migrationSource: { ...migrationSource, getMigrations } });
    await knex.transaction(async (tx) => {
      const sql = "insert into ?? select * from json_populate_recordset(null::??, ?)";
      for (const [table, rows] of Object.entries(rowsByTable)) {
        await tx.raw(sql, [table, table, JSON.stringify(rows)]);
      }
    });
  } finally {
    await knex.destroy();
  }
};

const loadMedia = async (entries) => {
  const media = await createTemporaryMedia();
  for (const [name, bytes] of Object.entries(entries)) {
    const file = path.join(media.root, path.relative("media", name));
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
  }
  return media;
};

/** Returns the disk of the device of `name`, which is "owner" or "tenant". */
export const loadDisk = async (name) => {
  const { "storage.json": storage, ...files } = await unzip(readFixture(`${name}-device.zip`));
  const disk = createDisk();
  await disk.storage.setMany(Object.entries(JSON.parse(storage)));
  for (const [file, bytes] of Object.entries(files)) {
    await disk.fileStore.put(path.basename(file), { bytes });
  }
  return disk;
};

/**
 * Starts a server on the fixture's database and media, at the time when they were written.
 * `originalRows` and `originalFiles` are those before the upgrade, after `editRows(rowsByTable)`.
 */
const startUpgradedServer = async (editRows) => {
  const { "database.json": json, ...originalFiles } = await unzip(readFixture("server.zip"));
  const originalRows = JSON.parse(json);
  editRows?.(originalRows);
  const database = await createThrowawayDatabase();
  await loadDatabase(database.url, originalRows);
  const server = await startServer("memory", {
    store: await openPostgresStore(database.url, logger),
    media: await loadMedia(originalFiles),
    printer: createFakePrinter(),
  });
  const { clock } = server.parts;
  clock.set(MANIFEST.createdAt);
  const now = () => Date.parse(clock.now());
  return {
    ...server,
    database,
    originalRows,
    originalFiles,
    getAccount: (name) => toAccount(server.url, MANIFEST.sessions[name]),
    openDevice: async (name, options) =>
      openDevice(server, MANIFEST.sessions[name], { disk: await loadDisk(name), now, ...options }),
    close: () => server.close().then(database.drop),
  };
};

/** One upgraded server for a Jest file or `describe`. */
export const useUpgradedServer = (editRows) => {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startUpgradedServer(editRows)));
  afterAll(() => server.close?.());
  return server;
};
