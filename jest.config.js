export default {
  testEnvironment: "node",
  transform: {},
  setupFiles: ["zod/compile"],
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testTimeout: 120_000,
};
