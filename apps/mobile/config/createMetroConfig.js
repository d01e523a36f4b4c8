const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/**
 * Returns the Metro config for an Expo project that bundles this app.
 *
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "../global.css"),
    configPath: path.join(__dirname, "../tailwind.config.ts"),
    // NativeWind's default of 14 would make spacing smaller on phones than on the web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
