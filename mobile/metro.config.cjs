const { getDefaultConfig } = require("expo/metro-config");

// The dev project shares this file, so the project is wherever Expo was started.
const config = getDefaultConfig(process.cwd());

// The browser's barcode decoder and fonts ship with the app instead of coming from a CDN.
config.resolver.assetExts.push("wasm", "woff2");

// Metro would otherwise reuse what it transformed under an earlier Babel configuration.
config.cacheVersion = JSON.stringify(require("./babel.config.cjs"));

module.exports = config;
