const { getDefaultConfig } = require("expo/metro-config");

// The dev project shares this file, so the project is wherever Expo was started.
const config = getDefaultConfig(process.cwd());

// The browser's barcode decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
