const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The app has no native tabs, whose icons add a 1 MB font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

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
