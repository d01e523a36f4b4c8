import { describeMaterialProblem } from "@sheetwright/core/checks/describeProblems";
import { getGroupSheetValues } from "@sheetwright/core/editor/missingMaterials";
import type { ReactElement } from "react";
import type { LabeledAction } from "@/components/types";
import { type MaterialNoticeProps, MaterialWarnings } from "./MaterialWarnings";
import { ProblemDetails } from "./ProblemDetails";

/** What is wrong with a whole group of parts: its material, or else its warnings. */
export function MaterialNotice(props: MaterialNoticeProps): ReactElement {
  const { group, unit, onOpenForm } = props;
  if (!group.materialProblem) return <MaterialWarnings {...props} />;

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
