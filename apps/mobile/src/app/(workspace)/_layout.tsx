import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useSessionRecordStore } from "@/features/auth/hooks/useSessionRecordStore";
import { RecordStoreContext } from "@/records/recordStoreContext";

export default function WorkspaceLayout(): ReactElement | null {
  const { data: store } = useSessionRecordStore();
  if (!store) return null;

  // The key discards screen state that belongs to the previous store.
  return (
    <RecordStoreContext key={store.instanceId} value={store}>
      <Stack screenOptions={{ headerShown: false }} />
    </RecordStoreContext>
  );
}
