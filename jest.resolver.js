const resolveWithReanimated = require("react-native-reanimated/jest/resolver");

// Prefers a package's "react-native" field to "main", as Metro does.
const preferNativeEntry = (manifest) =>
  typeof manifest["react-native"] === "string"
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: preferNativeEntry,
  });
