module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves the Paper components that the app does not import out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
