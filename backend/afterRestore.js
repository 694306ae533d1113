import { parseArgs } from "node:util";
import dotenv from "dotenv";
import { openPostgresStore } from "./database/postgresStore.js";
import { skipInvoiceNumbers } from "./services/backups/databaseRestore.js";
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
  const store = await openPostgresStore(readSettings(process.env).databaseUrl, console);
  try {
    const restoredAt = new Date().toISOString();
    const businessCount = await skipInvoiceNumbers(store, { skipCount, restoredAt });
    console.log(`Advanced ${businessCount} invoice counter(s) by ${skipCount}.`);
  } finally {
    await store.close();
  }
};

main().catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
