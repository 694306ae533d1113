import { fileURLToPath } from "node:url";

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

export default {
  globalSetup: resolvePath("test/support/createTemplateDatabase.js"),
  globalTeardown: resolvePath("test/support/dropTemplateDatabase.js"),
  testEnvironment: "node",
  transform: {},
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/integration/", "/node_modules/"],
  testTimeout: 120_000,
  // A worker's heap grows with each test file. Keep restarts rare: Jest reports one that follows
  // the run's last file as a worker that failed to exit.
  workerIdleMemoryLimit: "1500MB",
};
