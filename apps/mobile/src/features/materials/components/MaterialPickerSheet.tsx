import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { playHaptic } from "@/lib/haptics";
import { LibrarySection } from "./LibrarySection";
import { PresetSection } from "./PresetSection";

interface MaterialPickerSheetProps {
  unit: LengthUnit;
  projectSheets: readonly SheetDraft[];
  /** Resolves to whether the sheet was saved. */
  onAdd: (sheet: SheetDraft) => Promise<boolean>;
  onClose: () => void;
}

/** Adds a library sheet or a common size to a project in one tap. */
export function MaterialPickerSheet({
  unit,
  projectSheets,
  onAdd,
  onClose,
}: MaterialPickerSheetProps): ReactElement {
  async function selectSheet(sheet: SheetDraft): Promise<void> {
    onClose();
    if (await onAdd(sheet)) playHaptic("lightImpact");
  }

  return (
    <BottomSheet
      visible
      title="Materials"
      action={{ label: "Cancel", onPress: onClose }}
      contentClassName="gap-5 pt-3"
      onClose={onClose}
    >
      <LibrarySection
        unit={unit}
        addedSheets={projectSheets}
        onSelect={selectSheet}
      />
      <PresetSection
        unit={unit}
        addedSheets={projectSheets}
        onSelect={selectSheet}
      />
    </BottomSheet>
  );
}
