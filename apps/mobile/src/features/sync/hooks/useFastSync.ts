import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Syncs every few seconds while the calling screen is focused and `isEnabled`. */
export function useFastSync(isEnabled = true): void {
  const engine = useSyncEngine();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? engine?.startFastPolling() : undefined),
      [engine, isEnabled],
    ),
  );
}
