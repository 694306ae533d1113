const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** Android's AsyncStorage holds 6 MB unless told otherwise, and a firm's records need more. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "1024" }] };
  });
