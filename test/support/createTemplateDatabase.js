import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import { createThrowawayDatabase } from "./database.js";

/** Jest's global setup: runs the migrations once, in a database that each test file clones. */
export default async function createTemplateDatabase() {
  const template = await createThrowawayDatabase();
  try {
    const store = await openPostgresStore(template.url, console);
    await store.close();
  } catch (error) {
    await template.drop();
    throw error;
  }
  globalThis.templateDatabase = template;
  process.env.TEST_TEMPLATE_DATABASE = template.name;
}
