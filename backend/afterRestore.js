import { EventEmitter } from "node:events";
import { parseArgs } from "node:util";
import dotenv from "dotenv";
import { createMediaFolder } from "./adapters/mediaFolder.js";
import { openPostgresStore } from "./database/postgresStore.js";
import { finishDatabaseRestore } from "./services/backups/databaseRestore.js";
import { readSettings } from "./settings.js";

// Run once after restoring a database backup, before any server starts.

const parseSkipCount = () => {
  const { skip } = parseArgs({ options: { skip: { type: "string", default: "1000" } } }).values;
  if (!/^[1-9]\d{0,5}$/.test(skip)) {
    throw new Error(`--skip must be an integer from 1 to 999999, got "${skip}".`);
  }
  return Number(skip);
};

const main = async () => {
  dotenv.config({ quiet: true });
  const skipCount = parseSkipCount();
  const { databaseUrl, mediaDir } = readSettings(process.env);
  const store = await openPostgresStore(databaseUrl, console);
  const dependencies = {
    store,
    media: createMediaFolder(mediaDir),
    clock: { now: () => new Date().toISOString() },
    signals: new EventEmitter(),
  };
  try {
    const result = await finishDatabaseRestore(dependencies, { skipCount });
    console.log(`The backup's last change is from ${result.backupAt}.`);
    console.log(`Applied ${result.entryCount} journal entries, and ended every session.`);
    console.log(`Advanced every invoice counter by ${result.skipCount}.`);
  } finally {
    await store.close();
  }
};

main().catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
