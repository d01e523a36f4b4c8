import { matchesSheetQuery } from "@sheetwright/core/materials/library";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ColumnScreen } from "@/components/ColumnScreen";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useDefaultUnit } from "@/features/account/hooks/useDefaultUnit";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { describeError } from "@/lib/describeError";
import { useMaterials } from "../hooks/useMaterials";
import { AddMaterialSheet } from "./AddMaterialSheet";
import { MaterialList } from "./MaterialList";
import { MaterialsIllustration } from "./MaterialsIllustration";

const CARD_HEIGHT = 190;

export function MaterialsScreen(): ReactElement {
  const { data: materials, error, retry } = useMaterials();
  const unit = useDefaultUnit();
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const hasMaterials = materials !== undefined && materials.length > 0;

  function startAdding(): void {
    // An active query would hide the new material.
    setQuery("");
    setIsAdding(true);
  }

  function renderContent(): ReactElement {
    if (error)
      return (
        <ErrorState
          title="Couldn’t load your materials"
          message={describeError(error)}
          onRetry={retry}
        />
      );
    if (!materials)
      return <SkeletonRows rowCount={3} rowHeight={CARD_HEIGHT} />;
    if (!hasMaterials) {
      return (
        <EmptyState
          illustration={<MaterialsIllustration />}
          title="Keep the sheets you buy"
          message="Save each size and price once, then add it to any project in one tap."
        >
          <Button label="Add material" icon={PlusIcon} onPress={startAdding} />
        </EmptyState>
      );
    }

    const matchingMaterials = materials.filter((material) =>
      matchesSheetQuery(material, query, unit),
    );
    if (matchingMaterials.length > 0)
      return <MaterialList materials={matchingMaterials} unit={unit} />;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        tone="neutral"
        title="No matching materials"
        message="Search by name, thickness or size."
      >
        <Button
          label="Show all materials"
          variant="secondary"
          onPress={() => setQuery("")}
        />
      </EmptyState>
    );
  }

  return (
    <ColumnScreen>
      <ScreenHeader title="Materials" fade={false} left={<DrawerButton />}>
        {hasMaterials && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder="Search materials"
            className="mb-3"
          />
        )}
      </ScreenHeader>
      {renderContent()}
      {hasMaterials && (
        <FloatingActionButton label="Add material" onPress={startAdding} />
      )}
      {isAdding && (
        <AddMaterialSheet unit={unit} onClose={() => setIsAdding(false)} />
      )}
    </ColumnScreen>
  );
}
