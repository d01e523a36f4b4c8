import {
  createSheetDraft,
  type SheetDraft,
} from "@sheetwright/core/editor/sheetForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useRecordStore } from "@/records/recordStoreContext";
import { addMaterial } from "../actions/materialActions";
import { PresetSection } from "./PresetSection";
import { StockSheetForm } from "./StockSheetForm";

interface AddMaterialSheetProps {
  unit: LengthUnit;
  onClose: () => void;
}

/** Offers the common sizes, and then opens the form with the chosen one for its name and price. */
export function AddMaterialSheet({
  unit,
  onClose,
}: AddMaterialSheetProps): ReactElement {
  const store = useRecordStore();
  const [draft, setDraft] = useState<SheetDraft | null>(null);

  if (draft) {
    return (
      <StockSheetForm
        subject="material"
        draft={draft}
        unit={unit}
        onSave={(values) => addMaterial(store, values)}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet
      visible
      title="Add material"
      action={{ label: "Cancel", onPress: onClose }}
      contentClassName="gap-5"
      onClose={onClose}
    >
      <ListSection>
        <ListRow
          title="Enter your own size"
          icon={PencilSimpleIcon}
          chevron
          onPress={() => setDraft(createSheetDraft(unit))}
        />
      </ListSection>
      <PresetSection unit={unit} onSelect={setDraft} />
    </BottomSheet>
  );
}
