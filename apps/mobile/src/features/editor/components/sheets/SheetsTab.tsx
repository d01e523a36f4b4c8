import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import { findTrimError } from "@sheetwright/core/checks/findTrimError";
import { listGroupsWithoutSheet } from "@sheetwright/core/editor/missingMaterials";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { InlineError } from "@/components/InlineError";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SheetDrawing } from "@/features/materials/components/SheetDrawing";
import { StockSheetCard } from "@/features/materials/components/StockSheetCard";
import { ProjectRemnantsSection } from "@/features/remnants/components/ProjectRemnantsSection";
import type { EditorForm } from "../../editorForm";
import { MissingSheetsSection } from "./MissingSheetsSection";

const ILLUSTRATED_SHEET = {
  lengthMm: 2440,
  widthMm: 1220,
  trimMm: 10,
  grain: "length",
} as const;

interface SheetsTabProps {
  inputs: ProjectInputs;
  groups: MaterialGroup[];
  onOpenForm: (form: EditorForm) => void;
  /** Moves on to the first part. */
  onContinue: () => void;
}

function describeUsage(sheet: StockSheet, groups: MaterialGroup[]): string {
  const sheetKey = getMaterialKey(sheet);
  const group = groups.find(({ materialKey }) => materialKey === sheetKey);
  return group
    ? `Used by ${formatCount(group.instanceCount, "part")}`
    : "Not used yet";
}

export function SheetsTab({
  inputs: { project, sheets, parts },
  groups,
  onOpenForm,
  onContinue,
}: SheetsTabProps): ReactElement {
  const groupsWithoutSheet = listGroupsWithoutSheet(groups, sheets);
  if (sheets.length === 0 && groupsWithoutSheet.length === 0) {
    return (
      <EmptyState
        illustration={<SheetDrawing sheet={ILLUSTRATED_SHEET} scale={1.8} />}
        title="Start with a sheet"
        message="Enter the board, glass or metal you cut from, with your blade kerf and trim."
      >
        <Button
          label="Add your first sheet"
          icon={PlusIcon}
          onPress={() => onOpenForm({ type: "addSheet" })}
        />
        <Button
          label="Choose from Materials"
          icon={StackIcon}
          variant="secondary"
          onPress={() => onOpenForm({ type: "pickMaterial" })}
        />
      </EmptyState>
    );
  }

  return (
    <ScreenScrollView contentClassName="gap-3">
      {groupsWithoutSheet.length > 0 && (
        <MissingSheetsSection
          groups={groupsWithoutSheet}
          unit={project.unit}
          onOpenForm={onOpenForm}
        />
      )}
      {sheets.map((sheet) => {
        const trimError = findTrimError(sheet, project.unit);
        return (
          <View key={sheet.id} className="gap-1.5">
            <StockSheetCard
              sheet={sheet}
              unit={project.unit}
              caption={describeUsage(sheet, groups)}
              onPress={() => onOpenForm({ type: "editSheet", sheet })}
            />
            {trimError ? <InlineError message={trimError} /> : null}
          </View>
        );
      })}
      {sheets.length > 0 && (
        <ProjectRemnantsSection project={project} sheets={sheets} />
      )}
      {parts.length === 0 && (
        <Button
          label="Continue to parts"
          icon={ArrowRightIcon}
          iconPosition="end"
          className="mt-2 self-center px-8"
          onPress={onContinue}
        />
      )}
    </ScreenScrollView>
  );
}
