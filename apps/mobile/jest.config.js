const { availableParallelism } = require("node:os");

/** Prefixes of the packages that are published as ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  "@exodus/bytes",
  "@expo",
  "@react-native",
  "@shopify/flash-list",
  "country-to-currency",
  "expo",
  "nativewind",
  "phosphor-react-native",
  "react-native",
  "sonner-native",
  "standard-navigation",
  "uuid",
];

/** @param {"ios" | "android"} platform */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
    // The preset's transform, with React Compiler enabled as in the app.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          caller: {
            name: "metro",
            bundler: "jest",
            platform,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-worklets/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With an empty cache, the first test of a file also transforms React Native and the routes.
  testTimeout: 180_000,
  maxWorkers: Math.min(4, availableParallelism()),
  // With --expose-gc, this collects each file's copy of the app. Otherwise a heap grows to 2 GB,
  // and its worker misses Jest's 500 ms exit timeout.
  logHeapUsage: true,
  workerIdleMemoryLimit: "2GB",
};
