import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import {
  convertToSheetDraft,
  isSameSheet,
  matchesSheetQuery,
} from "@sheetwright/core/materials/library";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { SearchField } from "@/components/SearchField";
import { useMaterials } from "../hooks/useMaterials";
import { SheetOptionRow } from "./SheetOptionRow";

/** A longer library gets a search field. */
const MAX_UNSEARCHED_COUNT = 6;

interface LibrarySectionProps {
  unit: LengthUnit;
  addedSheets?: readonly SheetDraft[];
  onSelect: (sheet: SheetDraft) => void;
}

/** The library's sheets to choose from. It renders nothing while the library is empty. */
export function LibrarySection({
  unit,
  addedSheets = [],
  onSelect,
}: LibrarySectionProps): ReactElement | null {
  const { data: materials = [], error, retry } = useMaterials();
  const [query, setQuery] = useState("");
  const matchingMaterials = materials.filter((material) =>
    matchesSheetQuery(material, query, unit),
  );

  if (error)
    return (
      <Banner
        tone="error"
        title="Couldn’t load your materials"
        action={{ label: "Try again", onPress: retry }}
      />
    );
  if (materials.length === 0) return null;

  return (
    <View className="gap-3">
      {materials.length > MAX_UNSEARCHED_COUNT && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Search materials"
        />
      )}
      <ListSection title="Your materials">
        {matchingMaterials.map((material) => (
          <SheetOptionRow
            key={material.id}
            sheet={convertToSheetDraft(material)}
            unit={unit}
            isAdded={addedSheets.some((added) => isSameSheet(added, material))}
            onSelect={onSelect}
          />
        ))}
        {matchingMaterials.length === 0 && (
          <ListRow title="No matching materials" disabled />
        )}
      </ListSection>
    </View>
  );
}
