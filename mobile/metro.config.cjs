const { getDefaultConfig } = require("expo/metro-config");

// The dev project shares this file, so the project is wherever Expo was started.
const config = getDefaultConfig(process.cwd());

// The browser's barcode decoder and fonts ship with the app instead of coming from a CDN.
config.resolver.assetExts.push("wasm", "woff2");

// All checkouts on a machine share Metro's cache. Its keys omit the Babel configuration and the
// project's directory, although a transformed DOM component contains its absolute path.
config.cacheVersion = JSON.stringify([require("./babel.config.cjs"), config.projectRoot]);

module.exports = config;
