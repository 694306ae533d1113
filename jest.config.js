export default {
  testEnvironment: "node",
  transform: {},
  roots: ["domain", "backend", "test"],
  testMatch: ["**/*.test.js"],
  testTimeout: 120_000,
};
