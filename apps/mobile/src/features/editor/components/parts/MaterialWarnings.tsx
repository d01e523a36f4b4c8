import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import { describeShortage } from "@sheetwright/core/checks/describeProblems";
import { findSheetOfMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { EditorForm } from "../../editorForm";

export interface MaterialNoticeProps {
  group: MaterialGroup;
  sheets: StockSheet[];
  unit: LengthUnit;
  onOpenForm: (form: EditorForm) => void;
}

/** The problems of a material that do not block a calculation. */
export function MaterialWarnings({
  group,
  sheets,
  unit,
  onOpenForm,
}: MaterialNoticeProps): ReactElement {
  const sheet = findSheetOfMaterial(sheets, group.materialKey);
  const sheetWithoutGrain = findSheetOfMaterial(
    sheets.filter(({ grain }) => grain === "none"),
    group.materialKey,
  );

  return (
    <>
      {group.missingSheetCount > 0 && (
        <Banner
          tone="warning"
          title="Stock will run out"
          message={describeShortage(group, unit)}
          action={
            sheet && {
              label: "Edit stock",
              onPress: () => onOpenForm({ type: "editSheet", sheet }),
            }
          }
          className="rounded-none px-4"
        />
      )}
      {group.hasIneffectiveGrainLock && sheetWithoutGrain && (
        <Banner
          tone="warning"
          title="The sheet has no grain"
          message="Parts with Grain lock may still be turned."
          action={{
            label: "Set grain",
            onPress: () =>
              onOpenForm({
                type: "editSheet",
                sheet: sheetWithoutGrain,
                initialValues: { grain: "length" },
              }),
          }}
          className="rounded-none px-4"
        />
      )}
    </>
  );
}
