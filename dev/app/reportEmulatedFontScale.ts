import { Dimensions } from "react-native";

declare global {
  /** Set by the screenshot tooling, which then dispatches a resize event. */
  var emulatedFontScale: number | undefined;
}

/** React Native for Web always reports a `fontScale` of 1. Call this before the app subscribes to Dimensions. */
export function reportEmulatedFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    if (globalThis.emulatedFontScale)
      window.fontScale = globalThis.emulatedFontScale;
  });
}
