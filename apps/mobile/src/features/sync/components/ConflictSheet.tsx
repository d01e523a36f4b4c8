import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Text } from "@/components/Text";
import { ConflictCard } from "./ConflictCard";

/** Each resolved conflict makes room for the next one. */
const MAX_CARD_COUNT = 20;

interface ConflictSheetProps {
  conflicts: SyncConflict[];
  visible: boolean;
  onClose: () => void;
}

export function ConflictSheet({
  conflicts,
  visible,
  onClose,
}: ConflictSheetProps): ReactElement {
  const hiddenCount = conflicts.length - MAX_CARD_COUNT;

  return (
    <BottomSheet
      title="Conflicting edits"
      visible={visible}
      onClose={onClose}
      contentClassName="gap-3"
    >
      <Text variant="label" className="text-gray-11">
        These were changed on two devices at once. Keep what is in use, or
        restore what it replaced.
      </Text>
      {conflicts.slice(0, MAX_CARD_COUNT).map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="footnote" className="text-gray-10 text-center">
          {formatInteger(hiddenCount)} more after these
        </Text>
      )}
    </BottomSheet>
  );
}
