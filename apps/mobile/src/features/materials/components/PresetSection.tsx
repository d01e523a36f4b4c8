import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import { isSameSheet } from "@sheetwright/core/materials/library";
import {
  listPresets,
  PRESET_CATEGORIES,
  type PresetCategory,
  type PresetUnit,
} from "@sheetwright/core/materials/presets";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/Chip";
import { ListSection } from "@/components/ListSection";
import { SheetOptionRow } from "./SheetOptionRow";

interface PresetSectionProps {
  unit: LengthUnit;
  addedSheets?: readonly SheetDraft[];
  footer?: string;
  onSelect: (sheet: SheetDraft) => void;
}

export function PresetSection({
  unit,
  addedSheets = [],
  footer,
  onSelect,
}: PresetSectionProps): ReactElement {
  const [category, setCategory] = useState<PresetCategory>(
    PRESET_CATEGORIES[0],
  );
  const [presetUnit, setPresetUnit] = useState<PresetUnit>(
    unit === "in" ? "in" : "mm",
  );
  const isMetric = presetUnit === "mm";
  // A shorter category would shrink the bottom sheet and move the chips from under the finger.
  const [minHeight, setMinHeight] = useState(0);

  return (
    <View
      testID="presets"
      style={{ minHeight }}
      onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}
    >
      <ListSection
        title="Common sizes"
        footer={footer}
        action={{
          label: isMetric ? "Show imperial" : "Show metric",
          onPress: () => setPresetUnit(isMetric ? "in" : "mm"),
        }}
      >
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1 px-1.5 py-2"
        >
          {PRESET_CATEGORIES.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === category}
              onPress={() => setCategory(name)}
            />
          ))}
        </ScrollView>
        {listPresets(category, presetUnit).map((sheet) => (
          <SheetOptionRow
            key={`${getMaterialKey(sheet)}|${sheet.lengthMm}|${sheet.widthMm}`}
            sheet={sheet}
            unit={presetUnit}
            isAdded={addedSheets.some((added) => isSameSheet(added, sheet))}
            onSelect={onSelect}
          />
        ))}
      </ListSection>
    </View>
  );
}
