import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { ConflictSheet } from "./ConflictSheet";

export function ConflictBanner({
  conflicts,
}: {
  conflicts: SyncConflict[];
}): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        title={formatCount(conflicts.length, "conflicting edit")}
        action={{ label: "Review", onPress: () => setIsReviewing(true) }}
        className="py-2"
      />
      <ConflictSheet
        conflicts={conflicts}
        visible={isReviewing}
        onClose={() => setIsReviewing(false)}
      />
    </>
  );
}
