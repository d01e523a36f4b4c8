import { listPendingChanges } from "@sheetwright/core/sync/pendingChanges";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useMemo, useState } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Text } from "@/components/Text";
import { useRecordStore } from "@/records/recordStoreContext";
import { FailureCard } from "./FailureCard";

export function FailureBanner(): ReactElement | null {
  const failures = useStore(useRecordStore().state, (state) => state.failures);
  const changeCount = useMemo(
    () => listPendingChanges(failures).length,
    [failures],
  );
  const [isReviewing, setIsReviewing] = useState(false);
  if (failures.length === 0) {
    if (isReviewing) setIsReviewing(false);
    return null;
  }

  return (
    <>
      <Banner
        tone="error"
        title={`Couldn’t sync ${formatCount(changeCount, "change")}`}
        action={{ label: "Review", onPress: () => setIsReviewing(true) }}
        className="py-2"
      />
      <BottomSheet
        title="Couldn’t sync"
        visible={isReviewing}
        onClose={() => setIsReviewing(false)}
        contentClassName="gap-3"
      >
        <Text variant="label" className="text-gray-11">
          These changes stay on this device until you decide. Everything else
          keeps syncing.
        </Text>
        {failures.map((failure) => (
          <FailureCard key={failure.id} failure={failure} />
        ))}
      </BottomSheet>
    </>
  );
}
