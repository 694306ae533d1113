export default {
  testEnvironment: "node",
  transform: {},
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/integration/", "/node_modules/"],
  testTimeout: 120_000,
};
