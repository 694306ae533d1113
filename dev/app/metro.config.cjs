module.exports = require("@tendbook/mobile/metro.config.cjs");
