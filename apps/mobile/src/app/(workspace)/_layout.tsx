import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useSessionRecordStore } from "@/features/auth/hooks/useSessionRecordStore";
import { RecordStoreContext } from "@/records/recordStoreContext";

/** Drawer sections replace each other in place, as Result replaces Calculating. */
const FADE_OPTIONS = { animation: "fade" } as const;

export default function WorkspaceLayout(): ReactElement | null {
  const { data: store } = useSessionRecordStore();
  if (!store) return null;

  // The key discards screen state that belongs to the previous store.
  return (
    <RecordStoreContext key={store.instanceId} value={store}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={FADE_OPTIONS} />
        <Stack.Screen name="deleted" options={FADE_OPTIONS} />
        <Stack.Screen
          name="projects/[projectId]/calculating"
          options={FADE_OPTIONS}
        />
        <Stack.Screen
          name="projects/[projectId]/runs/[runId]/index"
          options={FADE_OPTIONS}
        />
      </Stack>
    </RecordStoreContext>
  );
}
