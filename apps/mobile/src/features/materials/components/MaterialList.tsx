import { convertToSheetDraft } from "@sheetwright/core/materials/library";
import type { Material } from "@sheetwright/core/records/material";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_ACTION_CLEARANCE } from "@/components/FloatingActionButton";
import { RecyclingList } from "@/components/RecyclingList";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  addMaterial,
  deleteMaterial,
  updateMaterial,
} from "../actions/materialActions";
import { StockSheetCard } from "./StockSheetCard";
import { StockSheetForm } from "./StockSheetForm";

interface MaterialListProps {
  materials: Material[];
  unit: LengthUnit;
}

export function MaterialList({
  materials,
  unit,
}: MaterialListProps): ReactElement {
  const store = useRecordStore();
  const insets = useSafeAreaInsets();
  const [editedMaterial, setEditedMaterial] = useState<Material | null>(null);

  return (
    <>
      <RecyclingList
        data={materials}
        keyExtractor={(material) => material.id}
        renderItem={({ item }) => (
          <View className="w-full max-w-[640px] self-center px-4 pb-3">
            <StockSheetCard
              subject="material"
              sheet={convertToSheetDraft(item)}
              unit={unit}
              onPress={() => setEditedMaterial(item)}
            />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingBottom: FLOATING_ACTION_CLEARANCE + insets.bottom,
        }}
      />
      {editedMaterial && (
        <StockSheetForm
          subject="material"
          draft={convertToSheetDraft(editedMaterial)}
          unit={unit}
          onSave={(draft) => updateMaterial(store, editedMaterial, draft)}
          recordActions={{
            onDuplicate: (draft) => addMaterial(store, draft),
            onDelete: () => deleteMaterial(store, editedMaterial),
          }}
          onClose={() => setEditedMaterial(null)}
        />
      )}
    </>
  );
}
