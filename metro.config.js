const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const rootPattern = __dirname.replace(/\W/g, "\\$&");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro crashes if a directory that it watches is deleted and written again.
  resolver: { blockList: [new RegExp(`^${rootPattern}/(build|server)/`)] },
});
