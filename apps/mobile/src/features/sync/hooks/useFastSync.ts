import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Syncs every few seconds while the calling screen is focused. */
export function useFastSync(): void {
  const engine = useSyncEngine();
  useFocusEffect(useCallback(() => engine?.startFastPolling(), [engine]));
}
