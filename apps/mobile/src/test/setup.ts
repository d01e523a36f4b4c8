import { TextInput } from "react-native";
import { setWindowSize } from "./setWindowSize";

// React's development build captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

// expo-router's testing library installs Reanimated's mock again, so extend the mock itself.
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
);
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = require("react");
  const reanimated = jest.requireActual("react-native-reanimated/mock");
  return {
    ...reanimated,
    useReducedMotion: () => false,
    // The library's mock returns undefined.
    clamp: require("es-toolkit/math/clamp").clamp,
    // The library's mock creates a new value on every render.
    useSharedValue: (initialValue) =>
      useState(reanimated.useSharedValue(initialValue))[0],
    // The library's mock follows the shared values only in a render.
    useAnimatedStyle: (getStyle) =>
      new Proxy(getStyle(), { get: (_, name) => getStyle()[name] }),
  };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

jest.mock("expo-crypto", () => {
  const {
    createHash,
    randomBytes,
    randomUUID,
    webcrypto,
  } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm).update(text).digest("hex"),
    randomUUID,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});

jest.mock("expo-print", () => ({
  Orientation: { portrait: "portrait", landscape: "landscape" },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));

// React Native's mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
  setWindowSize({ width: 390, height: 844 });
});
