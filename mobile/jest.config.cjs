const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/tests/*.test.js", `<rootDir>/tests/${platform}/*.test.js`],
  setupFilesAfterEnv: ["<rootDir>/tests/nativeModules.js"],
  // The app talks to a real server here, and Node has no XMLHttpRequest.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|@shopify|standard-navigation|uuid|@noble|country-to-currency))",
  ],
});

module.exports = {
  globalSetup: "./tests/startServer.cjs",
  globalTeardown: "./tests/stopServer.cjs",
  testTimeout: 120_000,
  projects: ["ios", "android"].map(onPlatform),
};
