import type { PartSizes } from "@sheetwright/core/bands/partSizes";
import { isSameSize } from "@sheetwright/core/bands/partSizes";
import type { PartProblem } from "@sheetwright/core/checks/checkProject";
import { describeFitProblem } from "@sheetwright/core/checks/describeFitProblem";
import {
  type FitProblem,
  ROTATION_FIXES,
} from "@sheetwright/core/checks/findFitProblem";
import { findTrimFix } from "@sheetwright/core/checks/findTrimFix";
import { findSheetOfMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { Part } from "@sheetwright/core/records/part";
import type { Project } from "@sheetwright/core/records/project";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { LabeledAction } from "@/components/types";
import type { PartSelection } from "@/features/groups/hooks/usePartSelection";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  deletePart,
  duplicatePart,
  updatePart,
} from "../../actions/partActions";
import type { EditorForm } from "../../editorForm";
import { PartRow } from "./PartRow";
import { ProblemDetails } from "./ProblemDetails";
import { SwipeableRow } from "./SwipeableRow";

const ROTATION_FIX_LABELS = {
  grain: "Unlock grain",
  setting: "Allow rotation",
};

interface PartListRowProps<Problem> {
  project: Project;
  sheets: StockSheet[];
  part: Part;
  sizes: PartSizes;
  context: string;
  problem: Problem;
  selection: PartSelection;
  onOpenForm: (form: EditorForm) => void;
}

function FitProblemDetails({
  project,
  sheets,
  part,
  sizes,
  problem,
  onOpenForm,
}: PartListRowProps<FitProblem>): ReactElement {
  const store = useRecordStore();
  const { excess, reason } = describeFitProblem(problem, project.unit);
  const { stock, rotationBlocker } = problem;
  const { cutSize } = sizes;
  const subject = isSameSize(cutSize, part)
    ? "It"
    : `Cut at ${formatSize(cutSize.lengthMm, cutSize.widthMm, project.unit)}, it`;
  const initialValues = {
    ...findSheetOfMaterial(sheets, stock.materialKey),
    qty: null,
    pricePerSheet: null,
  };
  const sheet = sheets.find(({ id }) => id === stock.stockSheetId);
  const trimFix = sheet && findTrimFix({ ...part, ...cutSize }, sheet);

  const fixes: LabeledAction[] = [
    {
      label: "Edit size",
      onPress: () => onOpenForm({ type: "editPart", part }),
    },
    {
      label: "Add a larger sheet",
      onPress: () => onOpenForm({ type: "addSheet", initialValues }),
    },
  ];
  if (trimFix) {
    fixes.unshift({
      label: "Trim per edge",
      onPress: () =>
        onOpenForm({
          type: "editSheet",
          sheet,
          initialValues: { edgeTrimsMm: trimFix.edgeTrimsMm },
        }),
    });
  }
  if (rotationBlocker) {
    fixes.unshift({
      label: ROTATION_FIX_LABELS[rotationBlocker],
      onPress: () =>
        updatePart(store, project.id, part, ROTATION_FIXES[rotationBlocker]),
    });
  }

  return (
    <ProblemDetails fixes={fixes}>
      {subject} is <Text weight="semibold">{excess}</Text>.{" "}
      {[reason, trimFix?.hint].filter(Boolean).join(" ")}
    </ProblemDetails>
  );
}

/** A part in the list, with its swipe actions and the fixes for its problem. */
export function PartListRow(
  props: PartListRowProps<PartProblem | undefined>,
): ReactElement {
  const { project, part, sizes, context, problem, selection, onOpenForm } =
    props;
  const store = useRecordStore();
  const editPart = (): void => onOpenForm({ type: "editPart", part });
  const togglePart = (): void => selection.toggleParts([part]);
  const fixes: LabeledAction[] = [{ label: "Edit part", onPress: editPart }];
  if (problem?.kind === "setDoesNotFit" || problem?.kind === "invalidSet") {
    fixes.unshift({
      label: "Edit set",
      onPress: () => onOpenForm({ type: "editGrainSet", parts: [part] }),
    });
  }

  return (
    <View className="border-gray-4 border-b">
      <SwipeableRow
        recordId={part.id}
        enabled={!selection.isActive}
        onDuplicate={() => duplicatePart(store, project.id, part)}
        onDelete={() => deletePart(store, project.id, part)}
      >
        <PartRow
          part={part}
          unit={project.unit}
          problem={problem}
          sizes={sizes}
          context={context}
          isSelected={
            selection.isActive ? selection.hasParts([part]) : undefined
          }
          onPress={selection.isActive ? togglePart : editPart}
          onLongPress={togglePart}
        />
      </SwipeableRow>
      {problem?.kind === "doesNotFit" && (
        <FitProblemDetails {...props} problem={problem} />
      )}
      {problem && "message" in problem && (
        <ProblemDetails fixes={fixes}>{problem.message}</ProblemDetails>
      )}
    </View>
  );
}
