import { indexMaterials } from "@sheetwright/core/editor/projectMaterials";
import {
  createSheetDraft,
  type SheetDraft,
} from "@sheetwright/core/editor/sheetForm";
import {
  createMatchingSheet,
  type MaterialMatch,
  type MaterialTarget,
} from "@sheetwright/core/import/matchMaterials";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import { LibrarySection } from "@/features/materials/components/LibrarySection";
import { PresetSection } from "@/features/materials/components/PresetSection";
import { StockSheetForm } from "@/features/materials/components/StockSheetForm";

interface MaterialTargetSheetProps {
  match: MaterialMatch;
  projectSheets: readonly StockSheet[];
  unit: LengthUnit;
  onSelect: (target: MaterialTarget | null) => void;
  onClose: () => void;
}

export function MaterialTargetSheet({
  match,
  projectSheets,
  unit,
  onSelect,
  onClose,
}: MaterialTargetSheetProps): ReactElement {
  const { source, target, instanceCount } = match;
  const [isEnteringSheet, setIsEnteringSheet] = useState(false);
  const newSheet = target?.type === "newSheet" ? target.material : undefined;

  function selectTarget(selectedTarget: MaterialTarget | null): void {
    onSelect(selectedTarget);
    onClose();
  }

  async function saveSheet(sheet: SheetDraft): Promise<boolean> {
    onSelect({ type: "newSheet", material: sheet });
    return true;
  }

  if (isEnteringSheet) {
    return (
      <StockSheetForm
        draft={
          newSheet ??
          createMatchingSheet(
            match,
            createSheetDraft(unit, projectSheets.at(-1)),
          )
        }
        unit={unit}
        onSave={saveSheet}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet
      visible
      title="Cut these parts from"
      action={{ label: "Cancel", onPress: onClose }}
      contentClassName="gap-5 pt-0"
      onClose={onClose}
    >
      <Text variant="label" className="text-gray-11 -mb-2">
        {formatCount(instanceCount, "part")}{" "}
        {source.material
          ? `listed as ${formatMaterial(source, unit)}`
          : "with no material in the list"}
      </Text>
      {projectSheets.length > 0 && (
        <ListSection title="In this project">
          {[...indexMaterials(projectSheets)].map(([materialKey, material]) => (
            <ListRow
              key={materialKey}
              title={formatMaterial(material, unit)}
              selected={
                target?.type === "projectMaterial" &&
                getMaterialKey(target.material) === materialKey
              }
              onPress={() =>
                selectTarget({ type: "projectMaterial", material })
              }
            />
          ))}
        </ListSection>
      )}
      <ListSection>
        <ListRow
          title={newSheet ? "Edit the new sheet" : "Enter a sheet size"}
          subtitle={
            newSheet && formatSize(newSheet.lengthMm, newSheet.widthMm, unit)
          }
          icon={PencilSimpleIcon}
          chevron
          onPress={() => setIsEnteringSheet(true)}
        />
        {target && (
          <ListRow
            title="Decide later"
            icon={ClockIcon}
            onPress={() => selectTarget(null)}
          />
        )}
      </ListSection>
      <LibrarySection
        unit={unit}
        onSelect={(sheet) =>
          selectTarget({ type: "newSheet", material: sheet })
        }
      />
      <PresetSection
        unit={unit}
        onSelect={(preset) =>
          selectTarget({
            type: "newSheet",
            material: createMatchingSheet(match, preset),
          })
        }
        footer="The sheet keeps the name and thickness from your list."
      />
    </BottomSheet>
  );
}
