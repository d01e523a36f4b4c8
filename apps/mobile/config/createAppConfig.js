const path = require("node:path");

const APPLICATION_ID = "com.sheetwright.app";
/** The website paths that open the app: `APP_LINK_PATHS` in packages/core. */
const APP_LINK_PATH_PREFIXES = ["/invite/", "/label/"];

/** @param {string} host */
function createIntentFilter(host) {
  return {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
      scheme: "https",
      host,
      pathPrefix,
    })),
  };
}

/**
 * Returns the app's config with file paths relative to `projectRoot`, as Expo requires.
 *
 * @param {string} projectRoot
 * @returns {import("expo/config").ExpoConfig}
 */
function createAppConfig(projectRoot) {
  const resolveFile = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, "..", filePath))}`;
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const appLinkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

  return {
    name: "Sheetwright",
    slug: "sheetwright",
    description: "Plan the cuts, price the job and follow it at the saw.",
    version: "1.4.0",
    scheme: "sheetwright",
    platforms: ["ios", "android", "web"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: resolveFile("assets/icon.png"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      intentFilters: appLinkHosts.map(createIntentFilter),
      // Expo's template requests these. Files go through the picker and the share sheet, which need none.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
      adaptiveIcon: {
        foregroundImage: resolveFile("assets/adaptive-icon.png"),
        monochromeImage: resolveFile("assets/adaptive-icon.png"),
        backgroundColor: "#D64000",
      },
    },
    web: { output: "single", favicon: resolveFile("assets/favicon.png") },
    experiments: { reactCompiler: true },
    plugins: [
      "expo-router",
      [
        "expo-camera",
        {
          cameraPermission:
            "Sheetwright uses the camera to scan a part's label and show it in the layout.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      "expo-font",
      // The app is in English, and Android would mirror it for a right-to-left system language.
      ["expo-localization", { supportsRTL: false }],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-web-browser",
      [
        "expo-splash-screen",
        {
          image: resolveFile("assets/splash-light.png"),
          imageWidth: 96,
          backgroundColor: "#F5F4EF",
          dark: {
            image: resolveFile("assets/splash-dark.png"),
            backgroundColor: "#121215",
          },
        },
      ],
      [resolveFile("config/withAsyncStorageSize.js"), { sizeMb: 256 }],
    ],
  };
}

module.exports = { createAppConfig };
