import { formatLengthText } from "@sheetwright/core/editor/fieldText";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/Chip";
import {
  type KnownMaterial,
  useKnownMaterials,
} from "../hooks/useKnownMaterials";

interface MaterialChipsProps {
  material: string;
  thicknessText: string;
  unit: LengthUnit;
  onSelect: (material: KnownMaterial) => void;
}

/** Offers the workspace's materials, because a remnant is used only with sheets of the same name and thickness. */
export function MaterialChips({
  material,
  thicknessText,
  unit,
  onSelect,
}: MaterialChipsProps): ReactElement | null {
  const knownMaterials = useKnownMaterials();
  if (knownMaterials.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {knownMaterials.map((known) => (
        <Chip
          key={getMaterialKey(known)}
          label={formatMaterial(known, unit)}
          selected={
            known.material === material &&
            formatLengthText(known.thicknessMm, unit) === thicknessText
          }
          onPress={() => onSelect(known)}
        />
      ))}
    </ScrollView>
  );
}
