import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import {
  describeMaterialProblem,
  describeShortage,
} from "@sheetwright/core/checks/describeProblems";
import { getGroupSheetValues } from "@sheetwright/core/editor/missingMaterials";
import { findSheetOfMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { LabeledAction } from "@/components/types";
import type { EditorForm } from "../../editorForm";
import { ProblemDetails } from "./ProblemDetails";

interface MaterialNoticeProps {
  group: MaterialGroup;
  sheets: StockSheet[];
  unit: LengthUnit;
  onOpenForm: (form: EditorForm) => void;
}

/** What is wrong with a whole group of parts: its material, or else a shortage of stock. */
export function MaterialNotice({
  group,
  sheets,
  unit,
  onOpenForm,
}: MaterialNoticeProps): ReactElement {
  if (!group.materialProblem) {
    const sheet = findSheetOfMaterial(sheets, group.materialKey);
    return (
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
    );
  }

  const fixes: LabeledAction[] = [
    {
      label: "Choose material",
      onPress: () => onOpenForm({ type: "chooseMaterial", parts: group.parts }),
    },
  ];
  if (group.materialProblem.kind === "unmatchedMaterial") {
    fixes.unshift({
      label: "Add its sheet",
      onPress: () =>
        onOpenForm({
          type: "addSheet",
          initialValues: getGroupSheetValues(group),
        }),
    });
  }
  return (
    <ProblemDetails fixes={fixes} className="border-gray-4 border-b pt-3 pl-4">
      {describeMaterialProblem(group, unit)}
    </ProblemDetails>
  );
}
