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
  // Node never frees the ES modules of a finished test file, so Jest restarts a worker that grows.
  workerIdleMemoryLimit: "512MB",
};
