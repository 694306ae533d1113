const { readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { withFinalizedMod } = require("expo/config-plugins");

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

const setDisplayName = (config) => {
  const path = join(config.modRequest.platformProjectRoot, "expo-sharing-extension/Info.plist");
  writeFileSync(path, readFileSync(path, "utf8").replace(DISPLAY_NAME, config.name));
  return config;
};

/** expo-sharing gives its iOS extension the display name "expo-sharing-extension". */
module.exports = (config) => withFinalizedMod(config, ["ios", setDisplayName]);
