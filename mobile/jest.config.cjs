const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/tests/*.test.js", `<rootDir>/tests/${platform}/*.test.js`],
  setupFilesAfterEnv: ["<rootDir>/tests/nativeModules.js"],
  moduleNameMapper: {
    // The app talks to a real server here, and Node has no XMLHttpRequest.
    "^axios$": require.resolve("axios"),
    // The sources that Metro bundles. Worklets do not work in these libraries' CommonJS builds.
    "^(@gorhom/bottom-sheet|react-native-gesture-handler)$": "$1/src",
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|@shopify|@gorhom|standard-navigation|uuid|@noble|country-to-currency))",
  ],
});

module.exports = {
  globalSetup: "./tests/startServer.cjs",
  globalTeardown: "./tests/stopServer.cjs",
  testTimeout: 120_000,
  projects: ["ios", "android"].map(onPlatform),
};
