import { discardUnreadableChanges } from "@sheetwright/core/sync/failures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

/** Reports corrupt outbox entries. Guests see it too, because their work is in the outbox. */
export function UnreadableChangesBanner(): ReactElement | null {
  const store = useRecordStore();
  const unreadableCount = useStore(
    store.state,
    (state) => state.unreadableKeys.length,
  );
  if (unreadableCount === 0) return null;

  return (
    <Banner
      tone="warning"
      title={`${formatCount(unreadableCount, "saved change")} couldn’t be read`}
      message="Check your recent edits."
      action={{
        label: "Dismiss",
        onPress: () => runUserAction(() => discardUnreadableChanges(store)),
      }}
      className="py-2"
    />
  );
}
