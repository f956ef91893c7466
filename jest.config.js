module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "./jest.resolver.js",
  roots: ["<rootDir>/__tests__", "<rootDir>/src", "<rootDir>/dev"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["./__tests__/support/setup.ts"],
  transform: {
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    "node_modules/(?!@?react-native|@react-navigation|@gorhom|react-freeze)",
  ],
};
