export default {
  testEnvironment: "node",
  transform: {},
  setupFiles: ["zod/compile"],
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/integration/", "/node_modules/"],
  testTimeout: 120_000,
};
