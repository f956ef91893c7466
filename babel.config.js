module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // The worklets plugin must be last. zod needs export-namespace-from.
  plugins: [
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  env: {
    production: { plugins: ["react-native-paper/babel"] },
  },
};
