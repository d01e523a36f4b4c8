import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Complements `aria-live`, which iOS ignores: VoiceOver speaks `text` on mount and on each change. */
export function useLiveRegion(text: string): void {
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
