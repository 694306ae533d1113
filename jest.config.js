import { fileURLToPath } from "node:url";

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

export default {
  // A worker loads the server's modules once. Jest's own runner loads them again for each file.
  runner: "jest-light-runner/child-process",
  globalSetup: resolvePath("test/support/createTemplateDatabase.js"),
  globalTeardown: resolvePath("test/support/dropTemplateDatabase.js"),
  setupFilesAfterEnv: [resolvePath("test/support/testTimeout.js")],
  transform: {},
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/integration/", "/node_modules/"],
};
